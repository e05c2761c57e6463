import type { Renewal, Ticket, User } from '@railticket/contract';
import {
  RENEWAL_GRACE_DAYS,
  RefusalError,
  addDays,
  isSuccessorOf,
  localDate,
  renewalOf,
} from '@railticket/rules';
import type { Context } from '../../core/context';
import type { Links } from '../link/link.module';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import type { Sales } from '../sales/sales.service';
import {
  selectOwnedOrBoughtPasses,
  selectOwnedPasses,
} from './ticket-list.repository';
import type { TicketView } from './ticket-view.util';

interface Needs {
  network: LoadedNetwork;
  sales: Sales;
  links: Links;
  view: TicketView;
}

export function createRenewalService(
  { db, clock }: Context,
  { network, sales, links, view }: Needs,
) {
  async function renewalFor(user: User, pass: Ticket, today: string) {
    const terms = renewalOf(pass, today, network.settings.advanceDays)!;
    const renewal: Renewal = { pass, ...terms };
    if (today < terms.opensOn) {
      return renewal;
    }
    try {
      const { quote } = await sales.priceForPurchase(
        user,
        terms.selection,
        pass.ownerUserId,
      );
      return { ...renewal, quote };
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      const { code, details } = error;
      return { ...renewal, refusal: { code, details } };
    }
  }

  /** Soonest to end first. */
  return async (user: User): Promise<Renewal[]> => {
    const now = clock.now();
    const today = localDate(now, network.zone);
    const from = addDays(today, -RENEWAL_GRACE_DAYS);
    const passes = (
      await selectOwnedOrBoughtPasses(db, { userId: user.id, from })
    ).map(row => view(row, now));

    // The successor of a pass bought for someone else may be one that they bought themselves.
    const heldBy = new Map([[user.id, passes]]);
    for (const userId of new Set(passes.map(pass => pass.ownerUserId))) {
      if (userId !== user.id && (await links.areLinked(db, user.id, userId))) {
        const rows = await selectOwnedPasses(db, { userId, from });
        heldBy.set(
          userId,
          rows.map(row => view(row, now)),
        );
      }
    }

    return Promise.all(
      passes
        .filter(pass =>
          heldBy
            .get(pass.ownerUserId)
            ?.every(next => !isSuccessorOf(next, pass)),
        )
        .sort((a, b) => a.validTo.localeCompare(b.validTo))
        .map(pass => renewalFor(user, pass, today)),
    );
  };
}

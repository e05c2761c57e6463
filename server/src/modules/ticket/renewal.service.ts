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
import type { TicketRow } from '../../core/database/tables/order.tables';
import { selectPaidPasses } from '../order/pass.repository';
import { selectOwnedOrBoughtPasses } from './ticket-list.repository';

interface Needs {
  network: LoadedNetwork;
  sales: Sales;
  links: Links;
  show(rows: TicketRow[]): Promise<Ticket[]>;
}

export function createRenewalService(
  { db, clock }: Context,
  { network, sales, links, show }: Needs,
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
    const passes = await show(
      await selectOwnedOrBoughtPasses(db, user.id, from),
    );

    // The successor of a pass bought for someone else may be one that they bought themselves.
    const heldBy = new Map([[user.id, passes]]);
    for (const userId of new Set(passes.map(pass => pass.ownerUserId))) {
      if (userId !== user.id && (await links.areLinked(db, user.id, userId))) {
        const rows = await selectPaidPasses(db, userId, from);
        heldBy.set(userId, await show(rows));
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

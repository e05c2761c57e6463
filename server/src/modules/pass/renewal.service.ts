import type { Renewal, User } from '@railticket/contract';
import {
  RENEWAL_GRACE_DAYS,
  RefusalError,
  addDays,
  awaitsRenewal,
  gapAfter,
  nextLevelOf,
  passAsSuggested,
  renewalOf,
  schoolLevelOf,
} from '@railticket/rules';
import type { Context } from '../../core/context';
import type { Links } from '../link/link.module';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { asPass } from '../order/pass.repository';
import type { Sales } from '../sales/sales.service';
import type { Tickets } from '../ticket/ticket.module';
import { factsOf } from './pass-facts.service';
import {
  passesKnownTo,
  selectHoldersPaidBy,
  selectPassHistory,
  type StoredPass,
} from './pass.repository';

export interface RenewalNeeds {
  network: LoadedNetwork;
  sales: Sales;
  links: Links;
  tickets: Tickets;
}

export function createRenewalService(
  { db }: Context,
  { network, sales, links, tickets }: RenewalNeeds,
) {
  async function renewalFor(
    buyer: User,
    pass: StoredPass,
    known: StoredPass[],
    now: ReturnType<Sales['tariffNow']>,
  ): Promise<Omit<Renewal, 'pass'>> {
    const { today, tariff } = now;
    const gap = gapAfter(pass, known, today);
    const { fits, ...terms } = renewalOf(
      pass,
      today,
      tariff.settings.passAdvanceDays,
      gap,
    );
    const { selection, asksSchoolLevel } = terms;
    const holder = await sales.holderFor(buyer, pass.ownerUserId);
    const level = asksSchoolLevel ? schoolLevelOf(selection) : undefined;
    const suggestedLevel =
      level && nextLevelOf(level, holder.birthDate, selection.validFrom);
    const renewal = {
      ...terms,
      suggestedLevel,
      priceRise: sales.comingRise(
        passAsSuggested(selection, holder.birthDate, suggestedLevel),
      ),
      gap: gap && {
        firstDate: gap.firstDate,
        lastDate: gap.lastDate,
        nextTicketId: gap.next.id,
      },
    };
    if (!fits) {
      return { ...renewal, refusal: { code: 'passOverlaps' } };
    }
    if (today < terms.opensOn) {
      return renewal;
    }
    try {
      const quote = sales.quote(selection, holder.birthDate, now);
      return {
        ...renewal,
        quote: { ...quote, ...factsOf(selection, holder, known) },
      };
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      const { code, details } = error;
      return { ...renewal, refusal: { code, details } };
    }
  }

  async function holdersFor(userId: string, endingFrom: string) {
    const holders = [userId];
    for (const riderId of await selectHoldersPaidBy(db, userId, endingFrom)) {
      if (await links.areLinked(db, userId, riderId)) {
        holders.push(riderId);
      }
    }
    return holders;
  }

  /** Soonest to end first. */
  return async (user: User): Promise<Renewal[]> => {
    const now = sales.tariffNow();
    const endingFrom = addDays(now.today, -RENEWAL_GRACE_DAYS);
    const holders = await holdersFor(user.id, endingFrom);
    const rows = await selectPassHistory(db, network.zone, holders, endingFrom);
    const history = rows.map(row => ({ ...row, ...asPass(row) }));
    const known = passesKnownTo(user.id, rows);
    // A pass that its holder has renewed alone leaves the payer's list, and nothing says why.
    const due = known
      .filter(pass => awaitsRenewal(pass, history, now.today))
      .sort((a, b) => a.validTo.localeCompare(b.validTo));
    const shown = await tickets.show(due.map(({ row }) => row));
    return Promise.all(
      due.map(async (pass, index) => ({
        pass: shown[index]!,
        ...(await renewalFor(user, pass, known, now)),
      })),
    );
  };
}

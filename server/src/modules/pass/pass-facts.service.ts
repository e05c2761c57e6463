import type {
  PassFacts,
  PassSelection,
  ReplacedPass,
  User,
} from '@railticket/contract';
import {
  RefusalError,
  passEndDate,
  passesOverlap,
  schoolNotesOf,
} from '@railticket/rules';
import type { Context } from '../../core/context';
import type { Orders } from '../order/order.module';
import { selectPaidPasses } from '../order/pass.repository';
import { passesKnownTo, type StoredPass } from './pass.repository';

export interface Holder {
  id: string;
  birthDate: string;
}

/** What a pass would mean for its holder, as far as the buyer may know. */
export function factsOf(
  selection: PassSelection,
  holder: Holder,
  held: StoredPass[],
): PassFacts {
  const { validFrom, termMonths } = selection;
  const validTo = passEndDate(validFrom, termMonths);
  const wanted = { ownerUserId: holder.id, selection, validFrom, validTo };
  const overlapping = held.find(pass => passesOverlap(pass, wanted));
  const school = schoolNotesOf(selection, holder.birthDate);
  return {
    overlappingPass: overlapping && {
      validFrom: overlapping.validFrom,
      validTo: overlapping.validTo,
    },
    school: school.leavesSchoolOn || school.studentIdFrom ? school : undefined,
  };
}

export function createHoldingReader({ db }: Context, orders: Orders) {
  async function describeReplaced(old: StoredPass): Promise<ReplacedPass> {
    const sum = await orders.changeRefundOf(old.row);
    const { priceYen, feeYen, earlierYen, returnedYen, tenDays } = sum;
    return {
      ticketId: old.id,
      priceYen,
      used: tenDays
        ? {
            unit: 'tenDays',
            count: tenDays.usedPeriods,
            eachYen: tenDays.periodYen,
          }
        : { unit: 'months', count: sum.usedMonths, eachYen: sum.oneMonthYen },
      feeYen,
      earlierYen,
      returnedYen,
      paidByOther: old.payerUserId !== old.ownerUserId,
    };
  }

  /** The holder's passes that the buyer may know of, and apart from them the one being replaced. */
  return async (
    buyer: User,
    holder: Holder,
    today: string,
    replacesTicketId?: string,
  ) => {
    const passes = passesKnownTo(
      buyer.id,
      await selectPaidPasses(db, holder.id, today),
    );
    const old = passes.find(
      pass => pass.id === replacesTicketId && pass.ownerUserId === buyer.id,
    );
    if (replacesTicketId && !old) {
      throw new RefusalError('notRefundable');
    }
    return {
      held: passes.filter(pass => pass !== old),
      old,
      replaces: old && (await describeReplaced(old)),
    };
  };
}

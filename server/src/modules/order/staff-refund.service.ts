import { RefusalError, localDate } from '@railticket/rules';
import type { Db } from '../../core/database/tables';
import type { Advance } from './advance.service';
import { lockOrder, readOrder } from './order.repository';
import { ticketOf, type Order, type Till } from './order.type';
import { leftOf, ordinarySum, statedSum } from './refund-sum.util';
import { addRefund } from './refund.repository';
import { endTicket } from './ticket-ending.service';

export interface StaffRefund {
  /** A UUID of the caller's. The same key again answers with the same refund. */
  key: string;
  ticketId: string;
  yen: number;
  feeYen: number;
  note: string;
  staffId: string;
  /** False leaves the ticket valid, as when a part is returned by way of apology. */
  endsTicket: boolean;
  /** What the clerk saw was left. If another refund has come since, this one is refused. */
  seenLeftYen?: number;
}

/** Work that must commit with a move of money, such as its audit entry. A repeat skips it. */
export type Alongside = (trx: Db) => Promise<unknown>;

const isYen = (yen: number) => Number.isSafeInteger(yen) && yen >= 0;

export function createStaffRefunds(
  { db, clock, zone }: Till,
  advance: Advance,
) {
  async function paidOrderOf(ticketId: string) {
    const order = await readOrder(db, ticketId);
    if (order?.status !== 'paid') {
      throw new RefusalError(order ? 'notRefundable' : 'notFound');
    }
    return order;
  }

  function record(trx: Db, order: Order, wanted: StaffRefund) {
    const { key: id, ticketId, yen, feeYen, note, staffId } = wanted;
    const ticket = ticketOf(order, ticketId);
    const leftYen = leftOf(ticket, order.refunds);
    if (yen > leftYen || leftYen !== (wanted.seenLeftYen ?? leftYen)) {
      throw new RefusalError('priceChanged', { priceYen: leftYen });
    }
    const cause = { id, reason: 'staff', staffId, note } as const;
    const now = clock.now();
    if (wanted.endsTicket && ticket.status === 'active') {
      const sum = statedSum('staff', ticket, { feeYen, returnedYen: yen });
      return endTicket(trx, order, { ...cause, ticket, sum }, now);
    }
    return addRefund(trx, order, { ...cause, ticketId, yen, feeYen }, now);
  }

  return {
    /** What is left of a paid ticket, and what the rules would return today, stamped or not. */
    async refundable(ticketId: string) {
      const order = await paidOrderOf(ticketId);
      const ticket = ticketOf(order, ticketId);
      const today = localDate(clock.now(), zone);
      return {
        leftYen: leftOf(ticket, order.refunds),
        byRules: ordinarySum(ticket, order.refunds, today),
      };
    },

    async staffRefund(wanted: StaffRefund, alongside?: Alongside) {
      if (!isYen(wanted.yen) || !isYen(wanted.feeYen)) {
        throw new RefusalError('invalidRequest');
      }
      const read = await paidOrderOf(wanted.ticketId);
      const madeIn = ({ refunds }: Order) =>
        refunds.find(({ id }) => id === wanted.key);
      const refunded = await db.transaction().execute(async trx => {
        const order = await lockOrder(trx, read);
        if (madeIn(order)) {
          return order;
        }
        const recorded = await record(trx, order, wanted);
        await alongside?.(trx);
        return recorded;
      });
      return madeIn(await advance(refunded))!;
    },
  };
}

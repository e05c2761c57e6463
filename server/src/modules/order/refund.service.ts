import type { RefundSum } from '@railticket/contract';
import {
  RefusalError,
  localDate,
  orRefuse,
  refundRefusal,
} from '@railticket/rules';
import type { Db } from '../../core/database/tables';
import type { TicketRow } from '../../core/database/tables/order.tables';
import type { CallerSession } from '../../core/http/mount';
import type { Disruptions } from '../disruption/disruption.module';
import type { Advance } from './advance.service';
import { lockOrder, readOwnOrder, selectRefunds } from './order.repository';
import { ticketOf, type Order, type Till } from './order.type';
import { changeSum, endingOf, fullSum, ordinarySum } from './refund-sum.util';
import { endTicket } from './ticket-ending.service';

/** The refunds that riders ask for. */
export function createRefunds(
  { db, clock, zone, display }: Till,
  advance: Advance,
  disruptions: Disruptions,
) {
  const today = () => localDate(clock.now(), zone);

  async function orderOwnedBy(userId: string, ticketId: string) {
    const order = await readOwnOrder(db, userId, ticketId);
    if (order.ownerUserId !== userId) {
      throw new RefusalError('notRefundable');
    }
    return order;
  }

  async function sumNow(
    handle: Db,
    { refunds }: Order,
    ticket: TicketRow,
  ): Promise<RefundSum> {
    if (await disruptions.readCover(handle, ticket)) {
      return fullSum(ticket, refunds);
    }
    const day = today();
    return orRefuse(
      refundRefusal(ticket, day) ?? ordinarySum(ticket, refunds, day),
    );
  }

  return {
    async previewRefund(userId: string, ticketId: string) {
      const order = await orderOwnedBy(userId, ticketId);
      const ticket = ticketOf(order, ticketId);
      return endingOf(ticket, order.refunds)?.sum ?? sumNow(db, order, ticket);
    },

    /** What a pass returns if it is replaced today. */
    changeRefundOf: async (pass: TicketRow) =>
      changeSum(pass, await selectRefunds(db, [pass.orderId]), today()),

    async refund(session: CallerSession, id: string, expectedYen?: number) {
      const read = await orderOwnedBy(session.userId, id);
      const refunded = await db.transaction().execute(async trx => {
        const order = await lockOrder(trx, read);
        const ticket = ticketOf(order, id);
        if (ticket.status === 'refunded') {
          return order;
        }
        const sum = await sumNow(trx, order, ticket);
        const refusal = await display.refundRefusal(trx, session, id);
        if (refusal) {
          throw new RefusalError(refusal.code, refusal.details);
        }
        if ((expectedYen ?? sum.returnedYen) !== sum.returnedYen) {
          throw new RefusalError('priceChanged', { priceYen: sum.returnedYen });
        }
        const reason = sum.formula === 'full' ? 'disruption' : 'rider';
        return endTicket(trx, order, { ticket, sum, reason }, clock.now());
      });
      return advance(refunded);
    },
  };
}

import {
  RefusalError,
  isKnownTo,
  isPass,
  localDate,
  passChangeRefusal,
  passesOverlap,
} from '@railticket/rules';
import type { Db } from '../../core/database/tables';
import type { TicketRow } from '../../core/database/tables/order.tables';
import type { CallerSession } from '../../core/http/mount';
import {
  findTicket,
  lockOrder,
  readOrder,
  selectRefunds,
} from './order.repository';
import { chargeRequestOf, ticketOf, type Order, type Till } from './order.type';
import {
  asPass,
  linkPasses,
  selectPaidOrPayingPasses,
  selectPaidPasses,
} from './pass.repository';
import { changeSum } from './refund-sum.util';
import { endTicket } from './ticket-ending.service';

export const replacedIdOf = ({ tickets }: Order) =>
  tickets[0]!.replacesTicketId;

export const concernsPasses = (order: Order) =>
  replacedIdOf(order) !== null || order.tickets.some(ticket => isPass(ticket));

const firstDayOf = ({ tickets }: Order) =>
  tickets.map(({ validFrom }) => validFrom).sort()[0]!;

/** Names the selection at fault, where the order has several. */
export const placeIn = (tickets: unknown[], index: number) =>
  tickets.length > 1 ? { index } : undefined;

function refuseOverlaps(order: Order, held: TicketRow[]) {
  const others = held
    .filter(
      pass => pass.id !== replacedIdOf(order) && pass.orderId !== order.id,
    )
    .map(asPass);
  for (const [index, ticket] of order.tickets.map(asPass).entries()) {
    const other = others.find(pass => passesOverlap(pass, ticket));
    if (other) {
      const mayKnow = isKnownTo(order.payerUserId, other);
      throw new RefusalError('passOverlaps', {
        ...placeIn(order.tickets, index),
        ...(mayKnow && { firstDate: other.validFrom, lastDate: other.validTo }),
      });
    }
    others.push(ticket);
  }
}

/** What an order with a pass must meet, and what its payment sets off. */
export function createPassOrders({ zone, display }: Till) {
  /** A change is judged and priced on the day of its order, as the rider was shown it. */
  const dayOf = (order: Order) => localDate(order.createdAt, zone);

  /** Answers with the pass that the order replaces, if any. */
  async function checkChange(trx: Db, order: Order, session: CallerSession) {
    const replacedId = replacedIdOf(order);
    if (replacedId === null) {
      return undefined;
    }
    const old = await findTicket(trx, replacedId);
    if (!old || !isKnownTo(session.userId, old)) {
      throw new RefusalError('notFound');
    }
    if (old.ownerUserId !== session.userId) {
      throw new RefusalError('notRefundable');
    }
    const wanted = asPass(order.tickets[0]!);
    const refusal =
      passChangeRefusal(asPass(old), wanted, dayOf(order)) ??
      (await display.refundRefusal(trx, session, old.id));
    if (refusal) {
      throw new RefusalError(refusal.code, refusal.details);
    }
    return old;
  }

  return {
    async checkOrder(
      trx: Db,
      order: Order,
      session: CallerSession,
      expectedReturnedYen?: number,
    ) {
      const old = await checkChange(trx, order, session);
      refuseOverlaps(
        order,
        await selectPaidPasses(trx, order.ownerUserId, firstDayOf(order)),
      );
      if (old && expectedReturnedYen !== undefined) {
        const refunds = await selectRefunds(trx, [old.orderId]);
        const { returnedYen } = changeSum(old, refunds, dayOf(order));
        if (returnedYen !== expectedReturnedYen) {
          const { priceYen } = order.tickets[0]!;
          throw new RefusalError('priceChanged', { priceYen, returnedYen });
        }
      }
    },

    /** The caller holds the owner's account, so of two payers one sees the other's payment. */
    async checkPayment(trx: Db, order: Order, session: CallerSession) {
      await checkChange(trx, order, session);
      const replacedId = replacedIdOf(order);
      const held = await selectPaidOrPayingPasses(
        trx,
        order.ownerUserId,
        dayOf(order),
      );
      const isRivalChange = (pass: TicketRow) =>
        pass.orderId !== order.id && pass.replacesTicketId === replacedId;
      if (replacedId !== null && held.some(isRivalChange)) {
        throw new RefusalError('paymentInProgress');
      }
      refuseOverlaps(order, held);
    },

    /** Whether a change that is being paid for would now refund a pass which another phone may show. */
    async isCalledOff(handle: Db, order: Order) {
      const replacedId = replacedIdOf(order);
      const id = replacedId && chargeRequestOf(order)?.sessionId;
      if (!id || (await findTicket(handle, replacedId))!.status !== 'active') {
        return false;
      }
      const phone = { id, userId: order.ownerUserId };
      return (
        (await display.refundRefusal(handle, phone, replacedId)) !== undefined
      );
    },

    /** In the transaction that activates `order`, so that the holder never has both or neither. */
    async takeEffect(trx: Db, order: Order, now: number) {
      const replacedId = replacedIdOf(order);
      if (replacedId !== null) {
        const old = await lockOrder(trx, { ...order, id: replacedId });
        const ticket = ticketOf(old, replacedId);
        if (ticket.status === 'active') {
          const sum = changeSum(ticket, old.refunds, dayOf(order));
          await endTicket(trx, old, { ticket, sum, reason: 'passChange' }, now);
        }
      }
      await linkPasses(trx, order.ownerUserId, firstDayOf(order));
      return (await readOrder(trx, order.id))!;
    },
  };
}
export type PassOrders = ReturnType<typeof createPassOrders>;

import { randomUUID } from 'node:crypto';
import type { RefundSum } from '@railticket/contract';
import type { Db } from '../../core/database/tables';
import type { RefundRow } from '../../core/database/tables/order.tables';
import { markNoted, moveOrder } from './order.repository';
import { NEXT_VERSION } from './order.statements';
import { ticketOf, type Order } from './order.type';
import { refundKeyOf } from './provider-key.util';
import { sumOf } from './refund-sum.util';

interface NewRefund
  extends
    Pick<RefundRow, 'ticketId' | 'reason' | 'yen'>,
    Partial<
      Pick<
        RefundRow,
        'id' | 'staffId' | 'note' | 'feeYen' | 'state' | 'providerKey'
      >
    > {
  /** Given, the refund ends the ticket. */
  sum?: RefundSum;
}

const returnedAtOf = (state: RefundRow['state'], now: number) =>
  state === 'returned' || state === 'settledByStaff' ? now : null;

/** Tells the phones, and books the sweep's next look. */
async function publish(
  trx: Db,
  order: Order,
  { ticketId, sum }: RefundRow,
  now: number,
) {
  const changed = await trx
    .updateTable('tickets')
    .set({ ...NEXT_VERSION, ...(sum && { status: 'refunded' }) })
    .where('createdAt', '=', order.createdAt)
    .where(ticketId ? 'id' : 'orderId', '=', ticketId ?? order.id)
    .returningAll()
    .execute();
  const tickets = order.tickets.map(
    ticket => changed.find(({ id }) => id === ticket.id) ?? ticket,
  );
  const moved = await moveOrder(trx, { ...order, tickets }, {}, now);
  if (!moved) {
    throw new Error(`Order ${order.id} was refunded without its lock`);
  }
  return moved;
}

/** The caller holds the order. */
export async function addRefund(
  trx: Db,
  order: Order,
  { sum, feeYen = 0, ...given }: NewRefund,
  now: number,
) {
  const { ticketId, yen } = given;
  const earlier = order.refunds.filter(each => each.ticketId === ticketId);
  const state = given.state ?? (yen > 0 ? 'owed' : 'returned');
  const stillSoldYen = ticketId
    ? ticketOf(order, ticketId).priceYen -
      sumOf(earlier, each => each.yen + each.feeYen)
    : Infinity;
  const feesKeptYen = sumOf(earlier, each => each.feeYen);
  const refund: RefundRow = {
    id: randomUUID(),
    staffId: null,
    note: null,
    ...given,
    orderId: order.id,
    position: order.refunds.length,
    feeYen: Math.max(0 - feesKeptYen, Math.min(feeYen, stillSoldYen - yen)),
    sum: sum ? JSON.stringify(sum) : null,
    providerKey:
      given.providerKey ?? refundKeyOf(order, ticketId, earlier.length),
    state,
    createdAt: now,
    returnedAt: returnedAtOf(state, now),
  };
  await trx.insertInto('refunds').values(refund).execute();
  if (refund.note !== null) {
    await markNoted(trx, order.id, now);
  }
  const refunds = [...order.refunds, refund];
  return publish(trx, { ...order, refunds }, refund, now);
}

/** The caller holds the order. */
export async function changeRefund(
  trx: Db,
  order: Order,
  refund: RefundRow,
  { state, yen = refund.yen }: Pick<RefundRow, 'state'> & { yen?: number },
  now: number,
) {
  const changes = { state, yen, returnedAt: returnedAtOf(state, now) };
  await trx
    .updateTable('refunds')
    .set(changes)
    .where('id', '=', refund.id)
    .execute();
  const refunds = order.refunds.with(refund.position, {
    ...refund,
    ...changes,
  });
  return publish(trx, { ...order, refunds }, refund, now);
}

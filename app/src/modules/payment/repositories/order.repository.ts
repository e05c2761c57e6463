import {
  cancelTicket,
  createTicket,
  getPayment,
  getTicket,
  payTicket,
  type Payment,
  type Ticket,
} from '@railticket/contract';
import { PAYMENT_WINDOW_MS } from '@railticket/rules';
import { hasCode } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import { keepTickets } from '../../ticket/services/ticket-cache.service';
import type { Progress } from '../store/pending-purchase.slice';
import type { Ending, Purchase } from '../store/purchase.schema';

// Each function here answers with what the server said, and throws when it is still unknown.

export type News = Progress | Ending;

const byOrder = ({ ticketIds: [id] }: Purchase) => ({ params: { id } });

const orAbsent = <Value>(reply: Promise<Value>) =>
  reply.catch(error =>
    hasCode(error, 'notFound') ? undefined : Promise.reject(error),
  );

/** A purchase is paid only once its tickets are on the device, and a replaced pass has left it. */
async function collect(first: Ticket, purchase: Purchase): Promise<News> {
  const [, ...ids] = purchase.ticketIds;
  const { replacesTicketId } = purchase.checkout;
  const others = await Promise.all(
    [...ids, ...(replacesTicketId ? [replacesTicketId] : [])].map(id =>
      send(getTicket, { params: { id } }),
    ),
  );
  await keepTickets([first, ...others]);
  return {
    reason: 'paid',
    riderName: first.holder?.nameKanji ?? '',
    renews: Boolean(first.continuesTicketId),
  };
}

async function newsOfTicket(
  ticket: Ticket | undefined,
  purchase: Purchase,
): Promise<News> {
  if (!ticket || ticket.status === 'pendingPayment') {
    return { stage: 'unsent' };
  }
  return ticket.status === 'cancelled'
    ? (purchase.closing ?? { reason: 'lapsed' })
    : collect(ticket, purchase);
}

async function newsOfPayment(
  { state, ticketStatus, calledOff, approvalUrl, updatedAt }: Payment,
  purchase: Purchase,
): Promise<News> {
  if (ticketStatus === 'pendingPayment') {
    return { stage: approvalUrl ? 'approving' : 'waiting', approvalUrl };
  }
  const ticket = await send(getTicket, byOrder(purchase));
  if (ticketStatus !== 'cancelled') {
    return collect(ticket, purchase);
  }
  if (ticket.refund) {
    return { reason: 'returned' };
  }
  if (calledOff) {
    return { reason: 'cancelled' };
  }
  // A charge also fails when its page expires at the provider.
  const openMs = Date.parse(updatedAt) - Date.parse(ticket.createdAt);
  const declined = state === 'failed' && openMs < PAYMENT_WINDOW_MS;
  return { reason: declined ? 'declined' : 'lapsed' };
}

export async function lookUpOrder(purchase: Purchase) {
  const payment = await orAbsent(send(getPayment, byOrder(purchase)));
  return payment
    ? newsOfPayment(payment, purchase)
    : newsOfTicket(
        await orAbsent(send(getTicket, byOrder(purchase))),
        purchase,
      );
}

/** Safe to repeat: both calls are keyed by the order's id. */
export async function placeOrder(purchase: Purchase) {
  const { ticketIds, checkout, quotes, payment } = purchase;
  const { selections, ...forWhom } = checkout;
  const [first, ...more] = selections.map((selection, index) => ({
    ...selection,
    id: ticketIds[index]!,
    expectedPriceYen: quotes[index]!.priceYen,
  }));
  await send(createTicket, {
    body: {
      ...first!,
      ...forWhom,
      expectedReturnedYen: quotes[0]!.replaces?.returnedYen,
      ...(more.length > 0 && { more }),
    },
  });
  return newsOfPayment(
    await send(payTicket, { ...byOrder(purchase), body: payment }),
    purchase,
  );
}

/** Ends as paid where the charge won the race. */
export async function closeOrder(purchase: Purchase, ending: Ending) {
  const ticket = await orAbsent(send(cancelTicket, byOrder(purchase)));
  // No payment is sent before the server has confirmed its order.
  return ticket ? newsOfTicket(ticket, purchase) : ending;
}

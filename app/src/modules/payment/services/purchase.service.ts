import {
  cancelTicket,
  createTicket,
  getPayment,
  getTicket,
  payTicket,
  type Payment,
  type Ticket,
} from '@railticket/contract';
import {
  hasCode,
  wasRefused,
  type ApiError,
} from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import { keepTicket } from '../../ticket/services/ticket-cache.service';
import type { PendingPurchase } from '../store/pending-purchase.slice';

// Each function here answers with what the server said, and throws when it is still unknown.

export type Ending =
  | { stage: 'paid'; ticket: Ticket }
  | { stage: 'declined' }
  | { stage: 'cancelled' }
  | { stage: 'refused'; error: ApiError };

export type Progress =
  | Ending
  | { stage: 'waiting'; approvalUrl?: string }
  /** The server has seen no payment. A retry uses the same ticket, in case one is still on its way. */
  | { stage: 'unsent' };

export const hasEnded = (progress: Progress): progress is Ending =>
  progress.stage !== 'waiting' && progress.stage !== 'unsent';

/** A lapsed session or a rate limit says nothing about the purchase. */
const refusesPurchase = (error: unknown): error is ApiError =>
  wasRefused(error) && !hasCode(error, 'unauthenticated', 'tooManyRequests');

const orAbsent = <Value>(reply: Promise<Value>) =>
  reply.catch(error =>
    hasCode(error, 'notFound') ? undefined : Promise.reject(error),
  );

async function progressOfTicket(ticket: Ticket | undefined): Promise<Progress> {
  if (!ticket || ticket.status === 'pendingPayment') {
    return { stage: 'unsent' };
  }
  if (ticket.status === 'cancelled') {
    return { stage: 'cancelled' };
  }
  await keepTicket(ticket);
  return { stage: 'paid', ticket };
}

async function progressOfPayment(payment: Payment): Promise<Progress> {
  if (payment.state === 'failed') {
    return { stage: 'declined' };
  }
  if (payment.ticketStatus === 'pendingPayment') {
    return { stage: 'waiting', approvalUrl: payment.approvalUrl };
  }
  return progressOfTicket(
    await send(getTicket, { params: { id: payment.ticketId } }),
  );
}

export async function lookUpPurchase(id: string): Promise<Progress> {
  const payment = await orAbsent(send(getPayment, { params: { id } }));
  return payment
    ? progressOfPayment(payment)
    : progressOfTicket(await orAbsent(send(getTicket, { params: { id } })));
}

/** Ends as `paid` where the charge won the race. */
export async function cancelPurchase(id: string): Promise<Progress> {
  const ticket = await orAbsent(send(cancelTicket, { params: { id } }));
  // No payment is sent before the server has confirmed its ticket.
  return ticket ? progressOfTicket(ticket) : { stage: 'cancelled' };
}

/** Safe to repeat: both calls are keyed by the ticket's id. */
export async function sendPurchase(
  purchase: PendingPurchase,
): Promise<Progress> {
  const { ticketId: id, checkout, quote } = purchase;
  let payment: Payment;
  try {
    await send(createTicket, {
      body: {
        ...checkout.selection,
        id,
        expectedPriceYen: quote.priceYen,
        ownerUserId: checkout.ownerUserId,
      },
    });
    payment = await send(payTicket, { params: { id }, body: purchase.payment });
  } catch (error) {
    if (!refusesPurchase(error)) {
      throw error;
    }
    // An earlier try may have got through, so the ticket is closed before another is made.
    const progress = await cancelPurchase(id);
    return progress.stage === 'cancelled' && error.code !== 'conflict'
      ? { stage: 'refused', error }
      : progress;
  }
  return progressOfPayment(payment);
}

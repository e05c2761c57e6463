import { randomUUID } from 'node:crypto';
import { APP_RETURN_URL, type PaymentRequest } from '@railticket/contract';
import { RefusalError, localDate, validityOn } from '@railticket/rules';
import type { Context } from '../../core/context';
import type { TicketRow } from '../../core/database/tables/money.tables';
import { paymentDeadline } from '../ticket/due-time.util';
import { takeCardToken } from './card.repository';
import type { Settling, StoredOrder } from './settlement.service';

export function createPaymentService(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { state, zone, settle }: Settling,
) {
  async function paidBy(userId: string, id: string) {
    const row = await state.visibleTo(userId, id);
    if (row.payerUserId !== userId) {
      throw new RefusalError('notFound');
    }
    return row;
  }

  async function orderFor(userId: string, request: PaymentRequest) {
    const order: StoredOrder = {
      returnUrl: request.returnToApp ? APP_RETURN_URL : undefined,
    };
    if (request.method === 'qr') {
      return order;
    }
    if (!request.cardId) {
      const { cardToken, saveCard } = request;
      return { ...order, cardToken, saveCard };
    }
    const [card] = await takeCardToken(db, {
      id: request.cardId,
      userId,
      now: clock.now(),
    });
    if (!card) {
      throw new RefusalError('notFound');
    }
    return { ...order, cardToken: card.token };
  }

  /** Commits the intent. Of requests that race, one sets the key, and all of them use it. */
  async function begin(row: TicketRow, request: PaymentRequest) {
    const now = clock.now();
    const tooLate =
      now >= paymentDeadline(row) ||
      validityOn(row, localDate(now, zone)) === 'past';
    if (tooLate) {
      return state.cancelUnpaid(row);
    }
    const order = await orderFor(row.payerUserId, request);
    return state.change(row, ({ status, paymentId }) =>
      status === 'pendingPayment' && !paymentId
        ? {
            paymentId: randomUUID(),
            paymentMethod: request.method,
            paymentState: 'pending',
            paymentOrder: JSON.stringify(order),
            paymentUpdatedAt: now,
          }
        : undefined,
    );
  }

  return {
    async pay(userId: string, id: string, request: PaymentRequest) {
      const read = await paidBy(userId, id);
      const row = read.paymentId ? read : await begin(read, request);
      if (!row.paymentId) {
        throw new RefusalError('conflict');
      }
      return settle(row);
    },

    /** Goes through even if the provider is silent: a charge that turns up later is returned. */
    async cancel(userId: string, id: string) {
      const row = await settle(await paidBy(userId, id), true);
      return state.change(row, ({ status }) =>
        status === 'pendingPayment'
          ? { status: 'cancelled', paymentOrder: null, approvalUrl: null }
          : undefined,
      );
    },

    async poll(userId: string, id: string) {
      const row = await paidBy(userId, id);
      if (!row.paymentId) {
        throw new RefusalError('notFound');
      }
      return settle(row);
    },
  };
}

import {
  APP_RETURN_URL,
  type PaymentRequest,
  type User,
} from '@railticket/contract';
import { RefusalError, localDate, validityOn } from '@railticket/rules';
import type { Db } from '../../core/database/tables';
import { invalidFields } from '../../core/http/failure';
import type { CallerSession } from '../../core/http/mount';
import { isFirstVersion } from '../../core/provider/provider.schema';
import type { Advance } from './advance.service';
import { countTry, tryOf } from './caps.service';
import { takeCardToken } from './card.repository';
import { paymentDeadline } from './due-time.util';
import {
  CLOSED,
  cancelUnpaid,
  lockAccounts,
  moveOrder,
  readOwnOrder,
  untilMoved,
} from './order.repository';
import type { ChargeRequest, Order, Till } from './order.type';
import { concernsPasses, type PassOrders } from './pass-order.service';
import { chargeKeyOf } from './provider-key.util';

export interface Payer {
  user: User;
  session: CallerSession;
  /** Where the request came from, for the cap on declines. */
  source: string;
}

export function createPaying(
  { db, clock, zone, capped, display, provider }: Till,
  advance: Advance,
  passOrders: PassOrders,
) {
  async function orderPaidBy(userId: string, ticketId: string) {
    const order = await readOwnOrder(db, userId, ticketId);
    if (order.payerUserId !== userId) {
      throw new RefusalError('notFound');
    }
    return order;
  }

  const lacksCardPage = () =>
    provider.describe().then(isFirstVersion, () => false);

  async function cardTokenFor(userId: string, request: PaymentRequest) {
    if (request.method === 'qr') {
      return undefined;
    }
    if (!request.cardId) {
      if (!request.cardToken && (await lacksCardPage())) {
        const message = 'This provider has no card page';
        throw invalidFields([{ path: 'cardToken', message }]);
      }
      return request.cardToken;
    }
    const token = await takeCardToken(db, userId, request.cardId, clock.now());
    if (!token) {
      throw new RefusalError('notFound');
    }
    return token;
  }

  const isTooLate = (order: Order, now: number) =>
    now >= paymentDeadline(order) ||
    order.tickets.some(
      ticket => validityOn(ticket, localDate(now, zone)) === 'past',
    );

  /** Commits the intent. Of requests that race, one is stored, and all of them send that one. */
  async function begin(read: Order, payer: Payer, request: PaymentRequest) {
    const { user, session, source } = payer;
    const now = clock.now();
    if (isTooLate(read, now)) {
      return db.transaction().execute(trx => cancelUnpaid(trx, read, now));
    }
    if (read.ownerUserId === user.id) {
      await display.claimIfIdle(session);
    }
    const { method, cardId, saveCard, returnToApp } = request;
    const chargeRequest: ChargeRequest = {
      cardToken: await cardTokenFor(user.id, request),
      returnUrl: returnToApp ? APP_RETURN_URL : undefined,
      payerRef: user.id,
      email: user.email,
      counted: capped ? tryOf(user.id, source, now) : undefined,
      sessionId: session.id,
    };
    const setKey = (handle: Db, order: Order) =>
      moveOrder(
        handle,
        order,
        {
          chargeKey: chargeKeyOf(order),
          method,
          chargeState: 'pending',
          chargeRequest: JSON.stringify(chargeRequest),
          savesCard: Number(method === 'card' && !cardId && saveCard === true),
        },
        now,
      );

    return untilMoved(db, read, async order => {
      if (order.status !== 'pendingPayment' || order.chargeKey) {
        return order;
      }
      const hasPass = concernsPasses(order);
      if (!hasPass && !chargeRequest.counted) {
        return setKey(db, order);
      }
      return db.transaction().execute(async trx => {
        if (hasPass) {
          await lockAccounts(trx, [order.ownerUserId]);
        }
        const begun = await setKey(trx, order);
        if (begun && hasPass) {
          await passOrders.checkPayment(trx, begun, session);
        }
        if (begun && chargeRequest.counted) {
          await countTry(trx, chargeRequest.counted);
        }
        return begun;
      });
    });
  }

  return {
    async pay(payer: Payer, ticketId: string, request: PaymentRequest) {
      const read = await orderPaidBy(payer.user.id, ticketId);
      const order = read.chargeKey ? read : await begin(read, payer, request);
      if (!order.chargeKey) {
        throw new RefusalError('conflict');
      }
      return advance(order);
    },

    /** Goes through even if the provider is silent: a charge that turns up later is returned. */
    async cancel(userId: string, ticketId: string) {
      const read = await orderPaidBy(userId, ticketId);
      const looked = await advance(read, { cancelling: true });
      return untilMoved(db, looked, async order => {
        if (order.status !== 'pendingPayment') {
          return order;
        }
        const now = clock.now();
        const givenUp = { ...CLOSED, givenUpAt: now };
        return db
          .transaction()
          .execute(trx => moveOrder(trx, order, givenUp, now));
      });
    },

    async poll(userId: string, ticketId: string) {
      const order = await orderPaidBy(userId, ticketId);
      if (!order.chargeKey) {
        throw new RefusalError('notFound');
      }
      return advance(order);
    },
  };
}

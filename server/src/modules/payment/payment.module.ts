import {
  getPayment,
  getReceipt,
  listCards,
  payTicket,
  previewRefund,
  refundTicket,
  removeCard,
} from '@railticket/contract';
import { RefusalError, localDate } from '@railticket/rules';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';
import { sourceOf } from '../../core/http/address.util';
import type { PaymentProvider } from '../../core/provider/provider.schema';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import type { Orders } from '../order/order.module';
import { readOwnOrder } from '../order/order.repository';
import type { Order } from '../order/order.type';
import { paymentOf, refundOf } from './payment-view.util';
import { receiptOf } from './receipt.util';

interface Needs {
  network: LoadedNetwork;
  orders: Orders;
  provider: PaymentProvider;
}

/** Serves the riders' calls about money: payments, refunds, receipts and saved cards. */
export function createPaymentModule(
  { db, clock, demo, mount, settings, publicUrl }: Context,
  { network: { zone }, orders, provider }: Needs,
) {
  /** The mounted provider knows only the loopback address of the node that called it. */
  const forRider = (url: string, request: FastifyRequest) =>
    settings.providerUrl ? url : publicUrl(request) + new URL(url).pathname;

  function answer(order: Order, ticketId: string, request: FastifyRequest) {
    const payment = paymentOf(order, ticketId, localDate(clock.now(), zone));
    payment.approvalUrl &&= forRider(payment.approvalUrl, request);
    return payment;
  }

  async function tokenUrlFor(request: FastifyRequest) {
    const { tokenUrl } = await provider.describe().catch(() => {
      throw new RefusalError('unavailable');
    });
    return tokenUrl && forRider(tokenUrl, request);
  }

  mount(payTicket, async ({ user, session, params: { id }, body, request }) => {
    const payer = { user, session, source: sourceOf(request.ip) };
    return answer(await orders.pay(payer, id, body), id, request);
  });
  mount(getPayment, async ({ user, params: { id }, request }) =>
    answer(await orders.poll(user.id, id), id, request),
  );
  mount(previewRefund, ({ user, params }) =>
    orders.previewRefund(user.id, params.id),
  );
  mount(refundTicket, async ({ session, params: { id }, body }) =>
    refundOf(await orders.refund(session, id, body?.expectedReturnedYen), id),
  );
  mount(getReceipt, async ({ user, params: { id } }) =>
    receiptOf(await readOwnOrder(db, user.id, id), id, {
      zone,
      demo,
      now: clock.now(),
    }),
  );
  mount(listCards, async ({ user, request }) => ({
    cards: await orders.cards.list(user.id),
    tokenUrl: await tokenUrlFor(request),
  }));
  mount(removeCard, async ({ user, params }) => {
    if (!(await orders.cards.remove(user.id, params.id))) {
      throw new RefusalError('notFound');
    }
    return {};
  });
}

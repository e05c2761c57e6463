import {
  cancelTicket,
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
import type { TicketRow } from '../../core/database/tables/money.tables';
import type { PaymentProvider } from '../../core/provider/provider.schema';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import type { Tickets } from '../ticket/ticket.module';
import { deleteCard, selectCards } from './card.repository';
import { paymentOf } from './payment-view.util';
import { createPaymentService } from './payment.service';
import { receiptOf } from './receipt.util';
import { createRefundService } from './refund.service';
import { createSettlement } from './settlement.service';
import { createSweep } from './sweep.service';

interface Needs {
  network: LoadedNetwork;
  tickets: Tickets;
  provider: PaymentProvider;
}

export function createPaymentModule(
  context: Context,
  { network, tickets, provider }: Needs,
) {
  const { db, clock, demo, mount, settings } = context;
  const { state } = tickets;
  const { zone } = network;
  const feeYen = network.settings.refundFeeYen;
  const settle = createSettlement(context, { state, provider, zone });
  const payments = createPaymentService(context, { state, zone, settle });
  const refunds = createRefundService(context, { state, zone, settle, feeYen });

  tickets.onUnpaidRead(settle);
  context.dueWork.register(
    'settle payments',
    createSweep(context, state, settle),
  );

  /** The mounted provider knows only the loopback address of the node that called it. */
  const forRider = (url: string, request: FastifyRequest) =>
    settings.providerUrl
      ? url
      : context.publicUrl(request) + new URL(url).pathname;

  function answer(row: TicketRow, request: FastifyRequest) {
    const payment = paymentOf(row, localDate(clock.now(), zone));
    payment.approvalUrl &&= forRider(payment.approvalUrl, request);
    return payment;
  }

  let knownTokenUrl: string | undefined;
  async function tokenUrl() {
    try {
      return (knownTokenUrl ??= (await provider.describe()).tokenUrl);
    } catch {
      throw new RefusalError('unavailable');
    }
  }

  mount(payTicket, async ({ user, params, body, request }) =>
    answer(await payments.pay(user.id, params.id, body), request),
  );
  mount(getPayment, async ({ user, params, request }) =>
    answer(await payments.poll(user.id, params.id), request),
  );
  mount(cancelTicket, async ({ user, params }) =>
    tickets.view(await payments.cancel(user.id, params.id), clock.now(), user),
  );
  mount(previewRefund, ({ user, params }) =>
    refunds.preview(user.id, params.id),
  );
  mount(refundTicket, ({ user, params, body }) =>
    refunds.refund(user.id, params.id, body?.expectedReturnedYen),
  );
  mount(getReceipt, async ({ user, params }) =>
    receiptOf(await state.visibleTo(user.id, params.id), {
      network,
      demo,
      now: clock.now(),
    }),
  );
  mount(listCards, async ({ user, request }) => ({
    cards: (await selectCards(db, { userId: user.id })).map(card => ({
      ...card,
      lastUsedAt: new Date(card.lastUsedAt).toISOString(),
    })),
    tokenUrl: forRider(await tokenUrl(), request),
  }));
  mount(removeCard, async ({ user, params }) => {
    const removed = await deleteCard(db, { id: params.id, userId: user.id });
    if (removed.length === 0) {
      throw new RefusalError('notFound');
    }
    return {};
  });
}

import { randomUUID } from 'node:crypto';
import type { ZoneOffsets } from '@railticket/contract';
import { Counter } from 'prom-client';
import { DAY_MS } from '../../core/clock';
import type { Context } from '../../core/context';
import type { TicketRow } from '../../core/database/tables/money.tables';
import { ProviderError } from '../../core/provider/provider.client';
import type {
  ChargeOrder,
  PaymentProvider,
} from '../../core/provider/provider.schema';
import { owesMoney, paymentDeadline } from '../ticket/due-time.util';
import type { TicketStateService } from '../ticket/ticket-state.service';
import { upsertCard } from './card.repository';
import { changesAfterLook } from './charge-outcome.util';
import { returnableYen } from './payment-view.util';

/** How long a charge that the provider has never heard of is watched before its key is closed. */
const UNSEEN_CHARGE_WATCH_MS = 7 * DAY_MS;

export interface StoredOrder extends Pick<
  ChargeOrder,
  'cardToken' | 'returnUrl'
> {
  saveCard?: boolean;
}

interface Needs {
  state: TicketStateService;
  provider: PaymentProvider;
  zone: ZoneOffsets;
}

const orderOf = ({ paymentOrder }: TicketRow) =>
  paymentOrder === null ? undefined : (JSON.parse(paymentOrder) as StoredOrder);

/**
 * Takes a ticket's money as far as the provider allows, from wherever it stands. Paying,
 * polling, refunding and the sweep all run it, at any time and on any node.
 */
export function createSettlement(
  { db, clock, log, metrics }: Context,
  { state, provider, zone }: Needs,
) {
  const providerFailures = new Counter({
    name: 'railticket_provider_failures_total',
    help: 'Looks at a charge or refund that brought no usable answer',
    registers: [metrics],
  });

  async function askProvider(row: TicketRow, overdue: boolean) {
    const key = row.paymentId!;
    const order = orderOf(row);
    if (order && !overdue && row.providerRef === null) {
      return provider
        .charge(key, {
          ticketId: row.id,
          amountYen: row.priceYen,
          method: row.paymentMethod!,
          cardToken: order.cardToken,
          returnUrl: order.returnUrl,
        })
        .catch(async (error: unknown) => {
          const found = await provider.find(key);
          return found ?? Promise.reject(error);
        });
    }
    const found = await provider.find(key);
    return !found && clock.now() - row.createdAt > UNSEEN_CHARGE_WATCH_MS
      ? provider.closeUnused(key)
      : found;
  }

  async function settleCharge(row: TicketRow, overdue: boolean) {
    const charge = await askProvider(row, overdue);
    if (charge?.state === 'succeeded' && charge.amountYen !== row.priceYen) {
      throw new ProviderError(
        `The provider charged ¥${charge.amountYen} for a ticket of ¥${row.priceYen}`,
      );
    }
    const learn = (current: TicketRow) =>
      changesAfterLook(current, { charge, overdue, now: clock.now(), zone });
    const card = charge?.state === 'succeeded' && charge.card;
    if (!card || !orderOf(row)?.saveCard) {
      return state.change(row, learn);
    }
    return db.transaction().execute(async trx => {
      // Only the writer that closes the order saves its card: a later one could bring back a removed card.
      let closesOrder = false;
      const settled = await state.change(
        row,
        current => {
          closesOrder = current.paymentOrder !== null;
          return learn(current);
        },
        trx,
      );
      if (closesOrder && settled.status === 'active') {
        await upsertCard(trx, {
          id: randomUUID(),
          userId: row.payerUserId,
          ...card,
          lastUsedAt: clock.now(),
        });
      }
      return settled;
    });
  }

  async function returnMoney(row: TicketRow) {
    const amountYen = returnableYen(row);
    if (amountYen > 0) {
      const key = row.paymentId!;
      // Made from the charge's key, so that a restored backup cannot return it again.
      const refundKey = `return-${key}`;
      const { refundedYen } = await provider.refund(key, refundKey, amountYen);
      if (refundedYen < amountYen) {
        throw new ProviderError('The provider has not confirmed the refund');
      }
    }
    return state.change(row, current =>
      owesMoney(current)
        ? { paymentState: 'refunded', paymentUpdatedAt: clock.now() }
        : undefined,
    );
  }

  /** `overdue` is decided before the provider is asked, so the last look comes after it. */
  return async function settle(
    read: TicketRow,
    overdue = clock.now() >= paymentDeadline(read),
  ) {
    let row = read;
    try {
      if (row.paymentState === 'pending') {
        row = await settleCharge(row, overdue);
      } else if (overdue) {
        row = await state.cancelUnpaid(row);
      }
      return owesMoney(row) ? await returnMoney(row) : row;
    } catch (error) {
      if (!(error instanceof ProviderError)) {
        throw error;
      }
      providerFailures.inc();
      log.warn({ ticketId: row.id }, error.message);
      return row;
    }
  };
}

export type Settle = ReturnType<typeof createSettlement>;

export interface Settling extends Omit<Needs, 'provider'> {
  settle: Settle;
}

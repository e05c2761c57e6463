import { DAY_MS, MINUTE_MS } from '../../core/clock';
import type { RefundRow } from '../../core/database/tables/order.tables';
import {
  ProviderError,
  RefundRefused,
} from '../../core/provider/provider.client';
import type { Charge } from '../../core/provider/provider.schema';
import { openCase } from './case.repository';
import { lockOrder } from './order.repository';
import type { Order, Till } from './order.type';
import { inState, yenOf } from './refund-sum.util';
import { changeRefund } from './refund.repository';

/** How long a refund is sent to a provider that says nothing about its charge either. */
const OUTAGE_PATIENCE_MS = 7 * DAY_MS;
/** How long a provider that answers about the charge may go on failing its refund. */
const PATIENCE_MS = DAY_MS;
/** The same where too little is left, which may be because a refund whose reply was lost took it. */
const SHORT_PATIENCE_MS = 10 * MINUTE_MS;

function isHopeless(
  charge: Charge,
  refund: RefundRow,
  expectedYen: number,
  waitedMs: number,
) {
  if (charge.amountYen - charge.refundedYen >= refund.yen) {
    return waitedMs > PATIENCE_MS;
  }
  return charge.refundedYen < expectedYen || waitedMs > SHORT_PATIENCE_MS;
}

function asFailure(error: unknown) {
  if (error instanceof ProviderError) {
    return error;
  }
  throw error;
}

/** Sends an order's oldest owed refund, and commits what became of it. */
export function createPayout({ db, clock, provider }: Till) {
  /** Undefined once it is paid; else what is known of a charge that will not pay it. */
  async function send(order: Order, refund: RefundRow) {
    const key = order.chargeKey!;
    const returnedYen = yenOf(inState(order.refunds, 'returned'));
    const expectedYen = returnedYen + refund.yen;
    const answer = await provider
      .refund(key, refund.providerKey, refund.yen)
      .catch(asFailure);
    const isKeySpent = !(answer instanceof ProviderError);
    if (isKeySpent && answer.refundedYen >= expectedYen) {
      return undefined;
    }

    // An adapter may answer "less than that is left" with any error, so the charge must tell.
    const charge = isKeySpent
      ? answer
      : await provider.find(key).catch(asFailure);
    const waitedMs = clock.now() - refund.createdAt;
    const isRefused = answer instanceof RefundRefused;
    if (charge instanceof ProviderError) {
      if (isRefused || waitedMs > OUTAGE_PATIENCE_MS) {
        return { refundedYen: returnedYen, isKeySpent };
      }
    } else if (
      !charge ||
      isRefused ||
      isHopeless(charge, refund, expectedYen, waitedMs)
    ) {
      return { refundedYen: charge?.refundedYen ?? 0, isKeySpent };
    }
    throw isKeySpent
      ? new ProviderError('The provider has not confirmed the refund')
      : answer;
  }

  return async (read: Order, sent: RefundRow) => {
    // The first release could leave a refund of nothing owed, which no provider takes.
    const unpaid = sent.yen > 0 ? await send(read, sent) : undefined;
    return db.transaction().execute(async trx => {
      const order = await lockOrder(trx, read);
      const refund = order.refunds[sent.position]!;
      if (refund.state !== 'owed') {
        return order;
      }
      const now = clock.now();
      if (unpaid) {
        await openCase(trx, now, {
          kind: 'refundUnpaid',
          about: refund.id,
          orderId: order.id,
          ticketId: refund.ticketId,
          refundId: refund.id,
          facts: { yen: refund.yen, chargedYen: order.chargedYen!, ...unpaid },
        });
      }
      const state = unpaid ? 'needsStaff' : 'returned';
      return changeRefund(trx, order, refund, { state }, now);
    });
  };
}

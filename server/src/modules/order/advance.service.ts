import { Counter, type Registry } from 'prom-client';
import { ProviderError } from '../../core/provider/provider.client';
import { createCharging } from './charge.service';
import { firstOwed, paymentDeadline } from './due-time.util';
import { cancelUnpaid, readOrder } from './order.repository';
import type { Order, Till } from './order.type';
import { replacedIdOf, type PassOrders } from './pass-order.service';
import { createPayout } from './payout.service';

/**
 * Takes an order's money as far as the provider allows, from wherever it stands. Paying,
 * polling, refunding and the sweep all run it, at any time and on any node.
 */
export function createAdvance(
  till: Till,
  passOrders: PassOrders,
  metrics: Registry,
) {
  const { db, clock, log } = till;
  const followCharge = createCharging(till, passOrders);
  const payOut = createPayout(till);
  const providerFailures = new Counter({
    name: 'railticket_provider_failures_total',
    help: 'Looks at a charge or refund that brought no usable answer',
    registers: [metrics],
  });

  return async function advance(
    read: Order,
    { cancelling = false } = {},
  ): Promise<Order> {
    const givingUp = cancelling || (await passOrders.isCalledOff(db, read));
    // Decided before the provider is asked, so that the last look comes after the deadline.
    const isLast = givingUp || clock.now() >= paymentDeadline(read);
    let order = read;
    try {
      if (order.chargeState === 'pending') {
        order = await followCharge(order, { isLast, givingUp });
        const replacedId = order.status === 'paid' && replacedIdOf(order);
        if (replacedId) {
          await advance((await readOrder(db, replacedId))!);
        }
      } else if (isLast && order.status === 'pendingPayment') {
        order = await db
          .transaction()
          .execute(trx => cancelUnpaid(trx, read, clock.now()));
      }
      for (let owed; (owed = firstOwed(order));) {
        order = await payOut(order, owed);
      }
    } catch (error) {
      if (!(error instanceof ProviderError)) {
        throw error;
      }
      providerFailures.inc();
      log.warn({ ticketId: order.id }, error.message);
    }
    return order;
  };
}
export type Advance = ReturnType<typeof createAdvance>;

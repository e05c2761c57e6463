import { DAY_MS } from '../../core/clock';
import type { Db } from '../../core/database/tables';
import type { Charge } from '../../core/provider/provider.schema';
import { forgiveTry } from './caps.service';
import { releaseTokens, saveCard } from './card.repository';
import { openCase } from './case.repository';
import { changesAfterLook, isReturned, type Look } from './charge-outcome.util';
import { lockAccounts, moveOrder, untilMoved } from './order.repository';
import { chargeRequestOf, type Order, type Till } from './order.type';
import { concernsPasses, type PassOrders } from './pass-order.service';
import { addRefund } from './refund.repository';

/** How long a charge that the provider has never heard of is watched before its key is closed. */
const UNSEEN_CHARGE_WATCH_MS = 7 * DAY_MS;

/** A late charge goes back by itself. One of the wrong amount shows a fault, so staff decide. */
async function oweCharge(trx: Db, order: Order, charge: Charge, now: number) {
  const { chargedYen, totalYen } = order;
  const whole = { ticketId: null, yen: chargedYen! };
  if (chargedYen === totalYen) {
    const state = isReturned(charge) ? 'returned' : undefined;
    return addRefund(
      trx,
      order,
      { ...whole, reason: 'lateCharge', state },
      now,
    );
  }
  const owing = await addRefund(
    trx,
    order,
    { ...whole, reason: 'wrongAmount', state: 'needsStaff' },
    now,
  );
  await openCase(trx, now, {
    kind: 'wrongAmount',
    about: order.id,
    orderId: order.id,
    refundId: owing.refunds.at(-1)!.id,
    facts: { totalYen, chargedYen: chargedYen! },
  });
  return owing;
}

/** Asks the provider about an order's pending charge, and commits what it says. */
export function createCharging(
  { db, clock, provider, zone }: Till,
  passOrders: PassOrders,
) {
  async function ask(order: Order, { isLast, givingUp }: Omit<Look, 'charge'>) {
    const key = order.chargeKey!;
    const request = chargeRequestOf(order);
    if (request && !isLast && order.providerRef === null) {
      const { counted: _counted, sessionId: _session, ...sent } = request;
      return provider
        .charge(key, {
          ...sent,
          ticketId: order.id,
          amountYen: order.totalYen,
          method: order.method!,
          saveCard: order.savesCard === 1,
        })
        .catch(async (error: unknown) => {
          const found = await provider.find(key);
          return found ?? Promise.reject(error);
        });
    }
    const found = await provider.find(key);
    if (found?.state === 'pending' && (givingUp || order.givenUpAt !== null)) {
      return provider.cancel(key);
    }
    return !found && clock.now() - order.createdAt > UNSEEN_CHARGE_WATCH_MS
      ? provider.closeUnused(key)
      : found;
  }

  /** Runs once for a charge, in the transaction that records its success. */
  async function afterSuccess(
    trx: Db,
    order: Order,
    charge: Charge,
    now: number,
  ) {
    const cardToKeep = order.savesCard === 1 ? charge.card : undefined;
    if (order.status !== 'paid') {
      await releaseTokens(trx, cardToKeep ? [cardToKeep.token] : [], now);
      return oweCharge(trx, order, charge, now);
    }
    if (cardToKeep) {
      await saveCard(trx, order.payerUserId, cardToKeep, now);
    }
    return concernsPasses(order)
      ? passOrders.takeEffect(trx, order, now)
      : order;
  }

  async function record(order: Order, look: Look) {
    const now = clock.now();
    const changes = changesAfterLook(order, look, now, zone);
    if (!changes) {
      return order;
    }
    if (changes.status === 'pendingPayment') {
      return moveOrder(db, order, changes, now);
    }
    return db.transaction().execute(async trx => {
      if (concernsPasses(order) || order.savesCard === 1) {
        await lockAccounts(trx, [order.ownerUserId, order.payerUserId]);
      }
      if (
        changes.status === 'paid' &&
        (await passOrders.isCalledOff(trx, order))
      ) {
        changes.status = 'cancelled';
      }
      const moved = await moveOrder(trx, order, changes, now);
      if (moved?.chargeState !== 'succeeded') {
        return moved;
      }
      const finished = await afterSuccess(trx, moved, look.charge!, now);
      const counted = chargeRequestOf(order)?.counted;
      if (counted) {
        await forgiveTry(trx, counted);
      }
      return finished;
    });
  }

  return async (read: Order, why: Omit<Look, 'charge'>) => {
    const look = { ...why, charge: await ask(read, why) };
    return untilMoved(db, read, order => record(order, look));
  };
}

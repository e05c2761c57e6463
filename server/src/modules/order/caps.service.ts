import { PAYMENT_WINDOW_MS } from '@railticket/rules';
import { sql } from 'kysely';
import { holdCap, tooManyRequests, uncount } from '../../core/cap';
import type { Db } from '../../core/database/tables';
import { sha256 } from '../../core/hash.util';
import type { ChargeRequest } from './order.type';

export const MAX_OPEN_ORDERS = 30;
/** Payments in an hour that have not succeeded: declined, abandoned or still open. */
export const UNPAID_TRIES_PER_ACCOUNT = 15;
export const UNPAID_TRIES_PER_SOURCE = 100;

type Counted = NonNullable<ChargeRequest['counted']>;

/** The caller holds the payer's account, so the count is exact across nodes. */
export async function capOpenOrders(trx: Db, payerUserId: string, now: number) {
  const open = await trx
    .selectFrom('orders')
    .select('createdAt')
    .where('payerUserId', '=', payerUserId)
    // The literal lets both databases use the partial index.
    .where('status', '=', sql.lit('pendingPayment' as const))
    .where('createdAt', '>', now - PAYMENT_WINDOW_MS)
    .execute();
  if (open.length >= MAX_OPEN_ORDERS) {
    const oldest = Math.min(...open.map(({ createdAt }) => createdAt));
    throw tooManyRequests(oldest + PAYMENT_WINDOW_MS - now);
  }
}

export const tryOf = (userId: string, source: string, at: number): Counted => ({
  subjects: [`payments of ${userId}`, `payments from ${sha256(source)}`],
  at,
});

/** A try counts before the provider hears of it, so tries sent at once cannot outrun the cap. */
export async function countTry(trx: Db, { subjects, at }: Counted) {
  const limits = [UNPAID_TRIES_PER_ACCOUNT, UNPAID_TRIES_PER_SOURCE];
  for (const [index, subject] of subjects.entries()) {
    const count = await holdCap(trx, subject, limits[index]!, at);
    await count();
  }
}

export async function forgiveTry(trx: Db, { subjects, at }: Counted) {
  for (const subject of subjects) {
    await uncount(trx, subject, at);
  }
}

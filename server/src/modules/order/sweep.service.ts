import { PAYMENT_WINDOW_MS } from '@railticket/rules';
import type { Backlog } from '../../core/due-work';
import type { Advance } from './advance.service';
import { nextDueAt } from './due-time.util';
import { readOrder } from './order.repository';
import type { Till } from './order.type';

/** Nothing is ever scheduled this far ahead, unless the clock has since gone back. */
const STRAY_AFTER_MS = 4 * PAYMENT_WINDOW_MS;

/** Finishes whatever a crash, an outage or a rider who walked away left open. */
export const dueOrders = (
  { db, clock }: Pick<Till, 'db' | 'clock'>,
  advance: Advance,
): Backlog => ({
  async selectDue(limit) {
    const now = clock.now();
    await db
      .updateTable('orders')
      .set({ dueAt: now })
      .where('dueAt', '>', now + STRAY_AFTER_MS)
      .execute();
    const due = await db
      .selectFrom('orders')
      .select('id')
      .where('dueAt', '<=', now)
      .orderBy('dueAt')
      .orderBy('id')
      .limit(limit)
      .execute();
    return due.map(({ id }) => id);
  },

  /** Books the next look before this one: a crash only delays the work, and one node gets it. */
  async work(id) {
    const order = (await readOrder(db, id))!;
    const now = clock.now();
    const { numUpdatedRows } = await db
      .updateTable('orders')
      .set({ dueAt: nextDueAt(order, now) })
      .where('id', '=', id)
      .where('dueAt', '<=', now)
      .where('version', '=', order.version)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows) {
      await advance(order).catch((cause: unknown) => {
        throw new Error(`Order ${id} was not advanced`, { cause });
      });
    }
  },
});

import { PAYMENT_WINDOW_MS } from '@railticket/rules';
import { inPool } from '../../core/due-work';
import type { Advance } from './advance.service';
import { nextDueAt } from './due-time.util';
import { readOrder } from './order.repository';
import type { Till } from './order.type';

const BATCH_SIZE = 20_000;
/** Nothing is ever scheduled this far ahead, unless the clock has since gone back. */
const STRAY_AFTER_MS = 4 * PAYMENT_WINDOW_MS;

/** Finishes whatever a crash, an outage or a rider who walked away left open. */
export function createSweep({ db, clock, log }: Till, advance: Advance) {
  /** Books the next look before this one: a crash only delays the work, and one node gets it. */
  async function look(id: string) {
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
      await advance(order);
    }
  }

  return async (stopping: AbortSignal) => {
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
      .limit(BATCH_SIZE)
      .execute();
    await inPool(due, stopping, ({ id }) =>
      look(id).catch((err: unknown) =>
        log.error({ err, ticketId: id }, 'An order was not advanced'),
      ),
    );
    return due.length === BATCH_SIZE;
  };
}

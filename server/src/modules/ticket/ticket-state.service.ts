import { PAYMENT_WINDOW_MS, RefusalError } from '@railticket/rules';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/tables';
import type { TicketRow } from '../../core/database/tables/money.tables';
import { nextDueAt } from './due-time.util';
import {
  UNTOUCHED,
  findTicket,
  insertTicket,
  postponeTicket,
  selectDue,
  updateTicket,
  type NewTicket,
  type TicketState,
} from './ticket.repository';

/** Nothing is ever scheduled this far ahead, unless the clock has since gone back. */
const STRAY_AFTER_MS = 4 * PAYMENT_WINDOW_MS;

/** Answers what should change, nothing to leave the row, or throws a refusal. */
type Decide = (row: TicketRow) => Partial<TicketState> | undefined;

/**
 * The only writer of the state of a ticket, its payment and its refund. Each move is one
 * compare-and-set statement, so no lock is held across a round trip.
 */
export function createTicketState({
  db,
  clock,
}: Pick<Context, 'db' | 'clock'>) {
  /** Where another writer came first, `decide` runs again on what that one left. */
  async function change(read: TicketRow, decide: Decide, handle: Db = db) {
    let row = read;
    for (let changes; (changes = decide(row));) {
      const next = { ...row, ...changes };
      next.dueAt = nextDueAt(next, clock.now());
      if ((await updateTicket(handle, next)).length > 0) {
        next.version += 1;
        return next;
      }
      row = (await findTicket(handle, row.id))!;
    }
    return row;
  }

  return {
    /** Someone else's ticket reads as absent. */
    async visibleTo(userId: string, id: string) {
      const row = await findTicket(db, id);
      if (!row || (row.ownerUserId !== userId && row.payerUserId !== userId)) {
        throw new RefusalError('notFound');
      }
      return row;
    },

    async open(ticket: NewTicket, ownerBirthDate: string) {
      const row: TicketRow = {
        ...ticket,
        ...UNTOUCHED,
        version: 0,
        dueAt: null,
      };
      row.dueAt = nextDueAt(row, row.createdAt);
      const added = await insertTicket(db, {
        ...ticket,
        dueAt: row.dueAt,
        ownerBirthDate,
      });
      return added.length > 0 ? row : undefined;
    },

    change,

    /** Leaves a ticket whose payment has started, since only the provider can say how that ended. */
    cancelUnpaid: (row: TicketRow, handle?: Db) =>
      change(
        row,
        ({ status, paymentId }) =>
          status === 'pendingPayment' && !paymentId
            ? { status: 'cancelled' }
            : undefined,
        handle,
      ),

    due(limit: number) {
      const now = clock.now();
      return selectDue(db, {
        until: now,
        orAfter: now + STRAY_AFTER_MS,
        limit,
      });
    },

    /** Books the next look before this one, so a crash or an outage only delays the work. */
    async claim(row: TicketRow) {
      const claimed = await postponeTicket(db, {
        id: row.id,
        from: row.dueAt,
        to: nextDueAt(row, clock.now()),
      });
      return claimed.length > 0;
    },
  };
}

export type TicketStateService = ReturnType<typeof createTicketState>;

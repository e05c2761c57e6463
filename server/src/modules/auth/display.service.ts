import { UNNAMED_PHONE, type Phone, type Refusal } from '@railticket/contract';
import {
  DISPLAY_MOVES,
  RefusalError,
  addDays,
  colourDays,
  countedMoves,
  moveRefusal,
} from '@railticket/rules';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/tables';
import type {
  SessionRow,
  UserRow,
} from '../../core/database/tables/account.tables';
import type { CallerSession } from '../../core/http/mount';
import {
  deleteCopies,
  endCopies,
  forgetCopies,
  insertCopies,
  readActiveTickets,
  readCopies,
  readDisplaySession,
} from './display.repository';
import type { Mails } from './mail.util';
import type { Notices } from './notice.service';
import {
  patchSession,
  readSession,
  type SessionKey,
} from './session.repository';
import {
  USE_RECORDED_EVERY_MS,
  isSignedIn,
  lastUseOf,
} from './session.service';
import { lockOwnUser, patchUser } from './user.repository';

/** After its colours have run out, an old phone's stamps are taken for this long. */
const COPIES_KEPT_DAYS = 30;

interface Needs {
  dayOf(time: number): string;
  notices: Notices;
  mails: Mails;
}

const movesOf = (user: UserRow) =>
  JSON.parse(user.displayMoves ?? '[]') as string[];

/** Which phone shows an account's tickets. Every change holds the user's row lock. */
export function createDisplay(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { dayOf, notices, mails }: Needs,
) {
  const today = () => dayOf(clock.now());

  const withUser = <Result>(
    userId: string,
    work: (trx: Db, user: UserRow) => Promise<Result>,
  ) =>
    db
      .transaction()
      .execute(async trx => work(trx, await lockOwnUser(trx, userId)));

  const ownsNoTicket = async (trx: Db, userId: string) =>
    (await readActiveTickets(trx, userId, today())).length === 0;

  /** Reads are not recorded, so this assumes that the phone fetched all that it could have. */
  async function copiesOn(trx: Db, session: SessionRow) {
    const { id, userId, usedAt } = session;
    const now = clock.now();
    const latestUse = Math.min(now, (usedAt ?? now) + USE_RECORDED_EVERY_MS);
    // It may still have to send the stamp of a ticket that has ended since.
    const lastHeardOn = dayOf(Math.min(now, lastUseOf(session)));
    const tickets = await readActiveTickets(trx, userId, lastHeardOn);
    return tickets
      .filter(ticket => ticket.createdAt <= latestUse)
      .map(ticket => ({
        userId,
        sessionId: id,
        ticketId: ticket.id,
        // The first release gave out the colour of every day.
        lastDay:
          usedAt === null
            ? ticket.validTo
            : colourDays(ticket, dayOf(latestUse)).last,
      }));
  }

  async function handOver(trx: Db, user: UserRow, to: SessionKey) {
    const from = await readDisplaySession(trx, user.id);
    if (from && from.ended !== 'left') {
      await insertCopies(trx, await copiesOn(trx, from));
    }
    await deleteCopies(trx, to);
    await patchUser(trx, user.id, { displaySessionId: to.id });
    if (user.displaySessionId) {
      const name = (await readSession(trx, to))?.name ?? UNNAMED_PHONE;
      await notices.queue(trx, user.id, mails.displayMoved(user.email, name));
    }
  }

  /** A hand-over that counts against the limit. Answers with the refusal, if any. */
  async function move(trx: Db, user: UserRow, to: SessionKey) {
    const refusal = moveRefusal(movesOf(user), today());
    if (!refusal) {
      const moves = [...countedMoves(movesOf(user), today()), today()];
      await patchUser(trx, user.id, { displayMoves: JSON.stringify(moves) });
      await handOver(trx, user, to);
    }
    return refusal;
  }

  async function describe(
    { id, userId, displays, introduced }: CallerSession,
    handle: Db = db,
  ): Promise<Phone> {
    const plain = { id, displays, introduced };
    if (displays) {
      return { ...plain, displayName: null, mustRelease: false };
    }
    const other = await readDisplaySession(handle, userId);
    const copies = await readCopies(handle, userId);
    return {
      ...plain,
      displayName: isSignedIn(other, clock.now())
        ? (other?.name ?? UNNAMED_PHONE)
        : null,
      mustRelease: copies.some(copy => copy.sessionId === id),
    };
  }

  return {
    describe,

    /** Answers whether the phone that has just signed in now displays. */
    async claimAtSignIn(trx: Db, session: SessionKey) {
      const user = await lockOwnUser(trx, session.userId);
      if (user.displaySessionId === session.id) {
        return true;
      }
      if (!user.displaySessionId || (await ownsNoTicket(trx, user.id))) {
        await handOver(trx, user, session);
        return true;
      }
      const current = await readDisplaySession(trx, user.id);
      return (
        !isSignedIn(current, clock.now()) && !(await move(trx, user, session))
      );
    },

    /** For a purchase: takes the display, uncounted, while the account owns no active ticket. */
    async claimIfIdle(session: CallerSession) {
      session.displays ||= await withUser(session.userId, async (trx, user) => {
        if (user.displaySessionId === session.id) {
          return true;
        }
        const isIdle = await ownsNoTicket(trx, user.id);
        if (isIdle) {
          await handOver(trx, user, session);
        }
        return isIdle;
      });
    },

    async take(session: CallerSession) {
      const refusal = await withUser(session.userId, async (trx, user) =>
        user.displaySessionId === session.id
          ? undefined
          : move(trx, user, session),
      );
      if (refusal) {
        throw new RefusalError(refusal.code, refusal.details);
      }
      return describe({ ...session, displays: true });
    },

    /** The phone has dropped its tickets and sent its stamps. `leaving` signs it out too. */
    release: (session: SessionKey, { leaving = false } = {}) =>
      withUser(session.userId, async trx => {
        await deleteCopies(trx, session);
        if (leaving || (await readSession(trx, session))?.ended) {
          await patchSession(trx, session, { ended: 'left' });
        }
      }),

    /** The phone no longer shows these tickets, but may still send their stamps. */
    noteDropped: (session: SessionKey, ticketIds: string[]) =>
      endCopies(db, session, ticketIds, addDays(today(), -1)),

    /** A former display phone stamps while it may show the ticket, and sends earlier stamps until it has handed in. */
    async mayStamp(
      { id, userId, displays }: CallerSession,
      ticketId: string,
      { isEarlier }: { isEarlier: boolean },
    ) {
      if (displays) {
        return true;
      }
      const current = await readDisplaySession(db, userId);
      const copies = await readCopies(db, userId);
      return (
        (current?.id === id && current.ended !== 'left') ||
        copies.some(
          copy =>
            copy.sessionId === id &&
            copy.ticketId === ticketId &&
            (isEarlier || copy.lastDay >= today()),
        )
      );
    },

    /** Why this phone may not refund a ticket. The caller's lock on the account holds off a move. */
    async refundRefusal(
      trx: Db,
      { id, userId }: SessionKey,
      ticketId: string,
    ): Promise<Refusal | undefined> {
      if ((await readDisplaySession(trx, userId))?.id !== id) {
        return { code: 'notDisplayPhone' };
      }
      const lastDay = (await readCopies(trx, userId))
        .filter(copy => copy.ticketId === ticketId)
        .map(copy => copy.lastDay)
        .sort()
        .at(-1);
      if (!lastDay || lastDay < today()) {
        return undefined;
      }
      const date = addDays(lastDay, 1);
      const activeThen = await readActiveTickets(trx, userId, date);
      return {
        code: 'otherPhoneMayShow',
        details: activeThen.some(ticket => ticket.id === ticketId)
          ? { date }
          : { reason: 'untilItEnds' },
      };
    },

    /** For staff: leaves room for at least one more move. */
    async allowAnotherMove(trx: Db, userId: string) {
      const kept = movesOf(await lockOwnUser(trx, userId)).slice(
        1 - DISPLAY_MOVES,
      );
      await patchUser(trx, userId, { displayMoves: JSON.stringify(kept) });
    },

    async forgetOldCopies() {
      await forgetCopies(db, addDays(today(), -COPIES_KEPT_DAYS));
    },
  };
}
export type Display = ReturnType<typeof createDisplay>;

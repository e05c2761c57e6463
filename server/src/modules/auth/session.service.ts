import { randomBytes, randomUUID } from 'node:crypto';
import type { Device } from '@railticket/contract';
import { DAY_MS, MINUTE_MS, type Clock } from '../../core/clock';
import { batched } from '../../core/database/batched';
import { forgetExpired } from '../../core/database/forget-expired';
import type { Db } from '../../core/database/tables';
import type { SessionRow } from '../../core/database/tables/account.tables';
import { unflushed } from '../../core/database/unflushed';
import { sha256 } from '../../core/hash.util';
import type { Caller, CallerSession } from '../../core/http/mount';
import {
  insertSession,
  patchSession,
  readCallers,
  readSessionsOf,
  recordUse,
  wasDeleted,
} from './session.repository';
import { toUser } from './user.repository';

const SESSION_MS = 400 * DAY_MS;
/** Use is recorded at most this often, so that reading does not mean writing. */
export const USE_RECORDED_EVERY_MS = 10 * MINUTE_MS;
const TOKEN_BYTES = 32;

export const lastUseOf = ({ expiresAt }: SessionRow) => expiresAt - SESSION_MS;

export const isSignedIn = (row: SessionRow | undefined, now: number) =>
  row !== undefined && !row.ended && row.expiresAt > now;

const usedAt = (now: number) => ({ usedAt: now, expiresAt: now + SESSION_MS });

/** Differs by account, so the database does not show who shares a phone. */
const hashDevice = (userId: string, deviceId: string) =>
  sha256(`${userId} ${deviceId}`);

export const deviceColumns = (userId: string, device?: Device) => ({
  deviceHash: device ? hashDevice(userId, device.id) : null,
  name: device?.name ?? null,
});

export async function sessionOnDevice(db: Db, userId: string, id: string) {
  const hash = hashDevice(userId, id);
  const sessions = await readSessionsOf(db, userId);
  return sessions.find(({ deviceHash }) => deviceHash === hash);
}

export function createSessions(db: Db, clock: Clock) {
  const readCaller = batched(tokenHashes => readCallers(db, tokenHashes));
  const noting = new Map<string, Promise<unknown>>();

  /** An app opens with several calls at once, and they share one write. */
  function noteUse({ id, userId }: CallerSession, now: number) {
    const key = `${userId} ${id}`;
    if (!noting.has(key)) {
      const use = { userId, id, ...usedAt(now) };
      const written = unflushed(db, on => recordUse(on, use))
        // On a full disk riders must still read their tickets; the next call tries again.
        .catch(() => {})
        .finally(() => noting.delete(key));
      noting.set(key, written);
    }
    return noting.get(key);
  }

  return {
    /** A device that the account knows keeps its session's id, and gets a new token. */
    async open(trx: Db, userId: string, device?: Device) {
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      const known = device && (await sessionOnDevice(trx, userId, device.id));
      const row: SessionRow = {
        id: known?.id ?? randomUUID(),
        userId,
        tokenHash: sha256(token),
        ended: null,
        ...deviceColumns(userId, device),
        ...usedAt(clock.now()),
      };
      await (known ? patchSession(trx, row, row) : insertSession(trx, row));
      return { token, id: row.id };
    },

    async userOf(token: string): Promise<Caller> {
      const tokenHash = sha256(token);
      const row = await readCaller(tokenHash);
      const now = clock.now();
      if (!row || row.expiresAt <= now) {
        const deleted = await wasDeleted(db, tokenHash);
        return { ended: deleted ? 'deleted' : 'expired' };
      }
      const session = {
        id: row.sessionId,
        userId: row.id,
        displays: !row.ended && row.displaySessionId === row.sessionId,
        introduced: row.deviceHash !== null,
      };
      if (row.ended) {
        return { user: toUser(row), session, ended: 'signedOut' };
      }
      if (now + SESSION_MS - row.expiresAt > USE_RECORDED_EVERY_MS) {
        await noteUse(session, now);
      }
      return { user: toUser(row), session };
    },

    async forgetExpired() {
      const forget = (table: 'sessions' | 'deletedSessions') =>
        forgetExpired(db, { table, key: 'tokenHash' }, clock.now());
      return (await forget('sessions')) || forget('deletedSessions');
    },
  };
}
export type Sessions = ReturnType<typeof createSessions>;

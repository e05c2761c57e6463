import { randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type Clock } from '../../core/clock';
import { batched } from '../../core/database/batched';
import { forgetExpired } from '../../core/database/forget-expired';
import type { Db } from '../../core/database/tables';
import { sha256 } from '../../core/hash.util';
import {
  deleteSession,
  extendSession,
  insertSession,
  readSessions,
} from './session.repository';
import { toUser } from './user.repository';

const SESSION_MS = 400 * DAY_MS;
/** Use is recorded at most this often, so that reading does not mean writing. */
const EXTEND_AFTER_MS = 10 * MINUTE_MS;
const TOKEN_BYTES = 32;

export function createSessions(db: Db, clock: Clock) {
  const readSession = batched(tokenHashes => readSessions(db, tokenHashes));

  return {
    async open(trx: Db, userId: string) {
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      await insertSession(trx, {
        tokenHash: sha256(token),
        userId,
        expiresAt: clock.now() + SESSION_MS,
      });
      return token;
    },

    async userOf(token: string) {
      const tokenHash = sha256(token);
      const session = await readSession(tokenHash);
      const now = clock.now();
      if (!session || session.expiresAt <= now) {
        return undefined;
      }
      const expiresAt = now + SESSION_MS;
      if (expiresAt - session.expiresAt > EXTEND_AFTER_MS) {
        await extendSession(db, { tokenHash, expiresAt });
      }
      return toUser(session);
    },

    end: (token: string) => deleteSession(db, { tokenHash: sha256(token) }),

    forgetExpired: () =>
      forgetExpired(db, { table: 'sessions', key: 'tokenHash' }, clock.now()),
  };
}
export type Sessions = ReturnType<typeof createSessions>;

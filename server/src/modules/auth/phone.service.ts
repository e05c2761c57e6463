import { UNNAMED_PHONE, type Device, type Session } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import { toInstant } from '../../core/clock';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/tables';
import type { CallerSession } from '../../core/http/mount';
import { readDisplaySession } from './display.repository';
import {
  patchSession,
  readSession,
  readSessionsOf,
} from './session.repository';
import { deviceColumns, isSignedIn, lastUseOf } from './session.service';

/** An account's signed-in phones, for the rider and for staff. */
export const createPhones = ({ db, clock }: Context) => ({
  async list(userId: string, currentId?: string): Promise<Session[]> {
    const display = await readDisplaySession(db, userId);
    return (await readSessionsOf(db, userId))
      .filter(row => isSignedIn(row, clock.now()))
      .map(row => ({
        id: row.id,
        name: row.name ?? UNNAMED_PHONE,
        current: row.id === currentId,
        displays: row.id === display?.id,
        lastUsedAt: toInstant(lastUseOf(row)),
      }));
  },

  /** The phone may be out of reach, so it counts as holding its tickets until it says otherwise. */
  async signOut(trx: Db, userId: string, id: string) {
    const session = await readSession(trx, { userId, id });
    if (!session) {
      throw new RefusalError('notFound');
    }
    if (!session.ended) {
      await patchSession(trx, session, { ended: 'revoked' });
    }
  },

  /** The first device stands, so a session cannot be passed on to another phone. */
  async introduce(session: CallerSession, device: Device) {
    if (!session.introduced) {
      await patchSession(db, session, deviceColumns(session.userId, device));
    }
  },
});
export type Phones = ReturnType<typeof createPhones>;

import { randomBytes } from 'node:crypto';
import { RefusalError } from '@railticket/rules';
import { HOUR_MS } from '../../../core/clock';
import type { Context } from '../../../core/context';
import { forgetExpired } from '../../../core/database/forget-expired';
import type { Db } from '../../../core/database/tables';
import { sha256 } from '../../../core/hash.util';
import { isLoopback } from '../../../core/http/address.util';
import { isLocalOnly } from '../../../core/settings.util';
import { record } from '../audit/audit.repository';
import { isStaff } from './staff.repository';

export const SESSION_COOKIE = 'desk_session';
export const WORKING_DAY_MS = 12 * HOUR_MS;

/** Staff sign-ins have a table of their own, so no rider's token can be taken for one. */
export function createStaffSessions({ db, clock, demo, settings }: Context) {
  const admitsAnyone =
    demo && isLocalOnly(settings) && isLoopback(settings.deskHost);
  const admits = async (handle: Db, email: string) =>
    admitsAnyone || isStaff(handle, email);

  return {
    admitsAnyone,
    admits,

    async open(trx: Db, email: string) {
      if (!(await admits(trx, email))) {
        throw new RefusalError('codeInvalid');
      }
      const token = randomBytes(32).toString('base64url');
      const now = clock.now();
      await trx
        .insertInto('staffSessions')
        .values({
          tokenHash: sha256(token),
          email,
          expiresAt: now + WORKING_DAY_MS,
        })
        .execute();
      await record(trx, now, { clerk: email, action: 'signIn' });
      return token;
    },

    /** Asks the staff list each time, since a demo's sign-in must end when the desk is published. */
    async clerkOf(token = '') {
      const session = await db
        .selectFrom('staffSessions')
        .select('email')
        .where('tokenHash', '=', sha256(token))
        .where('expiresAt', '>', clock.now())
        .executeTakeFirst();
      return session && (await admits(db, session.email))
        ? session.email
        : undefined;
    },

    close: (token = '') =>
      db
        .deleteFrom('staffSessions')
        .where('tokenHash', '=', sha256(token))
        .execute(),

    forgetExpired: () =>
      forgetExpired(
        db,
        { table: 'staffSessions', key: 'tokenHash' },
        clock.now(),
      ),
  };
}
export type StaffSessions = ReturnType<typeof createStaffSessions>;

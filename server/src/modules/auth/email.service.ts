import type { Language, User } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import type { Db } from '../../core/database/tables';
import type { Codes } from './code.service';
import type { Mails } from './mail.util';
import type { Notices } from './notice.service';
import {
  findUserByEmail,
  lockOwnUser,
  patchUser,
  toUser,
} from './user.repository';

interface Needs {
  codes: Codes;
  notices: Notices;
  mails: Mails;
}

/** Changes the address by which an account signs in, and tells the old one. */
export function createEmailChange({ codes, notices, mails }: Needs) {
  async function save(trx: Db, userId: string, email: string) {
    const row = await lockOwnUser(trx, userId);
    if (row.email !== email) {
      if (await findUserByEmail(trx, email)) {
        throw new RefusalError('emailTaken');
      }
      await patchUser(trx, userId, { email });
      await notices.queue(trx, userId, mails.emailChanged(row.email, email));
    }
    return toUser({ ...row, email });
  }

  return {
    /** Answers alike for every address, so only its reader learns whether it has an account. */
    sendCode: (email: string, source: string, language?: Language) =>
      codes.send({ scope: 'newEmail', email, source, language }),

    change: async (user: User, email: string, code: string, source: string) =>
      user.email === email
        ? user
        : codes.redeem({ scope: 'newEmail', email, code, source }, trx =>
            save(trx, user.id, email),
          ),

    /** For staff, who have checked the rider by other means. */
    set: save,
  };
}
export type EmailChange = ReturnType<typeof createEmailChange>;

import {
  profile,
  type User,
  type ZoneOffsets,
  type updateMe,
} from '@railticket/contract';
import { localDate } from '@railticket/rules';
import type * as z from 'zod';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/tables';
import { invalidFields, invalidShape } from '../../core/http/failure';
import { rememberAsDeleted } from '../auth/session.repository';
import {
  deleteUser,
  lockOwnUser,
  saveUser,
  toUser,
} from '../auth/user.repository';
import { eraseFromDesk } from '../desk/audit/erase.service';
import {
  assertBirthDateFree,
  assertDeletable,
  eraseFromOrders,
  removeCardsOf,
} from '../order/account-steps.service';

type Patch = z.output<typeof updateMe.body>;

function patchProfile(user: User, fields: Partial<Patch>, today: string) {
  const { data, error } = profile.safeParse({
    nameKanji: user.nameKanji ?? '',
    nameKana: user.nameKana ?? '',
    birthDate: user.birthDate ?? '',
    ...fields,
  });
  if (error) {
    throw invalidShape(error);
  }
  if (fields.birthDate && fields.birthDate > today) {
    throw invalidFields([{ path: 'birthDate', message: 'dateInvalid' }]);
  }
  return data;
}

export function createAccountService(
  { db, clock }: Context,
  zone: ZoneOffsets,
) {
  /** One transaction under the user's row lock, so a refusal undoes every step. */
  const change = (id: string, work: (trx: Db, user: User) => Promise<User>) =>
    db
      .transaction()
      .execute(async trx => work(trx, toUser(await lockOwnUser(trx, id))));

  return {
    update: (id: string, { autoShowPass, ...fields }: Patch) =>
      change(id, async (trx, user) => {
        const today = localDate(clock.now(), zone);
        const touchesProfile = Object.keys(fields).length > 0;
        const patched = {
          ...user,
          ...(touchesProfile && patchProfile(user, fields, today)),
          autoShowPass: autoShowPass ?? user.autoShowPass,
        };
        if (user.birthDate && patched.birthDate !== user.birthDate) {
          await assertBirthDateFree(trx, id, today);
        }
        await saveUser(trx, patched);
        return patched;
      }),

    delete: (id: string) =>
      change(id, async (trx, user) => {
        const now = clock.now();
        await assertDeletable(trx, id, { now, today: localDate(now, zone) });
        await eraseFromOrders(trx, id);
        await eraseFromDesk(trx, id);
        await removeCardsOf(trx, id, now);
        await rememberAsDeleted(trx, id);
        // Its phones, links, stations and unsent notices go with the row.
        await deleteUser(trx, id);
        return user;
      }),
  };
}

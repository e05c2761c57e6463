import { profile, type User, type updateMe } from '@railticket/contract';
import type * as z from 'zod';
import type { Db } from '../../core/database/tables';
import { invalidFields, invalidShape } from '../../core/http/failure';
import { rememberAsDeleted } from './session.repository';
import { deleteUser, lockOwnUser, saveUser, toUser } from './user.repository';

/** Runs in the change's transaction, under the user's row lock; a refusal undoes it. */
type AccountHook = (trx: Db, userId: string) => Promise<unknown>;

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

export function createAccountService(db: Db, today: () => string) {
  const birthDateHooks: AccountHook[] = [];
  const deleteHooks: AccountHook[] = [];

  const change = (id: string, work: (trx: Db, user: User) => Promise<User>) =>
    db
      .transaction()
      .execute(async trx => work(trx, toUser(await lockOwnUser(trx, id))));

  async function runHooks(hooks: AccountHook[], trx: Db, userId: string) {
    for (const hook of hooks) {
      await hook(trx, userId);
    }
  }

  return {
    onBirthDateChange(hook: AccountHook) {
      birthDateHooks.push(hook);
    },
    onDelete(hook: AccountHook) {
      deleteHooks.push(hook);
    },

    update: (id: string, { autoShowPass, ...fields }: Patch) =>
      change(id, async (trx, user) => {
        const touchesProfile = Object.keys(fields).length > 0;
        const patched = {
          ...user,
          ...(touchesProfile && patchProfile(user, fields, today())),
          autoShowPass: autoShowPass ?? user.autoShowPass,
        };
        if (user.birthDate && patched.birthDate !== user.birthDate) {
          await runHooks(birthDateHooks, trx, id);
        }
        await saveUser(trx, patched);
        return patched;
      }),

    delete: (id: string) =>
      change(id, async (trx, user) => {
        await runHooks(deleteHooks, trx, id);
        await rememberAsDeleted(trx, id);
        await deleteUser(trx, id);
        return user;
      }),
  };
}
export type AccountService = ReturnType<typeof createAccountService>;

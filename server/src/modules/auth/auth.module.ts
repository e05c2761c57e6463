import type { Named } from '@railticket/contract';
import type { Context } from '../../core/context';
import { createAccountService } from './account.service';
import { mountAuthRoutes } from './auth.routes';
import { createCodeDelivery } from './code-delivery.service';
import type { Sessions } from './session.service';
import { createSignIn } from './sign-in.service';
import { findUser, lockUser } from './user.repository';

interface Needs {
  sessions: Sessions;
  /** Signs the mails. */
  railway: Named;
  today(): string;
  dayOf?(time: number): string;
}

export async function createAuthModule(
  context: Context,
  { sessions, railway, today }: Needs,
) {
  const deliver = await createCodeDelivery(context, railway);
  const signIn = createSignIn(context, sessions, deliver);
  const accounts = createAccountService(context.db, today);
  mountAuthRoutes(context.mount, { signIn, sessions, accounts });
  context.dueWork.register('forget sign-in codes', signIn.forgetExpired);
  context.dueWork.register('forget sessions', sessions.forgetExpired);

  return {
    find: findUser,
    /** Holds off deletion and profile changes. Lock several users by ascending id. */
    lock: lockUser,
    onCodeSent: signIn.onCodeSent,
    onDelete: accounts.onDelete,
    onBirthDateChange: accounts.onBirthDateChange,
  };
}
export type Accounts = Awaited<ReturnType<typeof createAuthModule>>;

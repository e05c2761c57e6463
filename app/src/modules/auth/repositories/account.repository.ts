import {
  deleteMe,
  getMe,
  requestCode,
  signOut,
  updateMe,
  verifyCode,
  type Language,
  type Profile,
} from '@railticket/contract';
import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../../../config/query-client';
import { hasCode } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import { endSession, startSession } from '../../../core/session.service';
import { userConfirmed } from '../../../core/session.slice';
import { dispatch } from '../../../core/store-access.service';
import { wait } from '../../../core/wait.util';

const SIGN_OUT_PATIENCE_MS = 3000;

export const mailCode = (email: string, language: Language) =>
  send(requestCode, { body: { email, language } });

export async function signIn(email: string, code: string) {
  const { token, user } = await send(verifyCode, { body: { email, code } });
  await startSession(token, user);
}

export const accountQuery = queryOptions({
  queryKey: ['account'],
  async queryFn({ signal }) {
    const user = await send(getMe);
    // A read that a change has overtaken would bring the old values back.
    if (!signal.aborted) {
      dispatch(userConfirmed(user));
    }
    return user;
  },
});

export async function changeAccount(
  changes: Partial<Profile & { autoShowPass: boolean }>,
) {
  const user = await send(updateMe, { body: changes });
  await queryClient.cancelQueries({ queryKey: accountQuery.queryKey });
  dispatch(userConfirmed(user));
}

/** Clears the device even when the server cannot be told. */
export async function leaveAccount() {
  await Promise.race([
    send(signOut).catch(() => {}),
    wait(SIGN_OUT_PATIENCE_MS),
  ]);
  await endSession();
}

/**
 * For a session that has just been seen to work. If the server no longer knows
 * it, the account went with an earlier try whose reply was lost.
 */
export async function deleteAccount() {
  await send(deleteMe).catch(error => {
    if (!hasCode(error, 'unauthenticated')) {
      throw error;
    }
  });
  await endSession();
}

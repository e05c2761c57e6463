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

export async function loadAccount() {
  const user = await send(getMe);
  dispatch(userConfirmed(user));
  return user;
}

export async function changeAccount(
  changes: Partial<Profile & { autoShowPass: boolean }>,
) {
  dispatch(userConfirmed(await send(updateMe, { body: changes })));
}

/** Clears the device even when the server cannot be told. */
export async function leaveAccount() {
  await Promise.race([
    send(signOut).catch(() => {}),
    wait(SIGN_OUT_PATIENCE_MS),
  ]);
  await endSession();
}

export async function deleteAccount() {
  await send(deleteMe);
  await endSession();
}

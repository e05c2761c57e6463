import {
  requestCode,
  signOut,
  verifyCode,
  type Language,
} from '@railticket/contract';
import { send } from '../../../core/api.service';
import { askServer } from '../../../core/connectivity.service';
import {
  endSession,
  sessionToken,
  startSession,
} from '../../../core/session.service';
import { saveStore } from '../../../core/store-access.service';
import { thisDevice } from '../services/device.service';
import type { AwaitedCode } from '../store/sign-in.slice';

export async function mailSignInCode(email: string, language: Language) {
  const deviceId = (await thisDevice()).id;
  await send(requestCode, { body: { email, language, deviceId } });
}

export async function signIn({ email, attemptId }: AwaitedCode, code: string) {
  const body = { email, code, attemptId, device: await thisDevice() };
  const { token, user, phone } = await send(verifyCode, { body });
  await startSession(token, user, phone);
}

/**
 * The server takes a sign-out to mean that this phone holds no ticket, so the disk is cleared
 * first. If it is never told, it keeps counting the phone as signed in, which is the safe side.
 */
export async function leaveAccount() {
  const token = await sessionToken();
  await endSession();
  await saveStore();
  askServer({
    method: signOut.method,
    url: signOut.path,
    headers: { Authorization: `Bearer ${token}` },
  }).catch(() => {});
}

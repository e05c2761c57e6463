import {
  changeEmail,
  deleteMe,
  getMe,
  introduceDevice,
  requestEmailChange,
  updateMe,
  type Language,
  type Profile,
  type User,
} from '@railticket/contract';
import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../../../config/query-client';
import { hasCode } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import { sessionRefused } from '../../../core/session.service';
import {
  autoShowSent,
  phoneConfirmed,
  userConfirmed,
} from '../../../core/session.slice';
import { dispatch } from '../../../core/store-access.service';
import { thisDevice } from '../services/device.service';
import type { AwaitedCode } from '../store/sign-in.slice';
import { authKeys } from './auth-keys.constant';

/** A session from the first release named no device. A failure is mended by the next read. */
const introduceThisDevice = () =>
  thisDevice()
    .then(body => send(introduceDevice, { body }))
    .catch(() => {});

export const accountQuery = queryOptions({
  queryKey: authKeys.account,
  async queryFn({ signal }) {
    const { phone, ...user } = await send(getMe);
    // A read that a change has overtaken would bring the old values back.
    if (!signal.aborted) {
      dispatch(phoneConfirmed(phone));
      dispatch(userConfirmed(user));
    }
    if (!phone.introduced) {
      await introduceThisDevice();
    }
    return user;
  },
});

export const dropAccountReads = () =>
  queryClient.cancelQueries({ queryKey: authKeys.account });

/** Reads the account and this phone's standing again. Never fails. */
export const refreshAccount = () =>
  queryClient.prefetchQuery({ ...accountQuery, staleTime: 0 });

async function keepUser(user: User) {
  const wasReading = queryClient.isFetching({ queryKey: authKeys.account }) > 0;
  await dropAccountReads();
  dispatch(userConfirmed(user));
  // The dropped read may have carried news of the phone.
  if (wasReading) {
    refreshAccount();
  }
}

/** Give only what the rider changed, so that a change made on another phone stays. */
export const changeProfile = async (changes: Partial<Profile>) =>
  keepUser(await send(updateMe, { body: changes }));

export async function sendAutoShow(autoShowPass: boolean) {
  await keepUser(await send(updateMe, { body: { autoShowPass } }));
  dispatch(autoShowSent(autoShowPass));
}

export const mailEmailCode = (email: string, language: Language) =>
  send(requestEmailChange, { body: { email, language } });

export const confirmEmail = async ({ email }: AwaitedCode, code: string) =>
  keepUser(await send(changeEmail, { body: { email, code } }));

/** After a lost reply, the server's next refusal of the token says that the account is gone. */
export async function deleteAccount() {
  try {
    await send(deleteMe);
  } catch (error) {
    const answer = hasCode(error, 'timeout', 'unreachable')
      ? await send(getMe).catch((refusal: unknown) => refusal)
      : error;
    if (
      !hasCode(answer, 'unauthenticated') ||
      answer.details?.reason !== 'deleted'
    ) {
      throw error;
    }
  }
  sessionRefused('deleted');
}

import type { User } from '@railticket/contract';
import { queryClient } from '../config/query-client';
import { readSecret, removeSecret, writeSecret } from './keychain.service';
import { accountCleared, selectUser, userConfirmed } from './session.slice';
import { StorageError, dispatch, select } from './store-access.service';
import { retry } from './wait.util';

const TOKEN = 'session';
const KEYCHAIN_TRIES = 4;

let knownToken: string | null = null;

export async function sessionToken() {
  knownToken ??= await retry(() => readSecret(TOKEN), KEYCHAIN_TRIES);
  return knownToken;
}

function clearAccount() {
  dispatch(accountCleared());
  queryClient.clear();
}

export async function startSession(token: string, user: User) {
  try {
    await writeSecret(TOKEN, token);
  } catch (cause) {
    throw new StorageError('The keychain could not store the session', {
      cause,
    });
  }
  knownToken = token;
  if (select(selectUser)?.id !== user.id) {
    clearAccount();
  }
  dispatch(userConfirmed(user));
  queryClient.invalidateQueries();
}

/** Removes the account, with its tickets, from this device. */
export async function endSession() {
  await retry(() => removeSecret(TOKEN), KEYCHAIN_TRIES);
  knownToken = null;
  clearAccount();
}

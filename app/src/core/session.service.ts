import type { Phone, User } from '@railticket/contract';
import { queryClient } from '../config/query-client';
import { readSecret, removeSecret, writeSecret } from './keychain.service';
import {
  accountCleared,
  phoneConfirmed,
  selectUser,
  sessionExpired,
  sessionRevoked,
  userConfirmed,
} from './session.slice';
import { StorageError } from './storage-error.util';
import { dispatch, select } from './store-access.service';
import { retry } from './wait.util';

const TOKEN = 'session';
const KEYCHAIN_TRIES = 4;

/** Undefined until the keychain has given one; null once the rider has signed out. */
let knownToken: string | null | undefined;

/** An entry that cannot be read counts as absent, which leads to signing in again. */
export const readSecretOrNull = (name: string) =>
  retry(() => readSecret(name), KEYCHAIN_TRIES).catch(() => null);

/** Removes the entry first, since a damaged one may refuse to be overwritten. */
export async function replaceSecret(name: string, value: string) {
  await removeSecret(name).catch(() => {});
  try {
    await writeSecret(name, value);
  } catch (cause) {
    throw new StorageError('The keychain could not store an entry', { cause });
  }
}

export async function sessionToken() {
  if (knownToken === undefined) {
    const read = await readSecretOrNull(TOKEN);
    // A sign-in or sign-out during the read has the last word.
    if (knownToken === undefined && read) {
      knownToken = read;
    }
  }
  return knownToken ?? null;
}

function clearAccount() {
  dispatch(accountCleared());
  queryClient.clear();
}

export async function startSession(token: string, user: User, phone?: Phone) {
  await replaceSecret(TOKEN, token);
  knownToken = token;
  if (select(selectUser)?.id !== user.id) {
    clearAccount();
  }
  dispatch(phoneConfirmed(phone ?? null));
  dispatch(userConfirmed(user));
  queryClient.invalidateQueries();
}

/** Removes the account, with its tickets, from this device. */
export async function endSession() {
  knownToken = null;
  clearAccount();
  await retry(() => removeSecret(TOKEN), KEYCHAIN_TRIES).then(
    () => {
      knownToken ??= undefined;
    },
    // The entry stays unread, and the next sign-in replaces it.
    () => {},
  );
}

/**
 * The server has refused the token. A session that merely expired keeps its tickets. A revoked
 * one loses them, and keeps its token only to hand in its last stamps.
 */
export function sessionRefused(reason: string | undefined) {
  const userId = select(selectUser)?.id;
  if (reason !== 'signedOut' && reason !== 'deleted') {
    dispatch(sessionExpired());
  } else if (userId) {
    clearAccount();
    dispatch(sessionRevoked({ reason, userId }));
  }
}

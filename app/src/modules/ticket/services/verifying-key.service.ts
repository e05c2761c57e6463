import { listKeys, type Ticket } from '@railticket/contract';
import { send } from '../../../core/api.service';
import { readSecret, removeSecret } from '../../../core/keychain.service';
import { readSecretOrNull, replaceSecret } from '../../../core/session.service';
import { retry } from '../../../core/wait.util';

const KEYCHAIN_TRIES = 4;

const entryName = (keyId: string) => `ticket-key.${keyId}`;

export const keyIdsOf = (tickets: Ticket[]) => [
  ...new Set(tickets.flatMap(ticket => ticket.signed?.keyId ?? [])),
];

/** The public key in hex, or null where the keychain has none of this id. */
export const readKey = (keyId: string) =>
  retry(() => readSecret(entryName(keyId)), KEYCHAIN_TRIES);

const listedKey = async (keyId: string) =>
  (await send(listKeys)).keys.find(({ id }) => id === keyId)?.publicKey;

/** An entry that keeps throwing counts as missing, so that it is fetched again. */
const soundKey = (keyId: string) => readSecretOrNull(entryName(keyId));

const writeKey = (keyId: string, publicKey: string) =>
  retry(() => replaceSecret(entryName(keyId), publicKey), KEYCHAIN_TRIES);

/** Never rewrites a sound key: iOS deletes before it adds, and a crash between the two would lose it. */
export async function storeKeysOf(tickets: Ticket[]) {
  for (const keyId of keyIdsOf(tickets)) {
    if ((await soundKey(keyId)) === null) {
      const publicKey = await listedKey(keyId);
      if (!publicKey) {
        throw new Error('The server signed a ticket with an unlisted key');
      }
      await writeKey(keyId, publicKey);
    }
  }
}

/** Replaces a stored key that is not the server's, and says whether it did. */
export async function mendKey(keyId: string) {
  const publicKey = await listedKey(keyId);
  if (!publicKey || publicKey === (await soundKey(keyId))) {
    return false;
  }
  await writeKey(keyId, publicKey);
  return true;
}

export const removeKey = (keyId: string) => removeSecret(entryName(keyId));

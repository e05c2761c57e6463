import { listKeys, type Ticket } from '@railticket/contract';
import { send } from '../../../core/api.service';
import {
  readSecret,
  removeSecret,
  writeSecret,
} from '../../../core/keychain.service';
import { retry } from '../../../core/wait.util';

const KEYCHAIN_TRIES = 4;

const entryName = (keyId: string) => `ticket-key.${keyId}`;

export const keyIdsOf = (tickets: Ticket[]) => [
  ...new Set(tickets.flatMap(ticket => ticket.signed?.keyId ?? [])),
];

/** The public key in hex, or null where the keychain has none of this id. */
export const readKey = (keyId: string) =>
  retry(() => readSecret(entryName(keyId)), KEYCHAIN_TRIES);

/** Never rewrites a key: iOS deletes before it adds, and a crash between the two would lose it. */
export async function storeKeysOf(tickets: Ticket[]) {
  for (const keyId of keyIdsOf(tickets)) {
    if ((await readKey(keyId)) === null) {
      const key = (await send(listKeys)).keys.find(({ id }) => id === keyId);
      if (!key) {
        throw new Error('The server signed a ticket with an unlisted key');
      }
      await retry(
        () => writeSecret(entryName(keyId), key.publicKey),
        KEYCHAIN_TRIES,
      );
    }
  }
}

export const removeKey = (keyId: string) => removeSecret(entryName(keyId));

import {
  createHash,
  createPrivateKey,
  generateKeyPairSync,
  type KeyObject,
} from 'node:crypto';
import type { Db } from '../database/tables';
import type { KeyRow } from '../database/tables/money.tables';

type Purpose = KeyRow['purpose'];

const ED25519_KEY_BYTES = 32;

const seal = (key: KeyObject, secret: string | undefined) =>
  key.export({
    type: 'pkcs8',
    format: 'pem',
    ...(secret && { cipher: 'aes-256-cbc', passphrase: secret }),
  }) as string;

function unseal(pem: string, secret: string | undefined) {
  try {
    return createPrivateKey({ key: pem, passphrase: secret ?? '' });
  } catch {
    throw new Error(
      'The keys in this database are encrypted, and RAILTICKET_KEY_SECRET is not the secret that opens them.',
    );
  }
}

/** The signing keys and the colour key. `secret` encrypts them at rest. */
export function createKeyRepository(db: Db, secret: string | undefined) {
  const privateKeys = (handle: Db) =>
    handle
      .selectFrom('keys')
      .select(['purpose', 'generation', 'id', 'privateKey'])
      .where('privateKey', 'is not', null)
      .$narrowType<{ privateKey: string }>()
      .orderBy('generation', 'desc');

  const newest = (purpose: Purpose) =>
    privateKeys(db).where('purpose', '=', purpose).executeTakeFirst();

  /** Of nodes that add the same generation at once, one wins. */
  function add(handle: Db, purpose: Purpose, generation: number, now: number) {
    const pair = generateKeyPairSync('ed25519');
    const publicKey = pair.publicKey
      .export({ type: 'spki', format: 'der' })
      .subarray(-ED25519_KEY_BYTES);
    return handle
      .insertInto('keys')
      .values({
        purpose,
        generation,
        // Derived from the key, so that no phone ever sees one id with two keys.
        id: createHash('sha256').update(publicKey).digest('hex').slice(0, 16),
        publicKey: publicKey.toString('hex'),
        privateKey: seal(pair.privateKey, secret),
        createdAt: now,
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  async function current(purpose: Purpose) {
    const row = await newest(purpose);
    if (!row) {
      throw new Error(
        'This database has no keys yet: `railticket serve` makes them at its first start.',
      );
    }
    return { ...row, privateKey: unseal(row.privateKey, secret) };
  }

  return {
    current,
    currentId: async (purpose: Purpose) => (await newest(purpose))?.id,

    async ensure(purpose: Purpose, now: number) {
      if (!(await newest(purpose))) {
        await add(db, purpose, 1, now);
      }
      return current(purpose);
    },

    verifying: () =>
      db
        .selectFrom('keys')
        .select(['id', 'publicKey', 'createdAt'])
        .where('purpose', '=', 'ticket')
        .orderBy('generation', 'desc')
        .execute(),

    /** Opens the old key first, so that a wrong secret cannot seal the new one. */
    async rotate(now: number) {
      const { generation } = await current('ticket');
      await db.transaction().execute(async trx => {
        await add(trx, 'ticket', generation + 1, now);
        await trx
          .updateTable('keys')
          .set({ privateKey: null })
          .where('purpose', '=', 'ticket')
          .where('generation', '<=', generation)
          .execute();
      });
    },

    /** False for the key that signs, and for an unknown id. */
    async withdraw(id: string) {
      const { numDeletedRows } = await db
        .deleteFrom('keys')
        .where('id', '=', id)
        .where('privateKey', 'is', null)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    reseal: (newSecret: string) =>
      db.transaction().execute(async trx => {
        for (const row of await privateKeys(trx).forUpdate().execute()) {
          await trx
            .updateTable('keys')
            .set({
              privateKey: seal(unseal(row.privateKey, secret), newSecret),
            })
            .where('id', '=', row.id)
            .execute();
        }
      }),
  };
}

export type KeyRepository = ReturnType<typeof createKeyRepository>;

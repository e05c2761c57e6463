import { spokenKey, writtenKey } from '@railticket/rules/network';
import type { Db } from '../../../core/database/tables';

const BATCH = 200;
/** PostgreSQL refuses an index entry of more than 2,704 bytes. */
const MAX_KEY_LENGTH = 700;

export const WORD_BREAK = /[\s,、・=]+/;

/** The ways to write a word that count as the same: as written, and as said. */
export function keysOf(word: string) {
  const written = writtenKey(word);
  return [...new Set([written, spokenKey(written)])].filter(Boolean);
}

/** The keys of each word and of the whole, with a space on both sides of each. */
export function nameKeyOf(name: string | null, reading: string | null) {
  const keys = [name ?? '', reading ?? '']
    .flatMap(text => [text, ...text.split(WORD_BREAK)])
    .flatMap(keysOf);
  return ` ${[...new Set(keys)].join(' ').slice(0, MAX_KEY_LENGTH)} `;
}

/** Keys a batch of new and renamed riders. True when more may be left. */
export async function keyNewNames(db: Db) {
  const unkeyed = (handle: Db) =>
    handle
      .selectFrom('users')
      .select(['id', 'nameKanji', 'nameKana'])
      .where('nameKey', 'is', null)
      .orderBy('id');
  if (!(await unkeyed(db).limit(1).executeTakeFirst())) {
    return false;
  }
  return db.transaction().execute(async trx => {
    const users = await unkeyed(trx).limit(BATCH).forUpdate().execute();
    for (const { id, nameKanji, nameKana } of users) {
      await trx
        .updateTable('users')
        .set({ nameKey: nameKeyOf(nameKanji, nameKana) })
        .where('id', '=', id)
        .execute();
    }
    return users.length === BATCH;
  });
}

import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../../core/database/tables';
import { keyNewNames } from './name-key.service';
import type { SearchTerms } from './search-terms.util';

export const MAX_FOUND = 50;

const contains = (column: 'email' | 'nameKey', text: string) =>
  sql<SqlBool>`${sql.ref(column)} like ${`%${text.replace(/[%_!]/g, '!$&')}%`} escape '!'`;

const inEmail = (typed: string) =>
  /^[!-~]+$/.test(typed) ? [contains('email', typed)] : [];

/** More than `MAX_FOUND` where some are left out. Whole words come first, so 林 is ahead of 小林. */
export async function findRiders(
  db: Db,
  terms: Exclude<SearchTerms, { ticketNumber: string }>,
) {
  // Reads the search index alone, and in its order, so that the scan stops at a full page.
  const riders = db
    .selectFrom('users')
    .select('email')
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(MAX_FOUND + 1));
  const read = (emails: typeof riders) =>
    db
      .selectFrom('users')
      .select(['id', 'email', 'nameKanji', 'nameKana', 'nameKey', 'birthDate'])
      .where('email', 'in', emails)
      .orderBy('createdAt', 'desc')
      .execute();
  if ('email' in terms) {
    const exact = await read(riders.where('email', '=', terms.email));
    return exact.length > 0
      ? exact
      : read(riders.where(contains('email', terms.email)));
  }

  const { words, birthDate } = terms;
  const born = birthDate ? riders.where('birthDate', '=', birthDate) : riders;
  if (words.length === 0) {
    return birthDate ? read(born) : [];
  }
  await keyNewNames(db);
  const withEvery = (choices: ReturnType<typeof contains>[][]) =>
    read(born.where(({ and, or }) => and(choices.map(any => or(any)))));
  const inName = (keys: string[]) => keys.map(key => contains('nameKey', key));

  const found = await withEvery(
    words.map(({ typed, keys }) => [...inName(keys), ...inEmail(typed)]),
  );
  const wholeWords = words.map(({ keys }) => keys.map(key => ` ${key} `));
  const best =
    found.length > MAX_FOUND
      ? await withEvery(wholeWords.map(inName))
      : found.filter(({ nameKey }) =>
          wholeWords.every(keys => keys.some(key => nameKey?.includes(key))),
        );
  return [...new Map([...best, ...found].map(one => [one.id, one])).values()];
}
export type FoundRider = Awaited<ReturnType<typeof findRiders>>[number];

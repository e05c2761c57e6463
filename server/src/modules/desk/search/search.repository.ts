import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../../core/database/tables';
import { keyNewNames } from './name-key.service';
import type { SearchTerms } from './search-terms.util';

export const MAX_FOUND = 50;

const contains = (column: 'email' | 'nameKey', text: string) =>
  sql<SqlBool>`${sql.ref(column)} like ${`%${text.replace(/[%_!]/g, '!$&')}%`} escape '!'`;

/** One more than `MAX_FOUND` at most. Whole words come first, so 林 is ahead of 小林. */
export async function findRiders(
  db: Db,
  terms: Exclude<SearchTerms, { ticketNumber: string }>,
) {
  const riders = db
    .selectFrom('users')
    .select(['id', 'email', 'nameKanji', 'nameKana', 'birthDate'])
    .limit(MAX_FOUND + 1);
  if ('email' in terms) {
    const exact = await riders.where('email', '=', terms.email).execute();
    return exact.length > 0
      ? exact
      : riders.where(contains('email', terms.email)).orderBy('email').execute();
  }

  const { words, birthDate } = terms;
  if (words.length === 0 && !birthDate) {
    return [];
  }
  await keyNewNames(db);
  const inEmail = (typed: string) =>
    /^[!-~]+$/.test(typed) ? [contains('email', typed)] : [];
  return riders
    .where(({ and, or }) =>
      and(
        words.map(({ typed, keys }) =>
          or([...keys.map(key => contains('nameKey', key)), ...inEmail(typed)]),
        ),
      ),
    )
    .$if(!!birthDate, query => query.where('birthDate', '=', birthDate!))
    .$if(words.length > 0, query =>
      query.orderBy(eb =>
        eb
          .case()
          .when(
            eb.and(
              words.map(({ keys }) =>
                eb.or(keys.map(key => contains('nameKey', ` ${key} `))),
              ),
            ),
          )
          .then(sql.lit(0))
          .else(sql.lit(1))
          .end(),
      ),
    )
    .orderBy('createdAt', 'desc')
    .execute();
}
export type FoundRider = Awaited<ReturnType<typeof findRiders>>[number];

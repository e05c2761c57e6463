import type { Compilable } from 'kysely';
import { prepared } from './prepared';
import type { Db } from './tables';

/** `prepared` for a query whose arguments are a list: one statement for each length. */
export function preparedForList<Row>(
  build: (db: Db, values: string[]) => Compilable<Row>,
) {
  const byLength: ((db: Db, values: string[]) => Promise<Row[]>)[] = [];
  return (db: Db, values: string[]) =>
    (byLength[values.length] ??= prepared((on: Db, placeholders: string[]) =>
      build(on, Object.values(placeholders)),
    ))(db, values);
}

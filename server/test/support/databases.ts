import { describe } from 'vitest';
import type { DatabaseKind } from './database';

/** Skips where there is no PostgreSQL; the global set-up says so, and fails under CI. */
export const describeOnPostgres = describe.skipIf(
  !process.env.TEST_POSTGRES_URL,
);

export function describeOnDatabases(
  name: string,
  suite: (kind: DatabaseKind) => void,
) {
  describe(`${name} on SQLite`, () => suite('sqlite'));
  describeOnPostgres(`${name} on PostgreSQL`, () => suite('postgres'));
}

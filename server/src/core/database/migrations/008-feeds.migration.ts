import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('timetableFeeds')
    .addColumn('digest', 'text', column => column.primaryKey())
    .addColumn('edition', 'integer', column => column.notNull())
    .addColumn('tables', 'text', column => column.notNull())
    .execute();
}

import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('timetableFeeds')
    .addColumn('firstDate', 'text', column => column.primaryKey())
    .addColumn('digest', 'text', column => column.notNull())
    .addColumn('tables', 'text', column => column.notNull())
    .execute();
}

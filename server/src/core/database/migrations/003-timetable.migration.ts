import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('myStations')
    .addColumn('userId', 'text', column =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('stationId', 'text', column => column.notNull())
    .addColumn('position', 'integer', column => column.notNull())
    .addPrimaryKeyConstraint('myStations_key', ['userId', 'position'])
    .execute();
}

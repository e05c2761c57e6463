import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('nodes')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('host', 'text', column => column.notNull())
    .addColumn('pack', 'text', column => column.notNull())
    .addColumn('expiresAt', 'bigint', column => column.notNull())
    .execute();
}

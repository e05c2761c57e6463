import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const key = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
const required = (column: ColumnDefinitionBuilder) => column.notNull();
const ofUser = (column: ColumnDefinitionBuilder) =>
  column.references('users.id').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>) {
  const index = (table: string, ...columns: string[]) =>
    schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);

  const steps = [
    schema
      .createTable('serviceFacts')
      .addColumn('name', 'text', key)
      .addColumn('value', 'text', required),

    schema
      .createTable('caps')
      .addColumn('key', 'text', key)
      .addColumn('hits', 'text', required)
      .addColumn('expiresAt', 'bigint', required),
    index('caps', 'expiresAt'),

    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', column => column.notNull().unique())
      .addColumn('nameKanji', 'text')
      .addColumn('nameKana', 'text')
      .addColumn('birthDate', 'text')
      .addColumn('autoShowPass', 'integer', required)
      .addColumn('createdAt', 'bigint', required),

    schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('userId', 'text', column => ofUser(column).notNull())
      .addColumn('expiresAt', 'bigint', required),
    index('sessions', 'userId'),
    index('sessions', 'expiresAt'),

    schema
      .createTable('signInCodes')
      .addColumn('id', 'text', key)
      .addColumn('emailHash', 'text', required)
      .addColumn('codeHash', 'text', required)
      .addColumn('serial', 'integer', required)
      .addColumn('askedBy', 'text', required)
      .addColumn('wrongTries', 'text', required)
      .addColumn('expiresAt', 'bigint', required),
    index('signInCodes', 'emailHash'),
    index('signInCodes', 'expiresAt'),

    schema
      .createTable('links')
      .addColumn('id', 'text', key)
      .addColumn('userA', 'text', column => ofUser(column).notNull())
      .addColumn('userB', 'text', ofUser)
      .addColumn('code', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('expiresAt', 'bigint', required),
    index('links', 'userA'),
    index('links', 'userB'),
    index('links', 'code').unique().where(sql.ref('state'), '=', 'invited'),
    index('links', 'expiresAt').where(sql.ref('state'), '<>', 'active'),
  ];
  for (const step of steps) {
    await step.execute();
  }
}

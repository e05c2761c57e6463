import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const key = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
const required = (column: ColumnDefinitionBuilder) => column.notNull();

export async function up({ schema }: Kysely<unknown>) {
  const index = (table: string, ...columns: string[]) =>
    schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);

  const steps = [
    schema
      .createTable('disruptions')
      .addColumn('id', 'text', key)
      .addColumn('lines', 'text', required)
      .addColumn('firstDate', 'text', required)
      .addColumn('lastDate', 'text', required)
      .addColumn('notice', 'text', required)
      .addColumn('noticeEn', 'text', required)
      .addColumn('refundUntil', 'text', required)
      .addColumn('postedAt', 'bigint', required)
      .addColumn('postedBy', 'text', required)
      .addColumn('withdrawnAt', 'bigint'),
    index('disruptions', 'refundUntil'),

    schema
      .createTable('staff')
      .addColumn('email', 'text', key)
      .addColumn('addedAt', 'bigint', required),

    schema
      .createTable('staffSessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('email', 'text', required)
      .addColumn('expiresAt', 'bigint', required),

    schema
      .createTable('auditTrail')
      .addColumn('id', 'text', key)
      .addColumn('at', 'bigint', required)
      .addColumn('clerk', 'text', required)
      .addColumn('action', 'text', required)
      .addColumn('userId', 'text')
      .addColumn('payerUserId', 'text')
      .addColumn('subject', 'text')
      .addColumn('yen', 'integer')
      .addColumn('reason', 'text')
      .addColumn('detail', 'text'),
    index('auditTrail', 'at', 'id'),
    index('auditTrail', 'clerk', 'at'),
    index('auditTrail', 'userId', 'at'),
    index('auditTrail', 'payerUserId'),

    schema.alterTable('users').addColumn('nameKey', 'text'),
    index('users', 'id').where(sql.ref('nameKey'), 'is', null),
    index('users', 'createdAt', 'nameKey', 'email', 'birthDate'),
  ];
  for (const step of steps) {
    await step.execute();
  }
}

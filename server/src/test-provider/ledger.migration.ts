import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('providerCharges')
    .addColumn('key', 'text', c => c.primaryKey())
    .addColumn('ticketId', 'text', c => c.notNull())
    .addColumn('amountYen', 'integer', c => c.notNull())
    .addColumn('refundedYen', 'integer', c => c.notNull())
    .addColumn('state', 'text', c => c.notNull())
    .addColumn('cardToken', 'text')
    .addColumn('returnUrl', 'text')
    .addColumn('createdAt', 'bigint', c => c.notNull())
    .execute();
  await schema
    .createTable('providerRefunds')
    .addColumn('chargeKey', 'text', c => c.notNull())
    .addColumn('key', 'text', c => c.notNull())
    .addPrimaryKeyConstraint('providerRefundsKey', ['chargeKey', 'key'])
    .execute();
}

import { sql, type Kysely } from 'kysely';

async function createTickets({ schema }: Kysely<unknown>) {
  await schema
    .createTable('tickets')
    .addColumn('id', 'text', c => c.primaryKey())
    .addColumn('version', 'integer', c => c.notNull())
    .addColumn('number', 'text', c => c.notNull().unique())
    .addColumn('ownerUserId', 'text', c => c.notNull())
    .addColumn('payerUserId', 'text', c => c.notNull())
    .addColumn('kind', 'text', c => c.notNull())
    .addColumn('productId', 'text', c => c.notNull())
    .addColumn('validFrom', 'text', c => c.notNull())
    .addColumn('validTo', 'text', c => c.notNull())
    .addColumn('priceYen', 'integer', c => c.notNull())
    .addColumn('oneMonthYen', 'integer', c => c.notNull())
    .addColumn('pricedByAge', 'integer', c => c.notNull())
    .addColumn('status', 'text', c => c.notNull())
    .addColumn('createdAt', 'bigint', c => c.notNull())
    .addColumn('usedAt', 'bigint')
    .addColumn('usedAfterRefundAt', 'bigint')
    .addColumn('dueAt', 'bigint')
    .addColumn('paymentId', 'text')
    .addColumn('paymentMethod', 'text')
    .addColumn('paymentState', 'text')
    .addColumn('paymentOrder', 'text')
    .addColumn('providerRef', 'text')
    .addColumn('approvalUrl', 'text')
    .addColumn('paymentUpdatedAt', 'bigint')
    .addColumn('paidAt', 'bigint')
    .addColumn('refundId', 'text')
    .addColumn('refundUsedMonths', 'integer')
    .addColumn('refundFeeYen', 'integer')
    .addColumn('refundReturnedYen', 'integer')
    .addColumn('refundedAt', 'bigint')
    .addColumn('holderNameKanji', 'text')
    .addColumn('holderNameKana', 'text')
    .addColumn('holderBirthDate', 'text')
    .addColumn('selection', 'text', c => c.notNull())
    .addColumn('item', 'text', c => c.notNull())
    .addCheckConstraint(
      'statusFitsPayment',
      sql`case "status"
        when 'pendingPayment' then coalesce("paymentState", 'pending') = 'pending'
        when 'active' then coalesce("paymentState", '') = 'succeeded'
        when 'refunded' then coalesce("paymentState", '') in ('succeeded', 'refunded')
        else "status" = 'cancelled' end`,
    )
    .addCheckConstraint(
      'refundFitsTicket',
      sql`("status" = 'refunded') = ("refundId" is not null)
        and ("refundId" is null or ("usedAt" is null and "refundReturnedYen" between 0 and "priceYen"))`,
    )
    .execute();

  const index = (name: string, columns: string[]) =>
    schema.createIndex(name).on('tickets').columns(columns);
  const boughtForAnother = sql<boolean>`"payerUserId" <> "ownerUserId"`;
  const isSet = (column: string) =>
    sql<boolean>`${sql.ref(column)} is not null`;
  for (const statement of [
    index('ticketsByOwner', ['ownerUserId', 'createdAt', 'id']),
    index('ticketsByOwnerEnd', ['ownerUserId', 'validTo']),
    index('ticketsByPayer', ['payerUserId', 'createdAt', 'id']).where(
      boughtForAnother,
    ),
    index('ticketsByPayerEnd', ['payerUserId', 'validTo']).where(
      boughtForAnother,
    ),
    index('ticketsNaming', ['ownerUserId']).where(isSet('holderNameKanji')),
    index('ticketsDue', ['dueAt']).where(isSet('dueAt')),
  ]) {
    await statement.execute();
  }
}

export async function up(db: Kysely<unknown>) {
  await createTickets(db);
  await db.schema
    .createTable('cards')
    .addColumn('id', 'text', c => c.primaryKey())
    .addColumn('userId', 'text', c =>
      c.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('token', 'text', c => c.notNull())
    .addColumn('brand', 'text', c => c.notNull())
    .addColumn('last4', 'text', c => c.notNull())
    .addColumn('lastUsedAt', 'bigint', c => c.notNull())
    .addUniqueConstraint('cardsOfUser', ['userId', 'brand', 'last4'])
    .execute();
  await db.schema
    .createTable('keys')
    .addColumn('purpose', 'text', c => c.notNull())
    .addColumn('generation', 'integer', c => c.notNull())
    .addColumn('id', 'text', c => c.notNull())
    .addColumn('publicKey', 'text', c => c.notNull())
    .addColumn('privateKey', 'text')
    .addColumn('createdAt', 'bigint', c => c.notNull())
    .addPrimaryKeyConstraint('keysKey', ['purpose', 'generation'])
    .execute();
}

import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const ofOrder = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('orders.id');

const orders = ({ schema }: Kysely<unknown>) =>
  schema
    .createTable('orders')
    .addColumn('id', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('payerUserId', 'text', required)
    .addColumn('ownerUserId', 'text', required)
    .addColumn('ticketIds', 'text', required)
    .addColumn('totalYen', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('dueAt', 'bigint')
    .addColumn('givenUpAt', 'bigint')
    .addColumn('notedAt', 'bigint')
    .addColumn('chargeKey', 'text')
    .addColumn('method', 'text')
    .addColumn('chargeState', 'text')
    .addColumn('chargeRequest', 'text')
    .addColumn('savesCard', 'integer', required)
    .addColumn('providerRef', 'text')
    .addColumn('approvalUrl', 'text')
    .addColumn('chargedYen', 'integer')
    .addColumn('paidAt', 'bigint')
    .addPrimaryKeyConstraint('ordersKey', ['id'])
    .addCheckConstraint(
      'statusFitsCharge',
      sql`case "status"
        when 'pendingPayment' then coalesce("chargeState", 'pending') = 'pending'
        when 'paid' then coalesce("chargeState", '') = 'succeeded'
          and coalesce("chargedYen", -1) = "totalYen"
        else "status" = 'cancelled' end`,
    );

const tickets = ({ schema }: Kysely<unknown>) =>
  schema
    .createTable('tickets')
    .addColumn('id', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('orderId', 'text', ofOrder)
    .addColumn('number', 'text', required)
    .addColumn('ownerUserId', 'text', required)
    .addColumn('payerUserId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('productId', 'text', required)
    .addColumn('validFrom', 'text', required)
    .addColumn('validTo', 'text', required)
    .addColumn('priceYen', 'integer', required)
    .addColumn('oneMonthYen', 'integer', required)
    .addColumn('refundFeeYen', 'integer', required)
    .addColumn('taxPercent', 'integer', required)
    .addColumn('passChangeRefund', 'text', required)
    .addColumn('pricedByAge', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('paidAt', 'bigint')
    .addColumn('usedAt', 'bigint')
    .addColumn('usedAfterRefundAt', 'bigint')
    .addColumn('stampUndoneAt', 'bigint')
    .addColumn('continuesTicketId', 'text')
    .addColumn('replacesTicketId', 'text')
    .addColumn('holderNameKanji', 'text')
    .addColumn('holderNameKana', 'text')
    .addColumn('holderBirthDate', 'text')
    .addColumn('issuer', 'text', required)
    .addColumn('selection', 'text', required)
    .addColumn('item', 'text', required)
    .addPrimaryKeyConstraint('ticketsKey', ['id'])
    .addUniqueConstraint('ticketsNumber', ['number'])
    .addCheckConstraint(
      'statusFitsPayment',
      sql`"status" in ('pendingPayment', 'cancelled')
        or ("status" in ('active', 'refunded') and "paidAt" is not null)`,
    );

const shares = ({ schema }: Kysely<unknown>) =>
  schema
    .createTable('shares')
    .addColumn('ticketId', 'text', c => c.notNull().references('tickets.id'))
    .addColumn('company', 'text', required)
    .addColumn('yen', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('sharesKey', ['createdAt', 'ticketId', 'company']);

const refunds = ({ schema }: Kysely<unknown>) =>
  schema
    .createTable('refunds')
    .addColumn('id', 'text', required)
    .addColumn('orderId', 'text', ofOrder)
    .addColumn('position', 'integer', required)
    .addColumn('ticketId', 'text', c => c.references('tickets.id'))
    .addColumn('reason', 'text', required)
    .addColumn('staffId', 'text')
    .addColumn('note', 'text')
    .addColumn('yen', 'integer', required)
    .addColumn('feeYen', 'integer', required)
    .addColumn('sum', 'text')
    .addColumn('providerKey', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('returnedAt', 'bigint')
    .addPrimaryKeyConstraint('refundsKey', ['id'])
    .addUniqueConstraint('refundsOfOrder', ['orderId', 'position'])
    .addCheckConstraint(
      'refundIsWhole',
      sql`"yen" >= 0 and ("state" in ('returned', 'settledByStaff')) = ("returnedAt" is not null)`,
    );

const cases = ({ schema }: Kysely<unknown>) =>
  schema
    .createTable('cases')
    .addColumn('id', 'text', c => c.notNull().primaryKey())
    .addColumn('key', 'text', c => c.notNull().unique())
    .addColumn('kind', 'text', required)
    .addColumn('orderId', 'text')
    .addColumn('ticketId', 'text')
    .addColumn('refundId', 'text')
    .addColumn('facts', 'text', required)
    .addColumn('openedAt', 'bigint', required)
    .addColumn('closedAt', 'bigint')
    .addColumn('closedBy', 'text')
    .addColumn('note', 'text');

const cards = ({ schema }: Kysely<unknown>) =>
  schema
    .createTable('cards')
    .addColumn('id', 'text', required)
    .addColumn('userId', 'text', c =>
      c.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('token', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('brand', 'text', required)
    .addColumn('last4', 'text', required)
    .addColumn('lastUsedAt', 'bigint', required)
    .addPrimaryKeyConstraint('cardsKey', ['id']);

const cardRemovals = ({ schema }: Kysely<unknown>) =>
  schema
    .createTable('cardRemovals')
    .addColumn('token', 'text', c => c.notNull().primaryKey())
    .addColumn('dueAt', 'bigint', required);

export async function createTables(db: Kysely<unknown>) {
  const tables = [orders, tickets, shares, refunds, cases, cards, cardRemovals];
  for (const table of tables) {
    await table(db).execute();
  }
}

export async function createIndexes({ schema }: Kysely<unknown>) {
  const index = (table: string, name: string, ...columns: string[]) =>
    schema
      .createIndex(table + name)
      .on(table)
      .columns(columns);
  const isSet = (column: string) =>
    sql<boolean>`${sql.ref(column)} is not null`;
  const isGift = sql<boolean>`"payerUserId" <> "ownerUserId"`;

  for (const statement of [
    index('orders', 'Due', 'dueAt', 'id').where(isSet('dueAt')),
    index('orders', 'Paid', 'paidAt').where(isSet('paidAt')),
    index('orders', 'Open', 'payerUserId').where(
      sql<boolean>`"status" = 'pendingPayment'`,
    ),
    index('orders', 'NotedByOwner', 'ownerUserId').where(isSet('notedAt')),
    index('orders', 'NotedByPayer', 'payerUserId').where(isSet('notedAt')),
    index('tickets', 'BySale', 'createdAt', 'orderId'),
    index('tickets', 'ByOwner', 'ownerUserId', 'createdAt', 'id'),
    index('tickets', 'ByOwnerEnd', 'ownerUserId', 'validTo'),
    index('tickets', 'ByPayer', 'payerUserId', 'createdAt', 'id').where(isGift),
    index('tickets', 'ByPayerEnd', 'payerUserId', 'validTo').where(isGift),
    index('tickets', 'Naming', 'ownerUserId').where(isSet('holderNameKanji')),
    index('refunds', 'Returned', 'returnedAt').where(isSet('returnedAt')),
    index('cases', 'ByOrder', 'orderId'),
    index('cases', 'Open', 'openedAt').where(sql<boolean>`"closedAt" is null`),
    index('cards', 'ByUser', 'userId'),
    index('cards', 'ByToken', 'token'),
    index('cardRemovals', 'Due', 'dueAt'),
  ]) {
    await statement.execute();
  }
}

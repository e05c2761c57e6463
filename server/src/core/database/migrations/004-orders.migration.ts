import { sql, type Kysely } from 'kysely';
import { createIndexes, createTables } from './004-orders.tables';

/** Columns that a ticket takes along unchanged. */
const KEPT = [
  ...['id', 'version', 'number', 'ownerUserId', 'payerUserId', 'kind'],
  ...['productId', 'selection', 'item', 'validFrom', 'validTo', 'priceYen'],
  ...['oneMonthYen', 'pricedByAge', 'holderNameKanji', 'holderNameKana'],
  ...['holderBirthDate', 'status', 'createdAt', 'paidAt', 'usedAt'],
  'usedAfterRefundAt',
];
const kept = sql.join(KEPT.map(column => sql.ref(column)));

/** Each old row becomes an order of one. Its charge and refund keys stay exactly as they were. */
const COPIES = [
  sql`insert into orders (
      id, version, "payerUserId", "ownerUserId", "ticketIds", "totalYen", status,
      "createdAt", "updatedAt", "dueAt", "chargeKey", method, "chargeState",
      "chargeRequest", "savesCard", "providerRef", "approvalUrl", "chargedYen", "paidAt")
    select
      id, version, "payerUserId", "ownerUserId", '["' || id || '"]', "priceYen",
      case when status in ('active', 'refunded') then 'paid' else status end,
      "createdAt", coalesce("paymentUpdatedAt", "createdAt"), "dueAt", "paymentId", "paymentMethod",
      case when "paymentState" = 'refunded' then 'succeeded' else "paymentState" end,
      "paymentOrder", case when "paymentOrder" like '%"saveCard":true%' then 1 else 0 end,
      "providerRef", "approvalUrl", case when "paidAt" is not null then "priceYen" end, "paidAt"
    from "oldTickets"`,

  // The terms and shares come from the pack, which the order module reads when it starts.
  sql`insert into tickets (${kept}, "orderId", "refundFeeYen", "taxPercent", issuer, "passChangeRefund")
    select ${kept}, id, 0, 10, '', 'months' from "oldTickets"`,
  sql`insert into "serviceFacts" (name, value)
    select 'oldSalesCompletedTo', '' where exists (select 1 from "oldTickets")`,

  sql`insert into refunds (
      id, "orderId", position, "ticketId", reason, yen, "feeYen", sum,
      "providerKey", state, "createdAt", "returnedAt")
    select
      coalesce("refundId", "paymentId"), id, 0,
      case when status = 'refunded' then id end,
      case when status = 'refunded' then 'rider' else 'lateCharge' end,
      coalesce("refundReturnedYen", "priceYen"),
      case
        when status = 'cancelled' or "priceYen" <= "refundUsedMonths" * "oneMonthYen" then 0
        else "priceYen" - "refundUsedMonths" * "oneMonthYen" - "refundReturnedYen"
      end,
      '{"formula":"months","priceYen":' || "priceYen" || ',"usedMonths":' || "refundUsedMonths"
        || ',"oneMonthYen":' || "oneMonthYen" || ',"feeYen":' || "refundFeeYen"
        || ',"returnedYen":' || "refundReturnedYen" || '}',
      'return-' || "paymentId",
      case when "paymentState" = 'refunded' then 'returned' else 'owed' end,
      coalesce("refundedAt", "paidAt"),
      case when "paymentState" = 'refunded' then "paymentUpdatedAt" end
    from "oldTickets" where "paidAt" is not null and status <> 'active'`,

  sql`insert into cases (id, key, kind, "orderId", "ticketId", facts, "openedAt")
    select "refundId", 'lateStamp:' || id, 'lateStamp', id, id,
      '{"usedAt":' || "usedAfterRefundAt" || '}', "refundedAt"
    from "oldTickets" where "usedAfterRefundAt" is not null`,

  sql`insert into cards (id, "userId", token, fingerprint, brand, last4, "lastUsedAt")
    select id, "userId", token, token, brand, last4, "lastUsedAt" from "oldCards"`,
];

export async function up(db: Kysely<unknown>) {
  // SQLite cannot drop a constraint, so both tables are built anew.
  await db.schema.alterTable('tickets').renameTo('oldTickets').execute();
  await db.schema.alterTable('cards').renameTo('oldCards').execute();
  await createTables(db);
  for (const copy of COPIES) {
    await copy.execute(db);
  }
  await db.schema.dropTable('oldTickets').execute();
  await db.schema.dropTable('oldCards').execute();
  await createIndexes(db);
}

import type { Kysely } from 'kysely';
import { hasTable } from '../core/database/database';
import { applyMigrations } from '../core/database/migrate';
import { prepared } from '../core/database/prepared';
import type { Db } from '../core/database/tables';
import type { Charge, ChargeOrder } from '../core/provider/provider.schema';
import * as cardPage from './card-page.migration';
import * as ledger from './ledger.migration';

export interface ChargeRow {
  key: string;
  ticketId: string;
  amountYen: number;
  refundedYen: number;
  state: Charge['state'] | 'cancelled';
  method: ChargeOrder['method'] | null;
  /** A test card's own token. Null for the wallet, and until a card is entered. */
  cardToken: string | null;
  /** The payer for whom this charge's card is kept. */
  savedFor: string | null;
  returnUrl: string | null;
  createdAt: number;
}

interface LedgerTables {
  providerCharges: ChargeRow;
  providerRefunds: { chargeKey: string; key: string };
}

/** The provider's own tables, which may sit in the server's database or in one of their own. */
export type LedgerDb = Kysely<LedgerTables>;

export const ledgerTablesOf = (db: Db) => db as unknown as LedgerDb;

export const hasLedger = (db: Db) => hasTable(db, 'providerCharges');

export const migrateLedger = (db: LedgerDb) =>
  applyMigrations(
    db,
    { '001-ledger': ledger, '002-card-page': cardPage },
    'provider',
  );

export const insertCharge = prepared((db: LedgerDb, charge: ChargeRow) =>
  db
    .insertInto('providerCharges')
    .values(charge)
    .onConflict(conflict => conflict.doNothing())
    .returning('key'),
);

export const selectCharge = prepared((db: LedgerDb, { key }: { key: string }) =>
  db.selectFrom('providerCharges').selectAll().where('key', '=', key),
);

export const changePendingCharge = (
  db: LedgerDb,
  key: string,
  changes: Partial<ChargeRow>,
) =>
  db
    .updateTable('providerCharges')
    .set(changes)
    .where('key', '=', key)
    .where('state', '=', 'pending')
    .execute();

export const forgetCard = (db: LedgerDb, key: string) =>
  db
    .updateTable('providerCharges')
    .set({ savedFor: null })
    .where('key', '=', key)
    .execute();

/** False where the charge has not succeeded, or has less than `amountYen` left. */
export const refundOnce = (
  db: LedgerDb,
  chargeKey: string,
  key: string,
  amountYen: number,
) =>
  db.transaction().execute(async trx => {
    const charge = await trx
      .selectFrom('providerCharges')
      .select(['amountYen', 'refundedYen'])
      .where('key', '=', chargeKey)
      .where('state', '=', 'succeeded')
      .forUpdate()
      .executeTakeFirst();
    const repeat = await trx
      .selectFrom('providerRefunds')
      .select('key')
      .where('chargeKey', '=', chargeKey)
      .where('key', '=', key)
      .executeTakeFirst();
    if (
      repeat ||
      !charge ||
      charge.refundedYen + amountYen > charge.amountYen
    ) {
      return repeat !== undefined;
    }
    await trx
      .insertInto('providerRefunds')
      .values({ chargeKey, key })
      .execute();
    await trx
      .updateTable('providerCharges')
      .set({ refundedYen: charge.refundedYen + amountYen })
      .where('key', '=', chargeKey)
      .execute();
    return true;
  });

export const selectSucceeded = (db: LedgerDb, after = '', limit?: number) =>
  db
    .selectFrom('providerCharges')
    .select(['key', 'ticketId', 'amountYen', 'refundedYen'])
    .where('state', '=', 'succeeded')
    .where('key', '>', after)
    .orderBy('key')
    .$if(limit !== undefined, query => query.limit(limit!))
    .execute();

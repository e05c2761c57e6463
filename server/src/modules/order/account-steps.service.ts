import { RefusalError, addDays } from '@railticket/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../core/database/tables';
import { deleteCards } from './card.repository';
import { cancelUnpaid, readOrder } from './order.repository';
import { NEXT_VERSION } from './order.statements';
import { selectPaidPasses } from './pass.repository';

// What an account's orders forbid, and what its deletion does to them. Each step runs
// in the transaction that holds the account.

interface Moment {
  now: number;
  today: string;
}

/** Two index scans and a union, because one `or` would read the whole table. */
const ownedOrBought = <Row>(
  tickets: SelectQueryBuilder<Tables, 'tickets', Row>,
  userId: string,
) =>
  tickets
    .where('ownerUserId', '=', userId)
    .union(
      tickets
        .where('payerUserId', '=', userId)
        .whereRef('payerUserId', '<>', 'ownerUserId'),
    );

/** Cancels the unpaid orders, and refuses while a payment is under way or a pass is held. */
export async function assertDeletable(
  trx: Db,
  userId: string,
  { now, today }: Moment,
) {
  // An order of older tickets can only end cancelled, and its charge is returned without the account.
  const unpaid = trx
    .selectFrom('tickets')
    .select('orderId as id')
    .where('validTo', '>=', addDays(today, -1))
    .where('status', '=', 'pendingPayment');
  const open = await ownedOrBought(unpaid, userId).orderBy('id').execute();
  // Payments before passes: a pass that is paid meanwhile then shows in one of the two.
  for (const { id } of open) {
    const order = await cancelUnpaid(trx, (await readOrder(trx, id))!, now);
    if (order.status === 'pendingPayment') {
      throw new RefusalError('paymentInProgress');
    }
  }
  if ((await selectPaidPasses(trx, userId, today)).length > 0) {
    throw new RefusalError('activePassExists');
  }
}

/** Erases the holder's name and what staff wrote, and keeps the money records. */
export async function eraseFromOrders(trx: Db, userId: string) {
  await trx
    .updateTable('tickets')
    .set({
      holderNameKanji: null,
      holderNameKana: null,
      holderBirthDate: null,
      ...NEXT_VERSION,
    })
    .where('ownerUserId', '=', userId)
    .where('holderNameKanji', 'is not', null)
    .execute();
  const noted = trx
    .selectFrom('orders')
    .select('id')
    .where('notedAt', 'is not', null);
  const theirs = noted
    .where('ownerUserId', '=', userId)
    .union(noted.where('payerUserId', '=', userId));
  for (const table of ['refunds', 'cases'] as const) {
    await trx
      .updateTable(table)
      .set({ note: null })
      .where('orderId', 'in', theirs)
      .where('note', 'is not', null)
      .execute();
  }
}

/** The sweep then removes them at the provider. */
export const removeCardsOf = (trx: Db, userId: string, now: number) =>
  deleteCards(trx, { userId }, now);

/** Unpaid tickets count too: their price already rests on the date of birth. */
export async function assertBirthDateFree(
  trx: Db,
  userId: string,
  today: string,
) {
  const pricedByAge = await trx
    .selectFrom('tickets')
    .select('id')
    .where('ownerUserId', '=', userId)
    .where('validTo', '>=', today)
    .where('status', 'in', ['pendingPayment', 'active'])
    .where('pricedByAge', '=', 1)
    .limit(1)
    .executeTakeFirst();
  if (pricedByAge) {
    throw new RefusalError('birthDateLocked');
  }
}

import { isPass, isRefusal, localDate } from '@railticket/rules';
import {
  quoteSelection,
  sharesOf,
  termsOfSale,
} from '@railticket/rules/network';
import type { Db } from '../../core/database/tables';
import {
  UNKNOWN_COMPANY,
  type TicketRow,
} from '../../core/database/tables/order.tables';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { selectionOf } from './order.type';
import { linkPasses } from './pass.repository';
import { termColumns } from './placing.service';

/** The id of the last ticket done. The migration to orders sets it, and the last page removes it. */
const PROGRESS = 'oldSalesCompletedTo';
const PAGE_SIZE = 1000;

async function completePage(
  trx: Db,
  network: LoadedNetwork,
  rows: TicketRow[],
) {
  const dayOf = (row: TicketRow) => localDate(row.createdAt, network.zone);
  const shares = rows.flatMap(row => {
    const today = dayOf(row);
    const [tariff, selection] = [network.on(today), selectionOf(row)];
    const quote = quoteSelection(tariff, selection, { today });
    const parts =
      !isRefusal(quote) && quote.priceYen === row.priceYen
        ? sharesOf(tariff, selection, row.priceYen)
        : [{ company: UNKNOWN_COMPANY, yen: row.priceYen }];
    const { id: ticketId, createdAt } = row;
    return parts.map(part => ({ ticketId, ...part, createdAt }));
  });
  await trx.insertInto('shares').values(shares).execute();

  const tariffs = rows.map(row => network.on(dayOf(row)));
  for (const tariff of new Set(tariffs)) {
    const ids = rows
      .filter((_, at) => tariffs[at] === tariff)
      .map(row => row.id);
    await trx
      .updateTable('tickets')
      .set(termColumns(termsOfSale(tariff)))
      .where('id', 'in', ids)
      .execute();
  }
  for (const pass of rows.filter(
    row => isPass(row) && row.status === 'active',
  )) {
    await linkPasses(trx, pass.ownerUserId, pass.validFrom);
  }
}

/**
 * Gives the first release's tickets what only the pack can say: their shares and terms, and
 * which pass continues which. It goes on where it was stopped, and nodes take turns at it.
 */
export async function completeOldSales(db: Db, network: LoadedNetwork) {
  const nextPage = async (trx: Db) => {
    const progress = await trx
      .selectFrom('serviceFacts')
      .select('value')
      .where('name', '=', PROGRESS)
      .forUpdate()
      .executeTakeFirst();
    if (!progress) {
      return false;
    }
    const rows = await trx
      .selectFrom('tickets')
      .selectAll()
      .where('id', '>', progress.value)
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute();
    if (rows.length === 0) {
      await trx
        .deleteFrom('serviceFacts')
        .where('name', '=', PROGRESS)
        .execute();
      return false;
    }
    await completePage(trx, network, rows);
    await trx
      .updateTable('serviceFacts')
      .set({ value: rows.at(-1)!.id })
      .where('name', '=', PROGRESS)
      .execute();
    return true;
  };
  for (let more = true; more;) {
    more = await db.transaction().execute(nextPage);
  }
}

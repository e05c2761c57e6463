import { pipeline } from 'node:stream/promises';
import type { Settings } from '../core/settings';
import { booksCsv } from '../modules/books/books-csv.util';
import { readBooks, type Days } from '../modules/books/books.service';
import { bookDays } from '../modules/books/days.schema';
import { loadNetwork } from '../modules/network/pack/load-network.service';
import { withServerDatabase } from './database.util';

export async function reportSales(
  options: Days & Pick<Settings, 'database' | 'network'>,
) {
  const { data: days } = bookDays.safeParse(options);
  if (!days) {
    throw new Error(
      'Give --from and --to as days like 2027-04-01, with --from no later than --to.',
    );
  }
  const network = loadNetwork(options.network);
  await withServerDatabase(options.database, db =>
    pipeline(
      booksCsv(readBooks(db, network.zone, days), network),
      process.stdout,
      { end: false },
    ),
  );
}

import { pipeline } from 'node:stream/promises';
import { booksCsv } from '../modules/books/books-csv.util';
import { readBooks, type Days } from '../modules/books/books.service';
import { bookDays } from '../modules/books/days.schema';
import { readRailway } from '../modules/books/railway.repository';
import { withServerDatabase } from './database.util';

export async function reportSales(options: Days & { database: string }) {
  const { data: days } = bookDays.safeParse(options);
  if (!days) {
    throw new Error(
      'Give --from and --to as days like 2027-04-01, with --from no later than --to.',
    );
  }
  await withServerDatabase(options.database, async db => {
    const railway = await readRailway(db);
    if (!railway) {
      throw new Error(
        "This database has no books yet. Start this release's server on it once.",
      );
    }
    const csv = booksCsv(readBooks(db, railway.zone, days), railway);
    await pipeline(csv, process.stdout, { end: false });
  });
}

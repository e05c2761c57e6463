import type { Db } from '../../core/database/tables';
import { selectOwnedPasses } from './ticket-list.repository';
import { itemOf } from './ticket-view.util';

/** What a quote needs to warn of a pass that the holder already has. */
export async function activePassesOf(db: Db, userId: string, today: string) {
  const rows = await selectOwnedPasses(db, { userId, from: today });
  return rows.map(row => ({
    item: itemOf(row),
    validFrom: row.validFrom,
    validTo: row.validTo,
  }));
}

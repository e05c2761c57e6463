import type { Selection, SoldItem, ZoneOffsets } from '@railticket/contract';
import { localDate } from '@railticket/rules';
import type { HeldTicket } from '@railticket/rules/network';
import type { Db } from '../../core/database/tables';

interface Wanted {
  ownerUserId: string;
  /** For a linked rider, only what the payer bought counts. */
  payerUserId?: string;
  firstDay: string;
  lastDay: string;
}

/** The owner's active tickets that are valid on some day of a trip. */
export async function heldTickets(
  db: Db,
  { ownerUserId, payerUserId, firstDay, lastDay }: Wanted,
  zone: ZoneOffsets,
): Promise<HeldTicket[]> {
  const rows = await db
    .selectFrom('tickets')
    .select(['id', 'selection', 'item', 'validFrom', 'validTo', 'usedAt'])
    .where('ownerUserId', '=', ownerUserId)
    .where('status', '=', 'active')
    .where('validTo', '>=', firstDay)
    .where('validFrom', '<=', lastDay)
    .$if(payerUserId !== undefined, query =>
      query.where('payerUserId', '=', payerUserId!),
    )
    .orderBy('createdAt')
    .execute();
  return rows.map(({ selection, item, usedAt, ...row }) => ({
    ...row,
    selection: JSON.parse(selection) as Selection,
    item: JSON.parse(item) as SoldItem,
    stampedOn: usedAt === null ? null : localDate(usedAt, zone),
  }));
}

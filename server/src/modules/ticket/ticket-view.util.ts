import type {
  Selection,
  SoldItem,
  Ticket,
  ZoneOffsets,
} from '@railticket/contract';
import {
  addDays,
  localDate,
  startOfLocalDay,
  statusOn,
  zoneDuring,
} from '@railticket/rules';
import { toInstant } from '../../core/clock';
import type { TicketRow } from '../../core/database/tables/money.tables';
import type { DayColours } from '../../core/signing/day-colour.service';
import type { Signer } from '../../core/signing/signer.service';

export const itemOf = (row: TicketRow) => JSON.parse(row.item) as SoldItem;
export const selectionOf = (row: TicketRow) =>
  JSON.parse(row.selection) as Selection;

interface Needs {
  zone: ZoneOffsets;
  demo: boolean;
  signer: Signer;
  colours: DayColours;
}

export function createTicketView({ zone, demo, signer, colours }: Needs) {
  /** Without `viewerId`, or for anyone but the owner, the ticket is not signed. */
  return (row: TicketRow, now: number, viewerId?: string): Ticket => {
    const selection = selectionOf(row);
    const facts = {
      id: row.id,
      number: row.number,
      ownerUserId: row.ownerUserId,
      selection,
      item: itemOf(row),
      validFrom: row.validFrom,
      validTo: row.validTo,
      priceYen: row.priceYen,
      usedAt: row.usedAt === null ? null : toInstant(row.usedAt),
      demo,
      createdAt: toInstant(row.createdAt),
    };
    const holder =
      row.holderNameKanji === null
        ? null
        : {
            nameKanji: row.holderNameKanji,
            nameKana: row.holderNameKana ?? '',
          };
    const status = statusOn(row, localDate(now, zone));
    const mayShow =
      holder && status === 'active' && viewerId === row.ownerUserId;
    return {
      ...facts,
      payerUserId: row.payerUserId,
      kind: row.kind,
      productId: row.productId,
      routeId: 'routeId' in selection ? selection.routeId : null,
      travellers: selection.travellers,
      childCount: selection.childCount,
      status,
      holder,
      signed: mayShow
        ? signer.sign({
            ...facts,
            holder: { ...holder, birthDate: row.holderBirthDate },
            confirmedAt: toInstant(now),
            zone: zoneDuring(
              zone,
              now,
              startOfLocalDay(addDays(row.validTo, 1), zone),
            ),
            colours: colours(row.validFrom, row.validTo),
          })
        : undefined,
    };
  };
}

export type TicketView = ReturnType<typeof createTicketView>;

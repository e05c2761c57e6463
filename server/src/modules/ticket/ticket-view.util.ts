import type { Ticket, User, ZoneOffsets } from '@railticket/contract';
import {
  addDays,
  localDate,
  startOfLocalDay,
  statusOn,
  zoneDuring,
} from '@railticket/rules';
import { toInstant } from '../../core/clock';
import type { TicketRow } from '../../core/database/tables/order.tables';
import type { DayColours } from '../../core/signing/day-colour.service';
import type { Signer } from '../../core/signing/signer.service';
import type { Disruptions } from '../disruption/disruption.module';
import { itemOf, selectionOf, type Order } from '../order/order.type';
import { ticketRefundOf } from '../order/refund-sum.util';

/** What a ticket shows of its order. */
export type OrderMoney = Pick<Order, 'ticketIds' | 'totalYen' | 'refunds'>;

/** A row that keeps no name is seen by its owner alone, or has outlived their account. */
function holderOf(row: TicketRow, owner: User | undefined) {
  const nameKanji = row.holderNameKanji ?? owner?.nameKanji;
  const nameKana = row.holderNameKana ?? owner?.nameKana ?? '';
  return nameKanji ? { nameKanji, nameKana } : null;
}

interface Needs {
  zone: ZoneOffsets;
  demo: boolean;
  signer: Signer;
  colours: DayColours;
  disruptions: Disruptions;
}

export function createTicketView({
  zone,
  demo,
  signer,
  colours,
  disruptions,
}: Needs) {
  /** Without `viewer`, or for anyone but the owner, the ticket is not signed. */
  return (
    row: TicketRow,
    order: OrderMoney,
    now: number,
    viewer?: User,
  ): Ticket => {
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
    const owner = viewer?.id === row.ownerUserId ? viewer : undefined;
    const holder = holderOf(row, owner);
    const status = statusOn(row, localDate(now, zone));
    const mayShow = owner && holder && status === 'active';
    return {
      ...facts,
      version: row.version,
      order: {
        ticketIds: JSON.parse(order.ticketIds),
        totalYen: order.totalYen,
      },
      continuesTicketId: row.continuesTicketId,
      replacesTicketId: row.replacesTicketId,
      refund: ticketRefundOf(row, order.refunds, order.totalYen),
      fullRefundUntil: disruptions.coverOf(row),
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

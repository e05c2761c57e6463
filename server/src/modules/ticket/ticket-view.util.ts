import {
  named,
  type Ticket,
  type User,
  type ZoneOffsets,
} from '@railticket/contract';
import {
  addDays,
  colourDays,
  localDate,
  startOfLocalDay,
  statusOn,
  zoneDuring,
} from '@railticket/rules';
import type { FastifyRequest } from 'fastify';
import { toInstant } from '../../core/clock';
import type { TicketRow } from '../../core/database/tables/order.tables';
import { isFirstReleaseApp } from '../../core/http/app-version';
import type { CallerSession } from '../../core/http/mount';
import type { DayColours } from '../../core/signing/day-colour.service';
import type { Signer } from '../../core/signing/signer.service';
import type { Disruptions } from '../disruption/disruption.module';
import { itemOf, selectionOf, type Order } from '../order/order.type';
import { ticketRefundOf } from '../order/refund-sum.util';

/** What a ticket shows of its order. */
export type OrderMoney = Pick<Order, 'ticketIds' | 'totalYen' | 'refunds'>;

export interface Viewer {
  user: User;
  session: CallerSession;
  request: FastifyRequest;
}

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
  /** Added to every version, since a phone keeps the higher one, which a backup may never have seen. */
  restoredAt: number;
}

export function createTicketView({
  zone,
  demo,
  signer,
  colours,
  disruptions,
  restoredAt,
}: Needs) {
  /** The ticket is signed only for its owner, on their display phone. */
  return (
    row: TicketRow,
    order: OrderMoney,
    now: number,
    viewer?: Viewer,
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
    const owner = viewer?.user.id === row.ownerUserId ? viewer.user : undefined;
    const holder = holderOf(row, owner);
    const today = localDate(now, zone);
    const status = statusOn(row, today);
    const mayShow =
      owner && viewer?.session.displays && holder && status === 'active';
    const days = colourDays(row, today);
    if (viewer && isFirstReleaseApp(viewer.request)) {
      // It counts colours from the ticket's first day. Past ones give nothing away.
      days.first = row.validFrom;
    }
    return {
      ...facts,
      version: restoredAt + row.version,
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
            coloursFrom: days.first,
            colours: colours(days.first, days.last),
            issuer: named.parse(JSON.parse(row.issuer)),
          })
        : undefined,
    };
  };
}

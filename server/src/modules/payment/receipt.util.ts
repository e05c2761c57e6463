import type {
  Named,
  Receipt,
  SoldItem,
  ZoneOffsets,
} from '@railticket/contract';
import {
  RefusalError,
  includedTax,
  isPass,
  localDate,
} from '@railticket/rules';
import { toInstant } from '../../core/clock';
import { itemOf, selectionOf, ticketOf, type Order } from '../order/order.type';
import { endingOf, ticketRefundOf } from '../order/refund-sum.util';

const WORDING = {
  name: { comma: '・', via: (stations: string) => `（${stations}経由）` },
  nameEn: { comma: ', ', via: (stations: string) => ` (via ${stations})` },
};

export function sectionText({ section, areas }: SoldItem, field: keyof Named) {
  const { comma, via } = WORDING[field];
  const list = (names: Named[]) => names.map(each => each[field]).join(comma);
  if (!section) {
    return list(areas);
  }
  const ends = `${section.origin[field]} ${section.bothWays ? '⇔' : '→'} ${section.dest[field]}`;
  return section.via.length > 0 ? ends + via(list(section.via)) : ends;
}

interface Issuing {
  zone: ZoneOffsets;
  demo: boolean;
  now: number;
}

/** A late charge has a receipt too, which shows it returned in full. */
export function receiptOf(
  order: Order,
  ticketId: string,
  { zone, demo, now }: Issuing,
): Receipt {
  if (order.paidAt === null) {
    throw new RefusalError('notFound');
  }
  const row = ticketOf(order, ticketId);
  const item = itemOf(row);
  const refund = ticketRefundOf(row, order.refunds, order.totalYen);
  return {
    id: row.id === order.id ? order.chargeKey! : row.id,
    ticketId: row.id,
    issuedAt: toInstant(now),
    issueDate: localDate(now, zone),
    amountYen: row.priceYen,
    taxYen: includedTax(row.priceYen, row.taxPercent),
    taxPercent: row.taxPercent,
    method: order.method!,
    purchaseDate: localDate(order.paidAt, zone),
    ticketNumber: row.number,
    holderName: isPass(row) ? row.holderNameKanji : null,
    validFrom: row.validFrom,
    validTo: row.validTo,
    refunded: row.status !== 'active',
    returnedYen:
      refund?.state === 'withStaff' ? refund.returnedYen : refund?.yen,
    refund,
    refundSum: endingOf(row, order.refunds)?.sum,
    ticketName: item.name,
    ticketNameEn: item.nameEn,
    section: sectionText(item, 'name'),
    sectionEn: sectionText(item, 'nameEn'),
    travellers: selectionOf(row).travellers,
    issuer: JSON.parse(row.issuer),
    demo,
  };
}

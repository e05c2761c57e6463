import type { Named, Receipt, SoldItem } from '@railticket/contract';
import {
  RefusalError,
  TAX_PERCENT,
  includedTax,
  isPass,
  localDate,
} from '@railticket/rules';
import { toInstant } from '../../core/clock';
import type { TicketRow } from '../../core/database/tables/money.tables';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { itemOf, selectionOf } from '../ticket/ticket-view.util';
import { returnableYen } from './payment-view.util';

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
  network: LoadedNetwork;
  demo: boolean;
  now: number;
}

/** A late charge has a receipt too, which shows it returned in full. */
export function receiptOf(
  row: TicketRow,
  { network: { zone, settings }, demo, now }: Issuing,
): Receipt {
  if (row.paidAt === null) {
    throw new RefusalError('notFound');
  }
  const item = itemOf(row);
  const refunded = row.status !== 'active';
  return {
    id: row.paymentId!,
    ticketId: row.id,
    issuedAt: toInstant(now),
    issueDate: localDate(now, zone),
    amountYen: row.priceYen,
    taxYen: includedTax(row.priceYen),
    taxPercent: TAX_PERCENT,
    method: row.paymentMethod!,
    purchaseDate: localDate(row.paidAt, zone),
    ticketNumber: row.number,
    holderName: isPass(row) ? row.holderNameKanji : null,
    validFrom: row.validFrom,
    validTo: row.validTo,
    refunded,
    returnedYen: refunded ? returnableYen(row) : undefined,
    ticketName: item.name,
    ticketNameEn: item.nameEn,
    section: sectionText(item, 'name'),
    sectionEn: sectionText(item, 'nameEn'),
    travellers: selectionOf(row).travellers,
    issuer: {
      ...settings.operators.main,
      registrationNumber: settings.registrationNumber,
    },
    demo,
  };
}

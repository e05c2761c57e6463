import { localTime } from '@railticket/rules';
import { editionOn } from '@railticket/rules/network';
import Papa from 'papaparse';
import type { Booking, Books } from './books.service';
import type { Railway } from './railway.repository';
import { groupedNumber } from './ticket-number.util';

const COLUMNS = [
  'date',
  'time',
  'ticket_number',
  'event',
  'kind',
  'company',
  'yen',
  'tax_yen',
  'tax_percent',
  'method',
  'product',
  'company_name',
  'ticket_label',
  'order_id',
];

/** Without it, Japanese Excel reads the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** Japanese Excel takes the full-width signs for formulas too. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

export async function* booksCsv(books: Books, { zone, editions }: Railway) {
  const rowsOf = (booking: Booking) => {
    const time = localTime(booking.at, zone);
    const { operators } = editionOn(editions, booking.date).settings;
    // Excel shows a 12-digit number as 1.23457E+11, and this as it is.
    const label = groupedNumber(booking.number);
    return booking.parts.map(part => [
      booking.date,
      time,
      booking.number,
      part.event,
      booking.kind,
      part.company,
      part.yen,
      part.taxYen,
      booking.taxPercent,
      booking.method,
      booking.productId,
      operators[part.company]?.name,
      label,
      booking.orderId,
    ]);
  };

  yield BYTE_ORDER_MARK + COLUMNS.join(',') + NEWLINE;
  for await (const page of books) {
    const rows = page.flatMap(rowsOf);
    if (rows.length > 0) {
      yield (
        Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA }) +
        NEWLINE
      );
    }
  }
}

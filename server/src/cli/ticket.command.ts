import { typedCode, type ZoneOffsets } from '@railticket/contract';
import { localDate, localTime, statusOn } from '@railticket/rules';
import type { TicketRow } from '../core/database/tables/money.tables';
import type { Settings } from '../core/settings';
import { yenText } from '../core/yen.util';
import { loadNetwork } from '../modules/network/pack/load-network.service';
import { returnableYen } from '../modules/payment/payment-view.util';
import { sectionText } from '../modules/payment/receipt.util';
import { owesMoney } from '../modules/ticket/due-time.util';
import { itemOf } from '../modules/ticket/ticket-view.util';
import { findTicketByNumber } from '../modules/ticket/ticket.repository';
import { withServerDatabase } from './database.util';

function refundText(row: TicketRow) {
  if (row.paidAt === null || row.status === 'active') {
    return 'none';
  }
  const why =
    row.refundFeeYen === null
      ? 'the whole of a late charge'
      : `fee ${yenText(row.refundFeeYen)}, used months ${row.refundUsedMonths}`;
  const progress = owesMoney(row)
    ? 'owed, the provider has not confirmed it yet'
    : 'returned';
  return `${yenText(returnableYen(row))} ${progress} (${why})`;
}

function factsOf(row: TicketRow, zone: ZoneOffsets) {
  const at = (time: number | null) =>
    time === null ? null : `${localDate(time, zone)} ${localTime(time, zone)}`;
  const item = itemOf(row);
  return {
    Number: row.number,
    Id: row.id,
    Status: statusOn(row, localDate(Date.now(), zone)),
    Ticket: `${item.name} ${sectionText(item, 'name')}`,
    Valid: `${row.validFrom} to ${row.validTo}`,
    Price: yenText(row.priceYen),
    Ordered: at(row.createdAt),
    Payment: row.paymentId
      ? `${row.paymentState} (${row.paymentMethod})`
      : 'not started',
    'Paid at': at(row.paidAt),
    'Charge key': row.paymentId,
    'Provider ref': row.providerRef,
    'Used at': at(row.usedAt),
    Refund: refundText(row),
    'Refunded at': at(row.refundedAt),
    'Late use stamp': at(row.usedAfterRefundAt),
  };
}

export const ticketCommand = (
  words: string[],
  options: Pick<Settings, 'database' | 'network'>,
) =>
  withServerDatabase(options.database, async db => {
    // Riders read the number out in groups, and staff type it in either width.
    const number = typedCode.safeParse(words.join('')).data;
    const row = number && (await findTicketByNumber(db, number));
    if (!row) {
      throw new Error(`No ticket has the number ${words.join(' ')}.`);
    }
    const { zone } = loadNetwork(options.network);
    for (const [label, value] of Object.entries(factsOf(row, zone))) {
      if (value !== null) {
        process.stdout.write(`${label.padEnd(16)}${value}\n`);
      }
    }
  });

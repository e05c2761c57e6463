import { typedCode, type ZoneOffsets } from '@railticket/contract';
import { localDate, localTime, statusOn } from '@railticket/rules';
import type { RefundRow } from '../core/database/tables/order.tables';
import type { Settings } from '../core/settings';
import { yenText } from '../core/yen.util';
import { loadNetwork } from '../modules/network/pack/load-network.service';
import {
  findTicketByNumber,
  readOrder,
} from '../modules/order/order.repository';
import { itemOf, ticketOf, type Order } from '../modules/order/order.type';
import { paymentStateOf } from '../modules/payment/payment-view.util';
import { sectionText } from '../modules/payment/receipt.util';
import { withServerDatabase } from './database.util';

const PROGRESS: Record<RefundRow['state'], string> = {
  owed: 'owed, the provider has not confirmed it yet',
  returned: 'returned',
  needsStaff: 'not returned, see the open case',
  settledByStaff: 'returned by staff, not through the provider',
};

const WHY: Record<RefundRow['reason'], string> = {
  rider: 'asked by the rider',
  passChange: 'change of pass',
  disruption: 'disruption',
  staff: 'by staff',
  atProvider: 'by hand at the provider',
  lateCharge: 'the whole of a late charge',
  wrongAmount: 'the whole of a charge of the wrong amount',
};

const refundText = ({ yen, state, reason, feeYen }: RefundRow) =>
  `${yenText(yen)} ${PROGRESS[state]} (${WHY[reason]}, fee ${yenText(feeYen)})`;

function factsOf(order: Order, id: string, zone: ZoneOffsets) {
  const row = ticketOf(order, id);
  const refunds = order.refunds.filter(
    ({ ticketId }) => (ticketId ?? id) === id,
  );
  const others = order.tickets.filter(other => other !== row);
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
    'Paid with': others.map(({ number }) => number).join(', ') || null,
    Payment: order.chargeKey
      ? `${paymentStateOf(order)} (${order.method}), ${yenText(order.totalYen)}`
      : 'not started',
    'Paid at': at(order.paidAt),
    'Charge key': order.chargeKey,
    'Provider ref': order.providerRef,
    'Used at': at(row.usedAt),
    Refund: refunds.map(refundText).join('; ') || 'none',
    'Refunded at': at(refunds.at(-1)?.createdAt ?? null),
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
    const facts = factsOf((await readOrder(db, row.id))!, row.id, zone);
    for (const [label, value] of Object.entries(facts)) {
      if (value !== null) {
        process.stdout.write(`${label.padEnd(16)}${value}\n`);
      }
    }
  });

import type { RefundSum, TicketRefund } from '@railticket/contract';
import { isPass, passChangeRefund, refundSum } from '@railticket/rules';
import { toInstant } from '../../core/clock';
import type {
  RefundRow,
  TicketRow,
} from '../../core/database/tables/order.tables';
import { selectionOf } from './order.type';

export const sumOf = <Item>(items: Item[], yenOf: (item: Item) => number) =>
  items.reduce((total, item) => total + yenOf(item), 0);

export const yenOf = (refunds: RefundRow[]) => sumOf(refunds, ({ yen }) => yen);

export const inState = (
  refunds: RefundRow[],
  ...states: RefundRow['state'][]
) => refunds.filter(({ state }) => states.includes(state));

export const refundsOf = (ticket: { id: string }, refunds: RefundRow[]) =>
  refunds.filter(({ ticketId }) => ticketId === ticket.id);

/** What may still go back of a ticket, fees that were kept included. */
export const leftOf = (ticket: TicketRow, refunds: RefundRow[]) =>
  Math.max(0, ticket.priceYen - yenOf(refundsOf(ticket, refunds)));

/** The refund that ended a ticket, and how it was worked out. */
export function endingOf(ticket: TicketRow, refunds: RefundRow[]) {
  const refund = refundsOf(ticket, refunds).find(({ sum }) => sum !== null);
  return refund && { refund, sum: JSON.parse(refund.sum!) as RefundSum };
}

function lessEarlier(sum: RefundSum, ticket: TicketRow, refunds: RefundRow[]) {
  const earlierYen = yenOf(refundsOf(ticket, refunds));
  const returnedYen = Math.max(0, sum.returnedYen - earlierYen);
  return earlierYen > 0 ? { ...sum, earlierYen, returnedYen } : sum;
}

export const ordinarySum = (
  ticket: TicketRow,
  refunds: RefundRow[],
  today: string,
) =>
  lessEarlier(refundSum(ticket, today, ticket.refundFeeYen), ticket, refunds);

export function changeSum(pass: TicketRow, refunds: RefundRow[], day: string) {
  const selection = selectionOf(pass);
  const termMonths = isPass(selection) ? selection.termMonths : 1;
  const sum = passChangeRefund(
    { ...pass, termMonths },
    day,
    pass.refundFeeYen,
    pass.passChangeRefund,
  );
  return lessEarlier(sum, pass, refunds);
}

/** A sum that no rule of use went into. */
export const statedSum = (
  formula: 'full' | 'staff',
  { priceYen, oneMonthYen }: TicketRow,
  { feeYen, returnedYen }: Pick<RefundSum, 'feeYen' | 'returnedYen'>,
): RefundSum => ({
  formula,
  priceYen,
  usedMonths: 0,
  oneMonthYen,
  feeYen,
  returnedYen,
});

export const fullSum = (ticket: TicketRow, refunds: RefundRow[]) =>
  lessEarlier(
    statedSum('full', ticket, { feeYen: 0, returnedYen: ticket.priceYen }),
    ticket,
    refunds,
  );

export function stateOf(refunds: RefundRow[]): TicketRefund['state'] {
  if (inState(refunds, 'needsStaff').length > 0) {
    return 'withStaff';
  }
  return inState(refunds, 'owed').length > 0 ? 'owed' : 'returned';
}

/** What a rider is told of the money that goes back for a ticket, from its order's refunds. */
export function ticketRefundOf(
  ticket: TicketRow,
  orderRefunds: RefundRow[],
  totalYen: number,
): TicketRefund | undefined {
  const ofCharge = orderRefunds.filter(({ ticketId }) => ticketId === null);
  const refunds = [...ofCharge, ...refundsOf(ticket, orderRefunds)];
  const latest = refunds.at(-1);
  if (!latest) {
    return undefined;
  }
  // A whole charge is shown on its tickets in proportion to their prices.
  const partOf = (yen: number) => {
    if (ofCharge.length === 0 || ticket.priceYen === totalYen) {
      return yen;
    }
    return Math.floor((yen * ticket.priceYen) / totalYen);
  };
  return {
    state: stateOf(refunds),
    reason: latest.reason === 'atProvider' ? 'staff' : latest.reason,
    yen: partOf(yenOf(refunds)),
    returnedYen: partOf(yenOf(inState(refunds, 'returned', 'settledByStaff'))),
    feeYen: sumOf(refunds, ({ feeYen }) => feeYen),
    createdAt: toInstant(latest.createdAt),
  };
}

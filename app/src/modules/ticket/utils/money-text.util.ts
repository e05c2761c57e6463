import type { RefundSum, TicketRefund } from '@railticket/contract';
import { formatYen } from '../../../shared/utils/format.util';
import type { Wording } from '../../../shared/utils/wording.util';
import { presentLines } from './ticket-format.util';

/** Where the money stands, after why it went back if the rider did not ask for that. */
export function refundNote(
  refund: TicketRefund,
  { t }: Wording,
  ticketStands = false,
) {
  const { state, reason, yen, returnedYen } = refund;
  const amount = formatYen(state === 'returned' ? yen : yen - returnedYen);
  return [
    reason !== 'rider' &&
      t(
        ticketStands
          ? 'ticket.money.withoutEnding'
          : `ticket.money.reason.${reason}`,
      ),
    state !== 'returned' &&
      returnedYen > 0 &&
      t('ticket.money.returned', { amount: formatYen(returnedYen) }),
    yen > 0 && t(`ticket.money.${state}`, { amount }),
  ]
    .filter(Boolean)
    .join(t('ticket.money.between'));
}

/** What is taken off the price, line by line. */
export function deductionLines(sum: RefundSum, { t }: Wording) {
  const { formula, usedMonths, oneMonthYen, tenDays, feeYen, earlierYen } = sum;
  return presentLines([
    [
      t('ticket.refund.usedMonths', {
        months: t('common.months', { count: usedMonths }),
        price: formatYen(oneMonthYen),
      }),
      formula === 'months' &&
        oneMonthYen > 0 &&
        formatYen(-usedMonths * oneMonthYen),
    ],
    [
      t('ticket.refund.usedPeriods', {
        periods: tenDays?.usedPeriods,
        price: formatYen(tenDays?.periodYen ?? 0),
      }),
      tenDays && formatYen(-tenDays.usedPeriods * tenDays.periodYen),
    ],
    [t('ticket.refund.fee'), formatYen(-feeYen)],
    [t('ticket.refund.earlier'), !!earlierYen && formatYen(-earlierYen)],
  ]);
}

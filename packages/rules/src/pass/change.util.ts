import type {
  PassSelection,
  RefundSum,
  Refusal,
  Selection,
} from '@railticket/contract';
import { addDays, daysBetween, passEndDate } from '../calendar/date.util';
import { refundSum } from '../ticket/refund.util';
import { isPass, statusOn } from '../ticket/status.util';
import type { HeldPeriod } from './pass.type';
import { passRouteKey } from './succession.util';

const PERIOD_DAYS = 10;
const PERIODS_IN_MONTH = 3;
const PRICED_DAYS_IN_MONTH = 30;

type ChangeFormula = 'months' | 'tenDays';
type Replaced = Parameters<typeof refundSum>[0] &
  Pick<PassSelection, 'termMonths'>;

/** Each month of a pass has three periods: ten days, ten days and the rest. */
function periodsUsed(validFrom: string, usedMonths: number, today: string) {
  if (usedMonths === 0) {
    return 0;
  }
  const wholeMonths = usedMonths - 1;
  const monthStart = addDays(passEndDate(validFrom, wholeMonths), 1);
  const started = Math.floor(daysBetween(monthStart, today) / PERIOD_DAYS) + 1;
  return wholeMonths * PERIODS_IN_MONTH + Math.min(started, PERIODS_IN_MONTH);
}

/** What a pass returns when another replaces it. */
export function passChangeRefund(
  pass: Replaced,
  today: string,
  feeYen: number,
  formula: ChangeFormula,
): RefundSum {
  const ordinary = refundSum(pass, today, feeYen);
  if (formula === 'months') {
    return ordinary;
  }
  const { priceYen, termMonths, validFrom } = pass;
  const usedPeriods = periodsUsed(validFrom, ordinary.usedMonths, today);
  const periodYen =
    PERIOD_DAYS * Math.ceil(priceYen / (PRICED_DAYS_IN_MONTH * termMonths));
  return {
    ...ordinary,
    formula,
    returnedYen: Math.max(0, priceYen - usedPeriods * periodYen - feeYen),
    tenDays: { usedPeriods, periodYen },
  };
}

/** A pass in use gives way today, so that its holder has exactly one on every day. */
export const changeStartsToday = (
  old: Pick<HeldPeriod, 'validFrom'>,
  today: string,
) => old.validFrom <= today;

export const samePassChoices = (a: PassSelection, b: PassSelection) =>
  passRouteKey(a.routeId) === passRouteKey(b.routeId) &&
  a.kind === b.kind &&
  a.purpose === b.purpose &&
  a.childCount === b.childCount &&
  a.termMonths === b.termMonths;

/** Why `wanted` cannot replace `old`. The caller checks that the buyer may refund `old`. */
export function passChangeRefusal(
  old: HeldPeriod & Parameters<typeof statusOn>[0],
  wanted: { ownerUserId: string; selection: Selection },
  today: string,
): Refusal | undefined {
  const { selection } = wanted;
  if (!isPass(old.selection) || statusOn(old, today) !== 'active') {
    return { code: 'notRefundable' };
  }
  if (!isPass(selection) || wanted.ownerUserId !== old.ownerUserId) {
    return { code: 'refused', details: { reason: 'notAPassOfTheHolder' } };
  }
  const inUse = changeStartsToday(old, today);
  if (inUse && selection.validFrom !== today) {
    return {
      code: 'dateOutOfRange',
      details: { firstDate: today, lastDate: today },
    };
  }
  // Moving the first day of a pass that has not started is a change: it closes a gap.
  const movesStart = !inUse && selection.validFrom !== old.validFrom;
  return samePassChoices(selection, old.selection) && !movesStart
    ? { code: 'passOverlaps', details: { reason: 'samePass' } }
    : undefined;
}

import { daysBetween } from '../calendar/date.util';

export const MISTAKEN_PASS_DAYS = 7;

interface Pass {
  validFrom: string;
  /** What is left of its price. */
  leftYen: number;
  /** The holder's one-way fare on its route. */
  onewayYen: number;
  feeYen: number;
}

/** What railways return for a pass bought by mistake: all but a round trip for each day, and the fee. Only in its first 7 days. */
export function mistakenPassRefund(pass: Pass, today: string) {
  const days = daysBetween(pass.validFrom, today) + 1;
  if (days < 1 || days > MISTAKEN_PASS_DAYS) {
    return undefined;
  }
  const roundTripYen = 2 * pass.onewayYen;
  const unusedYen = Math.max(0, pass.leftYen - days * roundTripYen);
  const feeYen = Math.min(pass.feeYen, unusedYen);
  return { days, roundTripYen, feeYen, yen: unusedYen - feeYen };
}

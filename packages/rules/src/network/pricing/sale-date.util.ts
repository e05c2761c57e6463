import type { Refusal } from '@railticket/contract';
import { saleWindow } from '../../calendar/date.util';

export function dateRefusal(
  advanceDays: number,
  validFrom: string,
  today: string,
): Refusal | undefined {
  if (validFrom === today) {
    return undefined;
  }
  const onSale = saleWindow(today, advanceDays);
  return validFrom < onSale.firstDate || validFrom > onSale.lastDate
    ? { code: 'dateOutOfRange', details: onSale }
    : undefined;
}

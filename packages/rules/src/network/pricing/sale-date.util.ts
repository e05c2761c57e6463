import type { Refusal } from '@railticket/contract';
import { saleWindow } from '../../calendar/date.util';
import type { Network } from '../network.type';

export function dateRefusal(
  { settings }: Network,
  validFrom: string,
  today: string,
): Refusal | undefined {
  if (validFrom === today) {
    return undefined;
  }
  const onSale = saleWindow(today, settings.advanceDays);
  return validFrom < onSale.firstDate || validFrom > onSale.lastDate
    ? { code: 'dateOutOfRange', details: onSale }
    : undefined;
}

import { saleWindow } from '@railticket/rules';
import { useToday } from './clock.hook';
import { useNetwork } from './network.hook';

/**
 * The day on sale nearest to the one chosen; today without a choice. The days on
 * sale move at midnight, and `moved` says that the choice fell outside them.
 */
export function useSaleDate(chosen?: string, forPass = false) {
  const today = useToday();
  const advanceDays =
    useNetwork().data?.[forPass ? 'passAdvanceDays' : 'advanceDays'];
  let date = chosen && chosen > today ? chosen : today;
  if (advanceDays !== undefined) {
    const { lastDate } = saleWindow(today, advanceDays);
    date = date > lastDate ? lastDate : date;
  }
  return { date, moved: chosen !== undefined && chosen !== date };
}

import { saleWindow } from '@railticket/rules';
import { useToday } from './clock.hook';
import { useNetwork } from './network.hook';

/** `date` is the day on sale nearest to the one chosen, or today. It can move at midnight. */
export function useSaleDate(chosen?: string, forPass = false) {
  const today = useToday();
  const network = useNetwork();
  const advanceDays =
    network.data?.[forPass ? 'passAdvanceDays' : 'advanceDays'];
  const days =
    advanceDays === undefined ? undefined : saleWindow(today, advanceDays);
  const wanted = chosen && chosen > today ? chosen : today;
  const date = days && wanted > days.lastDate ? days.lastDate : wanted;
  return {
    chosen,
    date,
    today,
    /** The days on sale, for `Loaded`. */
    onSale: { ...network, data: days },
  };
}

export type SaleDate = ReturnType<typeof useSaleDate>;

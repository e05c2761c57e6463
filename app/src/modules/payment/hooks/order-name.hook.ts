import { useWording } from '../../../shared/hooks/wording.hook';
import { formatYen } from '../../../shared/utils/format.util';
import type { Purchase } from '../store/purchase.schema';
import { totalOf } from '../utils/order.util';

/** An order in one line. */
export function useOrderName() {
  const { t, list, scope, section } = useWording();
  return ({ quotes, checkout }: Purchase) => {
    const trip = checkout.selections[0].forTrip;
    return list([
      trip && quotes.length > 1
        ? section(trip.origin, trip.dest, trip.returnOn !== undefined)
        : scope(quotes[0].item),
      quotes.length > 1 && t('payment.tickets', { count: quotes.length }),
      formatYen(totalOf(quotes)),
    ]);
  };
}

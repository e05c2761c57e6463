import { createQuote, type Quote, type Selection } from '@railticket/contract';
import { isPass, passForAge } from '@railticket/rules';
import { queryOptions } from '@tanstack/react-query';
import { hasCode } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import { saleKeys } from './sale-keys.constant';

export interface RiderPrice {
  /** Missing where an adult's school level has to be declared first. */
  priced?: { selection: Selection; quote: Quote };
}

/** Only the server knows a linked rider's age. A pass for the other age is priced again for theirs. */
async function priceFor(
  selection: Selection,
  ownerUserId?: string,
): Promise<RiderPrice> {
  const price = async (chosen: Selection) => ({
    selection: chosen,
    quote: await send(createQuote, { body: { ...chosen, ownerUserId } }),
  });
  try {
    return { priced: await price(selection) };
  } catch (error) {
    const isChild = hasCode(error, 'holderIsChild');
    if (!isPass(selection) || !(isChild || hasCode(error, 'holderNotChild'))) {
      throw error;
    }
    const fitting = passForAge(selection, isChild);
    return { priced: fitting && (await price(fitting)) };
  }
}

/** An answer names the passes that the rider holds, so none outlives the screen. */
export const riderPriceQuery = (selection: Selection, riderId?: string) =>
  queryOptions({
    queryKey: saleKeys.riderPrice(selection, riderId),
    queryFn: () => priceFor(selection, riderId),
    gcTime: 0,
  });

import type { DiscountProduct, Party, Selection } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { useToday } from '../../../../shared/hooks/clock.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import {
  changeDraft,
  useDraft,
  useDraftSteps,
} from '../../../draft/hooks/draft.hook';
import { useChooseAgain } from '../../../payment/hooks/choose-again.hook';
import { stillOnSale } from '../../../payment/utils/sale-refusal.util';
import { useOwnParty } from '../../../purchase/hooks/party.hook';
import { usePrice } from '../../../purchase/repositories/sale.repository';
import { useClosedDays } from '../../hooks/closed-days.hook';
import { useFactsOf } from '../../hooks/product-facts.hook';
import { discountsQuery } from '../../repositories/discount.repository';
import { firstOpenDay } from '../../utils/period.util';
import { partyFor } from '../../utils/wizard.util';

/** The chosen product as it is on sale today, which may be not at all after midnight. */
export function useChosenProduct() {
  const { productId } = useDraft();
  return useQuery({
    ...discountsQuery(useToday()),
    select: products => products.find(({ id }) => id === productId) ?? null,
  });
}

export function useTripViewModel(product: DiscountProduct) {
  const draft = useDraft();
  const { checkOut } = useDraftSteps();
  const today = useToday();
  const day = useSaleDate(draft.validFrom ?? firstOpenDay(product, today));
  const validFrom = day.date;
  const ownParty = useOwnParty(validFrom);
  const party = partyFor(product, draft.party ?? ownParty);
  const selection: Selection = {
    kind: 'discount',
    productId: product.id,
    validFrom,
    ...party,
  };
  const price = usePrice(selection);
  const quote = stillOnSale(price);

  return {
    facts: useFactsOf()(product),
    date: {
      day,
      closed: useClosedDays(product),
      onChange: (next: string) => changeDraft({ validFrom: next }),
    },
    party: { party, onChange: (next: Party) => changeDraft({ party: next }) },
    price,
    quote,
    chooseAgain: useChooseAgain(),
    next: {
      online: useOnline(),
      ready: quote !== undefined,
      onPress: () =>
        checkOut('Recipient', {
          selections: [selection],
          ownerUserId: draft.ownerUserId,
        }),
    },
  };
}

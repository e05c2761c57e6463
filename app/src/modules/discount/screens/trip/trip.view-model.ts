import type { Selection } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import type { Party } from '../../../../shared/routes/purchase-routes.type';
import type { Routes } from '../../../../shared/routes/routes.type';
import { stillOnSale } from '../../../payment/utils/sale-refusal.util';
import { useKeepChoices } from '../../../purchase/hooks/keep-choices.hook';
import { useOwnParty } from '../../../purchase/hooks/party.hook';
import { usePrice } from '../../../purchase/repositories/sale.repository';

const ONE_ADULT: Party = { travellers: 1, childCount: 0 };

export function useTripViewModel(params: Routes['DiscountTrip']) {
  const { product, ownerUserId } = params;
  const navigation = useNavigation();
  const keep = useKeepChoices();
  const validFrom = useSaleDate(params.validFrom).date;
  const ownParty = useOwnParty(validFrom);
  const party =
    params.party ?? (product.childYen === null ? ONE_ADULT : ownParty);
  const selection: Selection = {
    kind: 'discount',
    productId: product.id,
    validFrom,
    ...party,
  };
  const price = usePrice(selection);
  const quote = stillOnSale(price);

  return {
    date: {
      value: params.validFrom,
      onChange: (day: string) => keep({ validFrom: day }),
    },
    party: { party, onChange: (next: Party) => keep({ party: next }) },
    price,
    quote,
    next: {
      ready: quote !== undefined,
      onPress: () =>
        navigation.navigate('Recipient', { selection, ownerUserId }),
    },
  };
}

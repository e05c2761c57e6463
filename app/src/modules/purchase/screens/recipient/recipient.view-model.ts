import { useNavigation } from '@react-navigation/native';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../../core/session.slice';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import type { Checkout } from '../../../../shared/routes/routes.type';
import { useLinks } from '../../../link/repositories/link.repository';
import { quoteQuery } from '../../../payment/repositories/quote.repository';
import {
  saleRefusalOf,
  stillOnSale,
} from '../../../payment/utils/sale-refusal.util';
import { useKeepChoices } from '../../hooks/keep-choices.hook';
import { usePrice } from '../../repositories/sale.repository';

export function useRecipientViewModel(checkout: Checkout) {
  const navigation = useNavigation();
  const queries = useQueryClient();
  const keep = useKeepChoices();
  const user = useSelector(selectUser);
  const links = useLinks();
  const validFrom = useSaleDate(checkout.selection.validFrom).date;
  const selection = { ...checkout.selection, validFrom };
  const price = usePrice(selection);
  // Undefined is the payer.
  const [ownerUserId, setOwnerUserId] = useState(
    checkout.ownerUserId === user?.id ? undefined : checkout.ownerUserId,
  );

  const people = [
    { id: undefined, name: user?.nameKanji ?? '' },
    ...(links.data ?? []).map(({ other }) => ({
      id: other.id,
      name: other.nameKanji,
    })),
  ];
  // Only the server knows a linked rider's age, so each is priced to learn who may hold it.
  const quotes = useQueries({
    queries: people.map(({ id }) => quoteQuery({ selection, ownerUserId: id })),
  });
  const riders = people.map((person, index) => ({
    ...person,
    quote: quotes[index],
    refusal: saleRefusalOf(quotes[index]?.error),
  }));
  const wanted = riders.find(({ id }) => id === ownerUserId);
  const chosen = wanted?.refusal ? undefined : wanted;

  // One lost connection fails the price, the links and each rider's check together.
  const retryAll = () =>
    queries.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });

  return {
    order: {
      selection,
      price: { ...price, refetch: retryAll },
      onSale: stillOnSale(price),
    },
    riders: {
      all: riders,
      chosen,
      unlinked: links.data !== undefined && !wanted,
      choose(id?: string) {
        setOwnerUserId(id);
        keep({ ownerUserId: id });
      },
    },
    links: { query: links, open: () => navigation.navigate('Links') },
    next: {
      ready: chosen !== undefined && !chosen.quote?.isError,
      busy: chosen?.quote?.isPending && !chosen.quote.isPaused,
      onPress: () =>
        navigation.navigate('Payment', { ...checkout, selection, ownerUserId }),
    },
  };
}

export type Riders = ReturnType<typeof useRecipientViewModel>['riders'];

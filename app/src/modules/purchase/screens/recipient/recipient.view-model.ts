import type { Selection } from '@railticket/contract';
import { isPass } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import { useDraft, useDraftSteps } from '../../../draft/hooks/draft.hook';
import { tripOptionsQuery } from '../../../draft/repositories/trip-options.repository';
import { useChooseAgain } from '../../../payment/hooks/choose-again.hook';
import {
  saleRefusalOf,
  stillOnSale,
} from '../../../payment/utils/sale-refusal.util';
import { useRetryAll } from '../../hooks/retry-all.hook';
import { useTripAdvice } from '../../hooks/trip-advice.hook';
import { useChosenTrip } from '../../hooks/trip.hook';
import { riderPriceQuery } from '../../repositories/rider-price.repository';
import { usePrice } from '../../repositories/sale.repository';
import { checkoutOf, chooseAmong } from '../../utils/trip-choice.util';
import { usePeople, useRiders, waitingFor } from './riders.hook';

/** Undefined once a paid purchase has cleared the draft, while this screen is still closing. */
export const useWishedSelection = () => useDraft().checkout?.selections[0];

/** A trip is priced for each rider, since each has their own tickets and age. */
export function useTripRecipientViewModel() {
  const { checkOut } = useDraftSteps();
  const draft = useDraft();
  const { route, choices, trip } = useChosenTrip();
  const people = usePeople();
  const refetch = useRetryAll();
  const checks = useQueries({
    queries: people.people.map(({ id }) => tripOptionsQuery(trip, id)),
  }).map(query => {
    const options = stillOnSale(query);
    const choice = options && chooseAmong(options, draft.optionKey);
    const refusal = saleRefusalOf(query.error);
    return { query, choice, refusal, priceYen: choice?.chosen.totalYen };
  });
  const riders = useRiders(people, checks);
  const { chosen } = riders;
  const choice = chosen?.choice;

  return {
    heading: {
      origin: draft.origin,
      dest: draft.dest,
      route,
      choices,
      wishedReturn: draft.returnOn,
      wishedDay: draft.validFrom,
    },
    onSale: { ...checks[0]!.query, refetch },
    riders,
    links: people.links,
    advice: useTripAdvice(choice, choices, chosen ?? {}),
    chooseAgain: useChooseAgain(),
    next: {
      online: useOnline(),
      ready: choice !== undefined,
      busy: waitingFor(chosen),
      onPress: () =>
        choice && checkOut('Payment', checkoutOf(choice.chosen, chosen.id)),
    },
  };
}

/** A pass or a discount ticket. The holder's age decides a pass's price. */
export function useItemRecipientViewModel(wished: Selection) {
  const navigation = useNavigation();
  const { checkOut } = useDraftSteps();
  const day = useSaleDate(wished.validFrom, isPass(wished));
  const selection = { ...wished, validFrom: day.date };
  const price = usePrice(selection);
  const people = usePeople();
  const refetch = useRetryAll();
  const checks = useQueries({
    queries: people.people.map(({ id = people.userId }) =>
      riderPriceQuery(selection, id),
    ),
  }).map(query => {
    const priced = stillOnSale(query)?.priced;
    const refusal = priced?.quote.overlappingPass
      ? ({
          code: 'passOverlaps',
          details: {
            firstDate: priced.quote.overlappingPass.validFrom,
            lastDate: priced.quote.overlappingPass.validTo,
          },
        } as const)
      : saleRefusalOf(query.error);
    return { query, priced, refusal, priceYen: priced?.quote.priceYen };
  });
  const riders = useRiders(people, checks);
  const { chosen } = riders;
  const priced = chosen?.priced;
  const needsLevel = isPass(selection) && !!chosen?.query.data && !priced;

  return {
    order: {
      day,
      selection,
      price: { ...price, refetch },
      priced,
      repriced:
        !!priced && priced.selection.childCount !== selection.childCount,
      needsLevel,
    },
    riders,
    links: people.links,
    chooseAgain: useChooseAgain(),
    next: {
      online: useOnline(),
      priceYen: needsLevel
        ? undefined
        : (priced?.quote ?? stillOnSale(price))?.priceYen,
      ready: priced !== undefined || needsLevel,
      busy: waitingFor(chosen),
      onPress: () =>
        priced
          ? checkOut('Payment', {
              selections: [priced.selection],
              ownerUserId: chosen.id,
            })
          : navigation.goBack(),
    },
  };
}

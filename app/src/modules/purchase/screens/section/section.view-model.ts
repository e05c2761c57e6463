import type { Route } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useNetwork } from '../../../../shared/hooks/network.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import type { SectionEnd } from '../../../../shared/routes/purchase-routes.type';
import { changeDraft, useDraft } from '../../../draft/hooks/draft.hook';
import {
  useDraftRoute,
  useDraftTrip,
  useTripPrice,
} from '../../hooks/trip.hook';
import { offersQuery, rideOf } from '../../repositories/sale.repository';

export function useSectionViewModel() {
  const navigation = useNavigation();
  const draft = useDraft();
  const { forPass, origin, dest } = draft;
  // Until the railway's zone is known, today may be another day than the device's.
  const railway = useNetwork();
  const network = railway.data;
  const { query, route } = useDraftRoute();
  const { choices, trip } = useDraftTrip(
    forPass ? undefined : route?.id,
    route?.express !== 'none',
  );
  const day = useSaleDate(draft.validFrom, forPass);
  const price = useTripPrice(trip);
  // The prices are then there when the next screen opens.
  useQuery(offersQuery(rideOf(trip)));

  function proceed() {
    if (!route) {
      return;
    }
    // The day is fixed from here on, so that midnight cannot change it unannounced.
    const validFrom = forPass
      ? (draft.validFrom ?? choices.validFrom)
      : choices.validFrom;
    changeDraft({ routeId: route.id, validFrom });
    navigation.navigate(forPass ? 'PassChoice' : 'BuyProduct');
  }

  const changesPass = draft.pass?.replacesTicketId !== undefined;

  return {
    railway,
    forPass,
    changesPass,
    unrepeated: draft.refusal,
    ends: {
      origin,
      dest,
      onSwap: () =>
        changeDraft({ origin: dest, dest: origin, refusal: undefined }),
      onPick: (end: SectionEnd) =>
        navigation.navigate('StationPicker', {
          end,
          otherEndId: (end === 'origin' ? dest : origin)?.id,
        }),
    },
    // The pass choices settle the first day of a change.
    date: changesPass
      ? undefined
      : {
          day,
          onChange: (validFrom: string) => changeDraft({ validFrom }),
        },
    routes: {
      query,
      passLimitsKm: forPass
        ? (network?.passKinds.map(kind => network.passLimitKm[kind]) ?? [])
        : undefined,
      sellsExpress: network?.sellsExpress ?? false,
      chosen: route,
      choose: ({ id }: Route) => changeDraft({ routeId: id }),
    },
    choices,
    next: {
      online: useOnline(),
      priceYen: price.query.isPlaceholderData
        ? undefined
        : price.choice?.chosen.totalYen,
      ready: route !== undefined,
      onPress: proceed,
    },
  };
}

import type { Route } from '@railticket/contract';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import type {
  SectionEnd,
  SectionParams,
} from '../../../../shared/routes/purchase-routes.type';
import { useOwnParty } from '../../hooks/party.hook';
import { offersQuery, routesQuery } from '../../repositories/sale.repository';
import { pathOf, routeAlong } from '../../utils/route-path.util';

export function useSectionViewModel(params: SectionParams) {
  const { forPass, origin, dest, path, ticket, ownerUserId } = params;
  const navigation = useNavigation();
  const queries = useQueryClient();
  const validFrom = useSaleDate(params.validFrom).date;
  const ownParty = useOwnParty(validFrom);
  const { travellers, childCount } = params.party ?? ownParty;
  const query = useQuery(routesQuery(origin?.id, dest?.id));
  const routes = query.data?.routes ?? [];
  const chosen = routes.length === 1 ? routes[0] : routeAlong(routes, path);
  const routeId = chosen?.id;

  // The prices are then there when the next screen opens.
  useEffect(() => {
    if (routeId && !forPass) {
      queries.prefetchQuery(
        offersQuery({ routeId, validFrom, travellers, childCount }),
      );
    }
  }, [queries, forPass, routeId, validFrom, travellers, childCount]);

  const change = (changed: SectionParams) =>
    navigation.dispatch(CommonActions.setParams(changed));

  function proceed() {
    if (!chosen) {
      return;
    }
    if (forPass) {
      navigation.navigate('PassChoice', { routeId: chosen.id, validFrom });
    } else {
      const { party } = params;
      navigation.navigate('BuyProduct', {
        route: chosen,
        validFrom,
        party,
        ticket,
        ownerUserId,
      });
    }
  }

  return {
    ends: {
      origin,
      dest,
      onSwap: () => change({ origin: dest, dest: origin, refusal: undefined }),
      onPick: (end: SectionEnd) =>
        navigation.navigate('StationPicker', {
          end,
          otherEndId: (end === 'origin' ? dest : origin)?.id,
        }),
    },
    date: {
      value: params.validFrom,
      onChange: (day: string) => change({ validFrom: day }),
    },
    routes: {
      query,
      passFrom: forPass ? validFrom : undefined,
      chosen,
      choose: (route: Route) => change({ path: pathOf(route) }),
    },
    next: { ready: chosen !== undefined, onPress: proceed },
  };
}

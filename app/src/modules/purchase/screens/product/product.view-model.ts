import type { Party, PassKind } from '@railticket/contract';
import { saleWindow } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { hasCode } from '../../../../core/api-error.util';
import { useToday } from '../../../../shared/hooks/clock.hook';
import { useNetwork } from '../../../../shared/hooks/network.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useCurrentDisruptions } from '../../../disruption/hooks/disruptions.hook';
import {
  changeDraft,
  useDraft,
  useDraftSteps,
} from '../../../draft/hooks/draft.hook';
import type { Draft } from '../../../draft/store/draft.slice';
import { useChooseAgain } from '../../../payment/hooks/choose-again.hook';
import { useRiderName } from '../../../payment/hooks/rider-name.hook';
import { stillOnSale } from '../../../payment/utils/sale-refusal.util';
import { useRetryAll } from '../../hooks/retry-all.hook';
import { useTripAdvice } from '../../hooks/trip-advice.hook';
import {
  useChosenTrip,
  useHoldsFare,
  useTripPrice,
} from '../../hooks/trip.hook';
import { rideOf, useOffers } from '../../repositories/sale.repository';
import { checkoutOf } from '../../utils/trip-choice.util';

export function useProductViewModel() {
  const navigation = useNavigation();
  const { checkOut } = useDraftSteps();
  const draft = useDraft();
  const { origin, dest, ownerUserId } = draft;
  const { route, choices, tickets, trip } = useChosenTrip();
  const offers = useOffers(rideOf(trip));
  const { query, choice } = useTripPrice(trip);
  const refetch = useRetryAll();
  const holdsFare = useHoldsFare(trip);
  const today = useToday();
  const {
    passKinds = [],
    sellsExpress = true,
    advanceDays = 0,
  } = useNetwork().data ?? {};
  const riderName = useRiderName(ownerUserId);
  const advice = useTripAdvice(choice, choices, {
    id: ownerUserId,
    name: riderName,
  });

  // Recipient is the only place to choose another rider, and it lies beyond this screen.
  const riderRefused = hasCode(query.error, 'linkRequired');
  useEffect(() => {
    if (riderRefused) {
      changeDraft({ ownerUserId: undefined });
    }
  }, [riderRefused]);

  const { validFrom, returnOn, travellers, childCount } = choices;
  return {
    heading: {
      origin,
      dest,
      route,
      choices,
      wishedReturn: draft.returnOn,
      wishedDay: draft.validFrom,
    },
    disruptions: useCurrentDisruptions(choice?.plain.quotes ?? []),
    form: {
      party: {
        party: { travellers, childCount },
        onChange: (party: Party) => changeDraft({ party }),
      },
      wayBack: {
        validFrom,
        lastDate: saleWindow(today, advanceDays).lastDate,
        returnOn,
        onChange: (day?: string) => changeDraft({ returnOn: day }),
      },
      tickets: {
        tickets,
        round: returnOn !== undefined,
        sellsExpress,
        holdsFare,
        onChange: (wanted: Draft['tickets']) =>
          changeDraft({ tickets: wanted }),
      },
    },
    offers: { ...offers, refetch },
    price: { query: { ...query, refetch }, advice },
    passes: {
      offers: stillOnSale(offers),
      kinds: passKinds,
      onOpen(kind: PassKind) {
        changeDraft({ pass: { ...draft.pass, kind } });
        navigation.navigate('PassChoice');
      },
    },
    chooseAgain: useChooseAgain(),
    next: {
      online: useOnline(),
      ready: !!choice && !!stillOnSale(offers),
      // Recipient prices the trip for itself, so a price that is still on its way holds nobody up.
      onPress: () =>
        choice && checkOut('Recipient', checkoutOf(choice.chosen, ownerUserId)),
    },
  };
}

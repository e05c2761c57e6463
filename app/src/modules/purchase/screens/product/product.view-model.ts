import type { PassKind } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import type {
  Party,
  TicketChoice,
} from '../../../../shared/routes/purchase-routes.type';
import type { Routes } from '../../../../shared/routes/routes.type';
import { useKeepChoices } from '../../hooks/keep-choices.hook';
import { useOwnParty } from '../../hooks/party.hook';
import { useOffers } from '../../repositories/sale.repository';
import { chosenOption, ticketOptions } from '../../utils/ticket-option.util';

export function useProductViewModel(params: Routes['BuyProduct']) {
  const { routeId, ownerUserId } = params;
  const navigation = useNavigation();
  const keep = useKeepChoices();
  const online = useOnline();
  const validFrom = useSaleDate(params.validFrom).date;
  const ownParty = useOwnParty(validFrom);
  const party = params.party ?? ownParty;
  const offers = useOffers({ routeId, validFrom, ...party });
  const options = offers.data ? ticketOptions(offers.data) : [];
  const chosen = chosenOption(options, params.ticket);

  // The heading stays when a later price fails to load.
  const [route, setRoute] = useState(offers.data?.route);
  if (offers.data && offers.data.route.id !== route?.id) {
    setRoute(offers.data.route);
  }

  function proceed() {
    if (!chosen) {
      return;
    }
    keep({ ticket: chosen.choice });
    navigation.navigate('Recipient', {
      selection: {
        kind: chosen.kind,
        routeId: chosen.routeId,
        validFrom,
        ...party,
      },
      journeyRouteId: chosen.choice === 'expressPart' ? routeId : undefined,
      ownerUserId,
    });
  }

  return {
    trip: { route, validFrom },
    party: { party, onChange: (next: Party) => keep({ party: next }) },
    offers,
    tickets: {
      options,
      chosen,
      onChoose: (ticket: TicketChoice) => keep({ ticket }),
    },
    openPass: (kind: PassKind) =>
      navigation.navigate('PassChoice', { routeId, validFrom, kind }),
    next: { online, ready: online && chosen !== undefined, proceed },
  };
}

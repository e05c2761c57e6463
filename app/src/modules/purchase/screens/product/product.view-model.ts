import type { PassKind } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import type {
  Party,
  TicketChoice,
} from '../../../../shared/routes/purchase-routes.type';
import type { Routes } from '../../../../shared/routes/routes.type';
import { stillOnSale } from '../../../payment/utils/sale-refusal.util';
import { useKeepChoices } from '../../hooks/keep-choices.hook';
import { useOwnParty } from '../../hooks/party.hook';
import { useOffers } from '../../repositories/sale.repository';
import { chosenOption, ticketOptions } from '../../utils/ticket-option.util';

export function useProductViewModel(params: Routes['BuyProduct']) {
  const { route, ownerUserId } = params;
  const routeId = route.id;
  const navigation = useNavigation();
  const keep = useKeepChoices();
  const validFrom = useSaleDate(params.validFrom).date;
  const ownParty = useOwnParty(validFrom);
  const party = params.party ?? ownParty;
  const offers = useOffers({ routeId, validFrom, ...party });
  const onSale = stillOnSale(offers);
  const options = onSale ? ticketOptions(onSale) : [];
  const chosen = chosenOption(options, params.ticket);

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
    validFrom,
    party: { party, onChange: (next: Party) => keep({ party: next }) },
    offers,
    tickets: {
      options,
      chosen,
      onChoose: (ticket: TicketChoice) => keep({ ticket }),
    },
    openPass: (kind: PassKind) =>
      navigation.navigate('PassChoice', { routeId, validFrom, kind }),
    next: { ready: chosen !== undefined, onPress: proceed },
  };
}

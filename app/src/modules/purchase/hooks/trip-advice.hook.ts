import type { Party } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { selectShownElsewhere } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';
import { changeDraft } from '../../draft/hooks/draft.hook';
import { partyForOwner, type TripChoice } from '../utils/trip-choice.util';

interface Rider {
  /** Missing for the payer. */
  id?: string;
  name?: string;
}

/** What `TripAdvice` draws, and what its buttons do. */
export function useTripAdvice(
  choice: TripChoice | undefined,
  party: Party,
  rider: Rider,
) {
  const navigation = useNavigation();
  const elsewhere = useAppSelector(selectShownElsewhere);
  if (!choice) {
    return undefined;
  }
  const fitting = partyForOwner(party, choice.ownerIsChild);
  const ticketId = choice.held[0]?.ticketId;
  return {
    choice,
    riderName: rider.id && (rider.name ?? ''),
    onChoose: (optionKey: string) => changeDraft({ optionKey }),
    onFitParty: fitting && (() => changeDraft({ party: fitting })),
    onShowHeld:
      ticketId && !rider.id && !elsewhere
        ? () => navigation.navigate('TicketDisplay', { ticketId })
        : undefined,
  };
}
export type Advice = NonNullable<ReturnType<typeof useTripAdvice>>;

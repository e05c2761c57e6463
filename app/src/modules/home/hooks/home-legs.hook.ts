import { isPass } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { hasCode } from '../../../core/api-error.util';
import { useAppSelector } from '../../../core/store.hook';
import { useCardOf } from '../../ticket/hooks/leg-card.hook';
import { useOwnTickets } from '../../ticket/hooks/own-tickets.hook';
import { useStandingOf } from '../../ticket/hooks/ticket-standing.hook';
import { useLegs } from '../../ticket/hooks/trip.hook';
import { useSyncQuery } from '../../ticket/repositories/ticket.repository';
import {
  selectEndedTickets,
  selectListed,
  selectRefusedIds,
} from '../../ticket/store/ticket-cache.slice';

const MOST_ON_HOME = 3;

export function useHomeLegs() {
  const navigation = useNavigation();
  const cardOf = useCardOf();
  const standingOf = useStandingOf();
  const own = useOwnTickets();
  const held = useLegs(own.filter(ticket => !isPass(ticket)));
  // A ticket that a disruption left unused stays in view after its last day.
  const refundable = useLegs(
    useAppSelector(selectEndedTickets).filter(
      ticket => standingOf(ticket).fullRefundUntil,
    ),
  );
  const legs = [...held, ...refundable];
  const cards = legs
    .slice(0, MOST_ON_HOME)
    .map(leg => ({ key: leg.key, ...cardOf(leg) }));

  const unverified = useAppSelector(selectRefusedIds).length > 0;
  // An empty store proves nothing until the server has answered.
  const { error, isFetching, refetch } = useSyncQuery();
  const listed = useAppSelector(selectListed);
  const signedOut = hasCode(error, 'unauthenticated');
  return {
    cards,
    total: legs.length,
    holdsAny: own.length > 0,
    /** A ticket for today comes before the passes, and one for a later day after them. */
    forToday: cards[0]?.onShow !== undefined,
    unverified,
    empty: own.length === 0 && !unverified && (listed || !signedOut),
    sync: {
      error: listed ? null : error,
      checking: !listed && isFetching,
      retry: refetch,
    },
    seeAll: () => navigation.navigate('Tabs', { screen: 'MyTickets' }),
  };
}

export type HomeLegs = ReturnType<typeof useHomeLegs>;

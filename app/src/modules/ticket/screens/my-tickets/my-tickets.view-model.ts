import type { Ticket } from '@railticket/contract';
import { groupIntoLegs, validityOn } from '@railticket/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppSelector } from '../../../../core/store.hook';
import { useToday } from '../../../../shared/hooks/clock.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useLapsedSession } from '../../../../shared/hooks/sign-in-again.hook';
import { useDisplayMove } from '../../../auth/hooks/display-move.hook';
import { useDraftSteps } from '../../../draft/hooks/draft.hook';
import { useLateRefusals } from '../../hooks/late-refusals.hook';
import { useCardOf } from '../../hooks/leg-card.hook';
import { useLegs } from '../../hooks/trip.hook';
import {
  usePastPages,
  useSyncQuery,
} from '../../repositories/ticket.repository';
import { selectKnownTickets } from '../../store/ticket-cache.slice';
import type { HeldLeg } from '../../utils/leg-order.util';

const TABS = { valid: 'active', upcoming: 'upcoming', past: 'past' } as const;
type Tab = (typeof TABS)[keyof typeof TABS];

/** An order that was never paid is in no tab, unless money was taken for it. */
function tabOf(ticket: Ticket, today: string): Tab | undefined {
  if (ticket.status === 'active') {
    return TABS[validityOn(ticket, today)];
  }
  const unpaid = ['pendingPayment', 'cancelled'].includes(ticket.status);
  return unpaid && !ticket.refund ? undefined : 'past';
}

const boughtMs = ({ tickets }: HeldLeg) => Date.parse(tickets[0].createdAt);

/** In the order of the server's pages. A charge that bought nothing shares no card with a ticket. */
const pastLegs = (tickets: Ticket[]) =>
  [
    ...groupIntoLegs(tickets.filter(({ status }) => status !== 'cancelled')),
    ...groupIntoLegs(tickets.filter(({ status }) => status === 'cancelled')),
  ].sort((a, b) => boughtMs(b) - boughtMs(a));

export function useMyTicketsViewModel() {
  const { start } = useDraftSteps();
  const today = useToday();
  const online = useOnline();
  const known = useAppSelector(selectKnownTickets);
  const [tab, setTab] = useState<Tab>('active');
  const [refreshing, setRefreshing] = useState(false);
  const sync = useSyncQuery();
  const past = usePastPages(tab === 'past');
  const source = tab === 'past' ? past : sync;

  const { refetch } = source;
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  const inTab = (wanted: Tab) =>
    known.filter(ticket => tabOf(ticket, today) === wanted);
  const current = {
    active: useLegs(inTab('active')),
    upcoming: useLegs(inTab('upcoming')),
  };
  const legs = tab === 'past' ? pastLegs(inTab('past')) : current[tab];
  const holdsAny = current.active.length + current.upcoming.length > 0;
  const elsewhere = useDisplayMove();

  return {
    online,
    notices: {
      lapsed: useLapsedSession(),
      elsewhere: holdsAny ? elsewhere : undefined,
      refused: useLateRefusals(),
    },
    tabs: {
      value: tab,
      change: setTab,
      options: Object.values(TABS).map(value => ({
        value,
        count: value === 'past' ? undefined : current[value].length,
      })),
    },
    list: {
      legs,
      cardOf: useCardOf(),
      /** Decides whether an empty list means "none", or "not known yet". */
      source: {
        ...source,
        data: tab !== 'past' && holdsAny ? true : source.data,
      },
      reachEnd() {
        if (
          tab === 'past' &&
          past.hasNextPage &&
          !past.isFetchingNextPage &&
          !past.isError
        ) {
          past.fetchNextPage();
        }
      },
      refreshing,
      refresh() {
        setRefreshing(online);
        refetch().finally(() => setRefreshing(false));
      },
    },
    older: tab === 'past' && legs.length > 0 && past,
    buy: () => start('BuySection'),
  };
}

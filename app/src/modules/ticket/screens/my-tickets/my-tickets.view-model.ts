import type { Ticket } from '@railticket/contract';
import { validityOn } from '@railticket/rules';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { useToday } from '../../../../shared/hooks/clock.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import {
  usePastTickets,
  useSyncQuery,
} from '../../repositories/ticket.repository';
import { selectCachedTickets } from '../../store/ticket-cache.slice';
import { bySoonestStart } from '../../utils/ticket-order.util';

const TABS = { valid: 'active', upcoming: 'upcoming', past: 'past' } as const;
type Tab = (typeof TABS)[keyof typeof TABS];

const tabOf = (ticket: Ticket, today: string) =>
  ticket.status === 'active' ? TABS[validityOn(ticket, today)] : 'past';

export function useMyTicketsViewModel() {
  const navigation = useNavigation();
  const today = useToday();
  const online = useOnline();
  const cached = useSelector(selectCachedTickets);
  const [tab, setTab] = useState<Tab>('active');
  const [refreshing, setRefreshing] = useState(false);
  const sync = useSyncQuery();
  const past = usePastTickets(tab === 'past');
  const source = tab === 'past' ? past : sync;

  const { refetch } = source;
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  const cachedIn = (wanted: Tab) =>
    cached.filter(ticket => tabOf(ticket, today) === wanted);
  const older = past.data ?? [];
  const tickets = {
    active: cachedIn('active'),
    upcoming: cachedIn('upcoming').sort(bySoonestStart),
    // What ended or was refunded since the list was last read, then the list.
    past: [
      ...cachedIn('past').filter(({ id }) => !older.some(old => old.id === id)),
      ...older,
    ],
  };

  return {
    tabs: {
      value: tab,
      change: setTab,
      options: Object.values(TABS).map(value => ({
        value,
        count: value === 'past' ? undefined : tickets[value].length,
      })),
    },
    list: {
      tickets: tickets[tab],
      /** Decides whether an empty list means "none", or "not known yet". */
      source: {
        ...source,
        data: tab !== 'past' && cached.length > 0 ? true : source.data,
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
    older: tab === 'past' && tickets.past.length > 0 && past,
    buy: { enabled: online, open: () => navigation.navigate('BuySection') },
  };
}

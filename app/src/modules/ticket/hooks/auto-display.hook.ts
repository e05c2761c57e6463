import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../../config/query-client';
import { select } from '../../../core/store-access.service';
import type { Routes } from '../../../shared/routes/routes.type';
import { readAutoDisplayPass } from '../services/auto-display.service';
import { syncQuery } from '../services/ticket-sync.service';
import { selectListed } from '../store/ticket-cache.slice';

const AWAY_MS = 5 * 60_000;
/** Any later, and the rider is in the middle of something else. */
const SYNC_PATIENCE_MS = 5000;

/** The screens that hold no purchase and no form. */
const IDLE_SCREENS: string[] = [
  'Tabs',
  'TicketDisplay',
  'TicketDetail',
  'Receipt',
  'Timetable',
  'Bought',
] satisfies (keyof Routes)[];

/** Auto-display on coming back to the app, since a phone seldom starts it afresh. */
export function useAutoDisplay() {
  const navigation = useNavigation();
  useEffect(() => {
    const openScreens = () => navigation.getState()?.routes ?? [];

    function showPass() {
      const ticketId = readAutoDisplayPass()?.id;
      if (
        ticketId &&
        openScreens().every(({ name }) => IDLE_SCREENS.includes(name))
      ) {
        navigation.navigate('TicketDisplay', { ticketId }, { pop: true });
      }
    }

    /** Today's pass may have been bought on another phone while this one slept. */
    async function showPassThatArrives() {
      if (select(selectListed) && !readAutoDisplayPass()?.id) {
        const askedMs = Date.now();
        await queryClient.prefetchQuery(syncQuery);
        if (Date.now() - askedMs < SYNC_PATIENCE_MS) {
          showPass();
        }
      }
    }

    let leftMs: number | undefined;
    showPassThatArrives();
    return focusManager.subscribe(() => {
      if (!focusManager.isFocused()) {
        leftMs ??= Date.now();
        return;
      }
      if (leftMs !== undefined && Date.now() - leftMs >= AWAY_MS) {
        showPass();
        showPassThatArrives();
      }
      leftMs = undefined;
    });
  }, [navigation]);
}

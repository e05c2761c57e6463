import { useEffect } from 'react';
import { useAccountRefresh } from '../modules/auth/hooks/account-refresh.hook';
import { usePassReminders } from '../modules/pass/hooks/pass-reminders.hook';
import { useAutoDisplay } from '../modules/ticket/hooks/auto-display.hook';
import { useTicketSync } from '../modules/ticket/hooks/ticket-sync.hook';
import { startDelivery } from '../modules/ticket/services/ticket-delivery.service';
import { useAllStationsRefresh } from '../shared/hooks/all-stations.hook';
import { useNetwork } from '../shared/hooks/network.hook';
import { preloadTheRest } from '../shared/utils/load-later.util';

/** Late enough that the first screen is up. */
const PRELOAD_AFTER_MS = 1000;

/** What runs for as long as a rider is signed in, whatever the screen. */
export default function BackgroundWork() {
  useNetwork();
  useAllStationsRefresh();
  useAccountRefresh();
  useTicketSync();
  useEffect(startDelivery, []);
  useAutoDisplay();
  usePassReminders();
  useEffect(() => {
    // A screen that fails to load here is tried again when it is opened.
    const timer = setTimeout(
      () => preloadTheRest().catch(() => {}),
      PRELOAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return null;
}

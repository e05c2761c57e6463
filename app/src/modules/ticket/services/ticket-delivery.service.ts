import { onlineManager } from '@tanstack/react-query';
import { onChange, select } from '../../../core/store-access.service';
import type { RootState } from '../../../core/store.type';
import { selectWaiting } from '../store/ticket-outbox.slice';
import { selectAwaitsRelease } from './display-release.service';
import { sendWaiting } from './ticket-outbox.service';

const RESEND_MS = 5000;

const selectHasWork = (state: RootState) =>
  selectWaiting(state).length > 0 || selectAwaitsRelease(state) !== undefined;

/** Sends what waits in the outbox, whatever screen is open, until it is answered. Gives back a function that stops it. */
export function startDelivery() {
  let sending = false;
  async function deliver() {
    if (!sending && onlineManager.isOnline() && select(selectHasWork)) {
      sending = true;
      // What stays unanswered is still in the outbox, for the next round.
      await sendWaiting().catch(() => {});
      sending = false;
    }
  }
  const timer = setInterval(deliver, RESEND_MS);
  const stops = [
    () => clearInterval(timer),
    onChange(selectHasWork, deliver),
    onlineManager.subscribe(deliver),
  ];
  deliver();
  return () => stops.forEach(stop => stop());
}

import { readClock } from './clock.service';
import { selectPreferences } from './preferences.slice';
import type { PushChannel, PushListener } from './push-channel.schema';
import { select } from './store-access.service';

/** `setTimeout` fires at once on anything longer. */
const LONGEST_DELAY_MS = 2 ** 31 - 1;

const listeners = new Set<PushListener>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();

/** A browser cannot schedule notifications, so messages reach the page while it is open. */
export const pushChannel: PushChannel = {
  register: async () => true,

  isPermitted: async () => true,

  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  unregister: () => pushChannel.cancel(() => true),

  async show(message) {
    if (select(selectPreferences).notifications) {
      listeners.forEach(listener => listener(message, 'arrived'));
    }
  },

  async schedule(message, atMs) {
    clearTimeout(timers.get(message.id));
    const delayMs = atMs - readClock().nowMs;
    if (delayMs > 0 && delayMs <= LONGEST_DELAY_MS) {
      timers.set(
        message.id,
        setTimeout(() => pushChannel.show(message), delayMs),
      );
    }
  },

  async cancel(matches) {
    for (const id of [...timers.keys()].filter(matches)) {
      clearTimeout(timers.get(id));
      timers.delete(id);
    }
  },
};

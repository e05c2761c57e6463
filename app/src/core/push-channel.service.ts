import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { readClock } from './clock.service';
import { reportCrash } from './crash-report.service';
import { selectPreferences } from './preferences.slice';
import {
  pushTarget,
  type PushChannel,
  type PushListener,
  type PushMessage,
} from './push-channel.schema';
import { select } from './store-access.service';

/** Notifee throws on a time that is not in the future when it looks. */
const SHORTEST_DELAY_MS = 1000;

const listeners = new Set<PushListener>();
const tappedIds = new Set<string>();
let unheardTap: Parameters<PushListener>[0] | undefined;

/** A tap that starts the app comes twice: as an event, and as the initial notification. */
function noteTap({ id = '', title = '', body = '', data }: Notification) {
  if (tappedIds.has(id)) {
    return;
  }
  tappedIds.add(id);
  const message = { id, title, body, opens: pushTarget.safeParse(data).data };
  unheardTap = listeners.size === 0 ? message : undefined;
  listeners.forEach(listener => listener(message, 'tapped'));
}

/** Belongs in the entry file: Android delivers background events without drawing the app. */
export function listenForTaps() {
  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      noteTap(detail.notification);
    }
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
}

const isWanted = () => select(selectPreferences).notifications;

const permits = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

async function toNotification({
  opens,
  channelName,
  ...text
}: PushMessage): Promise<Notification> {
  // Safe to repeat, and renames the channel after a change of language.
  const channelId = await notifee.createChannel({
    id: 'tickets',
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  return {
    ...text,
    data: { ...opens },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      // Without it, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

export const pushChannel: PushChannel = {
  register: async () => permits(await notifee.requestPermission()),

  isPermitted: async () => permits(await notifee.getNotificationSettings()),

  onMessage(listener) {
    listeners.add(listener);
    if (unheardTap) {
      listener(unheardTap, 'tapped');
      unheardTap = undefined;
    }
    notifee
      .getInitialNotification()
      .then(initial => initial && noteTap(initial.notification), reportCrash);
    return () => listeners.delete(listener);
  },

  unregister: () => notifee.cancelAllNotifications(),

  async show(message) {
    if (!isWanted()) {
      return;
    }
    if (await pushChannel.isPermitted()) {
      await notifee.displayNotification(await toNotification(message));
    } else {
      listeners.forEach(listener => listener(message, 'arrived'));
    }
  },

  async schedule(message, atMs) {
    const notification = await toNotification(message);
    const delayMs = atMs - readClock().nowMs;
    if (isWanted() && delayMs >= SHORTEST_DELAY_MS) {
      // No `alarmManager`: a reminder need not be exact, and that needs a special permission.
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + delayMs,
      });
    }
  },

  async cancel(matches) {
    const [scheduled, shown] = await Promise.all([
      notifee.getTriggerNotificationIds(),
      notifee.getDisplayedNotifications(),
    ]);
    const ids = [...scheduled, ...shown.flatMap(({ id }) => id ?? [])];
    await Promise.all(
      ids.filter(matches).map(id => notifee.cancelNotification(id)),
    );
  },
};

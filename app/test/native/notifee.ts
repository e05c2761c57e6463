import type { Notification } from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const [NOT_ASKED, DENIED, AUTHORIZED] = [-1, 0, 1];
const PRESS = 1;

const newPhone = () => ({
  scheduled: new Map<string, { notification: Notification; atMs: number }>(),
  shown: new Map<string, Notification>(),
  /** What the rider will answer when the system asks. */
  allows: true,
  status: NOT_ASKED,
  launchedBy: undefined as Notification | undefined,
});

/** What the system holds. It outlasts the app. */
export const phone = newPhone();
export const resetPhone = () => Object.assign(phone, newPhone());

export const tap = (notification: Notification, app: 'inFront' | 'behind') =>
  DeviceEventEmitter.emit(
    `app.notifee.notification-event${app === 'behind' ? '-background' : ''}`,
    { type: PRESS, detail: { notification, pressAction: { id: 'default' } } },
  );

const settings = async () => ({ authorizationStatus: phone.status, ios: {} });

/** Stands in for the iOS module only, so that Notifee's own checks of each call run. */
export function installNotifeeModule() {
  NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission() {
      if (phone.status === NOT_ASKED) {
        phone.status = phone.allows ? AUTHORIZED : DENIED;
      }
      return settings();
    },
    async getInitialNotification() {
      const notification = phone.launchedBy;
      phone.launchedBy = undefined;
      return notification ? { notification } : null;
    },
    async displayNotification(notification: Notification) {
      phone.shown.set(notification.id!, notification);
    },
    async createTriggerNotification(
      notification: Notification,
      { timestamp }: { timestamp: number },
    ) {
      phone.scheduled.set(notification.id!, { notification, atMs: timestamp });
    },
    getTriggerNotificationIds: async () => [...phone.scheduled.keys()],
    getDisplayedNotifications: async () =>
      [...phone.shown].map(([id, notification]) => ({ id, notification })),
    async cancelNotification(id: string) {
      phone.scheduled.delete(id);
      phone.shown.delete(id);
    },
    async cancelAllNotifications() {
      phone.scheduled.clear();
      phone.shown.clear();
    },
  };
}

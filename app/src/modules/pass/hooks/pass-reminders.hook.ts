import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readClock } from '../../../core/clock.service';
import { selectZone } from '../../../core/clock.slice';
import { reportCrash } from '../../../core/crash-report.service';
import { selectPreferences } from '../../../core/preferences.slice';
import { pushChannel } from '../../../core/push-channel.service';
import { pushPermissionQuery } from '../../../core/push-permission.service';
import { selectUser } from '../../../core/session.slice';
import { select } from '../../../core/store-access.service';
import { useAppSelector } from '../../../core/store.hook';
import { showToast } from '../../../shared/components/toast.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import {
  dropAllMessages,
  remindersFor,
  setReminders,
} from '../services/reminder.service';
import { useHeldPasses } from './held-passes.hook';

function useMessages() {
  const navigation = useNavigation();
  useEffect(
    () =>
      pushChannel.onMessage(({ title, body, opens }, event) => {
        const open =
          opens &&
          (() =>
            navigation.navigate(opens.screen, { ticketId: opens.ticketId }));
        if (event === 'arrived') {
          showToast(`${title}\n${body}`, 'accent', open);
        } else {
          open?.();
        }
      }),
    [navigation],
  );
}

function useDropAtSignOut() {
  const userId = useAppSelector(selectUser)?.id;
  useEffect(
    () => () => {
      // Android also unmounts the app when it is merely closed.
      if (select(selectUser)?.id !== userId) {
        dropAllMessages().catch(reportCrash);
      }
    },
    [userId],
  );
}

/** Keeps the scheduled reminders in step with the passes, and answers taps on any message. */
export function usePassReminders() {
  const wording = useWording();
  const zone = useAppSelector(selectZone);
  const { notifications } = useAppSelector(selectPreferences);
  // iOS takes no reminder before it has permission, so they are set again once it does.
  const permitted = useQuery(pushPermissionQuery).data;
  const { passes, renewals } = useHeldPasses();
  // Without the server's answer, the reminders of linked riders' passes would be dropped.
  const complete = renewals !== undefined;

  useEffect(() => {
    if (!notifications) {
      dropAllMessages().catch(reportCrash);
    } else if (complete && permitted) {
      const clock = { zone, nowMs: readClock().nowMs };
      setReminders(remindersFor(passes, clock, wording)).catch(reportCrash);
    }
  }, [notifications, permitted, complete, passes, zone, wording]);

  useDropAtSignOut();
  useMessages();
}

import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectZone } from '../../../core/clock.slice';
import { reportCrash } from '../../../core/crash-report.service';
import { selectPreferences } from '../../../core/preferences.slice';
import { pushChannel } from '../../../core/push-channel.service';
import { pushPermissionQuery } from '../../../core/push-permission.service';
import { selectUser } from '../../../core/session.slice';
import { select } from '../../../core/store-access.service';
import { showToast } from '../../../shared/components/toast.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { useRenewals } from '../repositories/pass.repository';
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
        if (event === 'arrived') {
          showToast(`${title}: ${body}`, 'accent');
        } else if (opens) {
          navigation.navigate(opens.screen, { ticketId: opens.ticketId });
        }
      }),
    [navigation],
  );
}

function useDropAtSignOut() {
  const userId = useSelector(selectUser)?.id;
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
  const zone = useSelector(selectZone);
  const { notifications } = useSelector(selectPreferences);
  // iOS takes no reminder before it has permission, so they are set again once it does.
  const permitted = useQuery(pushPermissionQuery).data;
  const passes = useHeldPasses();
  // Without the server's answer, the reminders of linked riders' passes would be dropped.
  const complete = useRenewals().data !== undefined;

  useEffect(() => {
    if (!notifications) {
      dropAllMessages().catch(reportCrash);
    } else if (complete && permitted) {
      setReminders(remindersFor(passes, zone, wording)).catch(reportCrash);
    }
  }, [notifications, permitted, complete, passes, zone, wording]);

  useDropAtSignOut();
  useMessages();
}

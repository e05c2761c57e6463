import type { Ticket, ZoneOffsets } from '@railticket/contract';
import {
  REMINDER_DAYS,
  addDays,
  startOfLocalDay,
  type HeldPass,
} from '@railticket/rules';
import type { PushMessage } from '../../../core/push-channel.schema';
import { pushChannel } from '../../../core/push-channel.service';
import type { Wording } from '../../../shared/utils/wording.util';
import { oneAtATime } from '../../ticket/utils/one-at-a-time.util';

const ID_PREFIX = 'reminder:';
/** 19:00, after the ride home. */
const TIME_OF_DAY_MS = 19 * 3_600_000;

/** iOS holds no more scheduled notifications than this for an app. */
const MOST_SCHEDULED = 64;

interface Reminder {
  message: PushMessage;
  atMs: number;
}

// In order, so that no reminder is scheduled after the sign-out that should drop it.
const inTurn = oneAtATime();

export function remindersFor(
  passes: Pick<HeldPass, 'last' | 'own'>[],
  { zone, nowMs }: { zone: ZoneOffsets; nowMs: number },
  { t, scope, date }: Wording,
): Reminder[] {
  const remind = (pass: Ticket, own: boolean, count: number): Reminder => ({
    message: {
      id: `${ID_PREFIX}${pass.id}:${count}`,
      title: t(own ? 'pass.reminder.title' : 'pass.reminder.riderTitle', {
        count,
        name: pass.holder?.nameKanji,
      }),
      body: t('pass.reminder.body', {
        section: scope(pass.item),
        date: date(pass.validTo),
      }),
      channelName: t('settings.notificationChannel'),
      opens: { screen: 'Renewal', ticketId: pass.id },
    },
    atMs: startOfLocalDay(addDays(pass.validTo, -count), zone) + TIME_OF_DAY_MS,
  });
  const all = passes
    .flatMap(({ last, own }) =>
      REMINDER_DAYS.map(count => remind(last, own, count)),
    )
    .sort((a, b) => a.atMs - b.atMs);
  // The later ones get their turn when the app is next opened.
  const due = all.filter(({ atMs }) => atMs <= nowMs).length;
  return all.slice(0, due + MOST_SCHEDULED);
}

/** Leaves exactly these. One that has been shown stays for as long as it is among them. */
export const setReminders = (reminders: Reminder[]) =>
  inTurn(async () => {
    const wanted = new Set(reminders.map(({ message }) => message.id));
    await pushChannel.cancel(id => id.startsWith(ID_PREFIX) && !wanted.has(id));
    for (const { message, atMs } of reminders) {
      await pushChannel.schedule(message, atMs);
    }
  });

export const dropAllMessages = () => inTurn(pushChannel.unregister);

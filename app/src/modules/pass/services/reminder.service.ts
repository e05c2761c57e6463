import type { Ticket, ZoneOffsets } from '@railticket/contract';
import { addDays, startOfLocalDay } from '@railticket/rules';
import type { PushMessage } from '../../../core/push-channel.schema';
import { pushChannel } from '../../../core/push-channel.service';
import type { Wording } from '../../../shared/utils/wording.util';
import { oneAtATime } from '../../ticket/utils/one-at-a-time.util';
import { REMINDER_DAYS, type HeldPass } from '../utils/held-pass.util';

const ID_PREFIX = 'reminder:';
/** 19:00, after the ride home. */
const TIME_OF_DAY_MS = 19 * 3_600_000;

interface Reminder {
  message: PushMessage;
  atMs: number;
}

// In order, so that no reminder is scheduled after the sign-out that should drop it.
const inTurn = oneAtATime();

export function remindersFor(
  passes: HeldPass[],
  zone: ZoneOffsets,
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
      opens: { screen: 'Renewal', ticketId: pass.id },
    },
    atMs: startOfLocalDay(addDays(pass.validTo, -count), zone) + TIME_OF_DAY_MS,
  });
  return passes.flatMap(({ pass, own, renewedBy }) =>
    REMINDER_DAYS.map(count => remind(renewedBy ?? pass, own, count)),
  );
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

import type { Ticket, ZoneOffsets } from '@railticket/contract';
import { isPass, localDate, localTime, type Period } from '@railticket/rules';
import type { Wording } from '../../../shared/utils/wording.util';

/** The railway's date, and its time to the minute, at an instant. */
export function localMoment(instant: string, zone: ZoneOffsets) {
  const ms = Date.parse(instant);
  return { day: localDate(ms, zone), time: localTime(ms, zone).slice(0, 5) };
}

/** "14 h 58 min ago". */
export function timeSince(minutes: number, { t }: Wording) {
  if (minutes < 1) {
    return t('ticket.face.justNow');
  }
  return minutes < 60
    ? t('ticket.face.minutesAgo', { minutes })
    : t('ticket.face.hoursAgo', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
}

/** In fours, to be read aloud. */
export const formatTicketNumber = (number: string) =>
  number.replace(/(.{4})(?=.)/g, '$1 ');

/** With the year, for records that are read long after. */
export const fullPeriod = (
  { validFrom, validTo }: Period,
  { t, date }: Wording,
) =>
  validFrom === validTo
    ? date(validFrom, 'full')
    : t('common.period', {
        from: date(validFrom, 'full'),
        to: date(validTo, 'full'),
      });

/** The product without its term or class, where room is short. */
export function shortName({ kind, item }: Ticket, { t, name }: Wording) {
  if (kind === 'discount') {
    return name(item);
  }
  return isPass(kind) ? t(`pass.kinds.${kind}`) : t(`ticket.kinds.${kind}`);
}

/** A tab's two lines, with whatever it takes to tell the ticket from the others. */
export function tabLines(ticket: Ticket, all: Ticket[], wording: Wording) {
  const { t, list, scope, via, date, party } = wording;
  const { item, validTo, selection } = ticket;
  const alike = all.filter(
    other => other.kind === ticket.kind && scope(other.item) === scope(item),
  );
  const ifTelling = (detail: (of: Ticket) => string) =>
    alike.some(other => detail(other) !== detail(ticket)) && detail(ticket);
  return [
    list([
      shortName(ticket, wording),
      isPass(selection)
        ? t('ticket.face.until', { date: date(validTo, 'short') })
        : ifTelling(party),
    ]),
    list([scope(item), ifTelling(of => via(of.item.section?.via ?? []))]),
  ];
}

/** Labelled lines, without those that have no value. */
export const presentLines = (
  lines: [label: string, value: string | false | null | undefined][],
) => lines.flatMap(([label, value]) => (value ? [{ label, value }] : []));

import type { ZoneOffsets } from '@railticket/contract';
import { localDate, localTime, type Period } from '@railticket/rules';
import type { Wording } from '../../../shared/utils/wording.util';

/** The railway's date, and its time to the minute, at an instant. */
export function localMoment(instant: string, zone: ZoneOffsets) {
  const ms = Date.parse(instant);
  return { day: localDate(ms, zone), time: localTime(ms, zone).slice(0, 5) };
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

/** Labelled lines, without those that have no value. */
export const presentLines = (
  lines: [label: string, value: string | false | null | undefined][],
) => lines.flatMap(([label, value]) => (value ? [{ label, value }] : []));

import type { FeedTables } from './feed-table.util';
import { dateCell, idCell } from './feed-value.util';
import type { Schedule } from './schedule.types';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

/** Reads the weekly patterns and their exceptions. A feed may have either or both. */
export async function readCalendar(
  tables: FeedTables,
): Promise<Schedule['runsOn']> {
  const weekly = new Map<string, { from: string; to: string; on: boolean[] }>();
  const exceptions = new Map<string, boolean>();
  const hasExceptions = tables.has('calendar_dates.txt');

  if (tables.has('calendar.txt') || !hasExceptions) {
    await tables.read('calendar.txt', cell => {
      weekly.set(idCell(cell, 'service_id'), {
        from: dateCell(cell, 'start_date'),
        to: dateCell(cell, 'end_date'),
        on: WEEKDAYS.map(day => cell(day) === '1'),
      });
    });
  }
  if (hasExceptions) {
    await tables.read('calendar_dates.txt', cell => {
      const type = cell('exception_type');
      if (type !== '1' && type !== '2') {
        throw new Error(`exception_type "${type}" is not 1 or 2`);
      }
      exceptions.set(
        dateCell(cell, 'date') + idCell(cell, 'service_id'),
        type === '1',
      );
    });
  }

  return (serviceId, date) => {
    const week = weekly.get(serviceId);
    return (
      exceptions.get(date + serviceId) ??
      (week !== undefined &&
        week.from <= date &&
        date <= week.to &&
        week.on[new Date(date).getUTCDay()] === true)
    );
  };
}

import { addTo } from '../collection.util';
import type { FeedTables } from './feed-table.util';
import {
  countCell,
  dateCell,
  idCell,
  optionCell,
  parseFeedDate,
} from './feed-value.util';
import type { Calendar, DateSpan } from './schedule.types';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

/** GTFS gives a service one row, but some feeds write one for each season. */
const MAX_SERVICE_ROWS = 100;

/** The span that holds both. */
export const widened = (
  span: DateSpan,
  { from = span.from, to = span.to }: Partial<DateSpan> = {},
): DateSpan => ({
  from: from < span.from ? from : span.from,
  to: to > span.to ? to : span.to,
});

async function readDeclaredSpan(tables: FeedTables) {
  const declared: Calendar['declared'] = {};
  if (tables.has('feed_info.txt')) {
    await tables.read('feed_info.txt', cell => {
      declared.from ??= parseFeedDate(cell('feed_start_date'));
      declared.to ??= parseFeedDate(cell('feed_end_date'));
    });
  }
  return declared;
}

/** Reads the weekly patterns and their exceptions. A feed may have either or both. */
export async function readCalendar(tables: FeedTables): Promise<Calendar> {
  const weekly = new Map<string, (DateSpan & { on: boolean[] })[]>();
  const exceptions = new Map<string, boolean>();
  const spans: Calendar['spans'] = new Map();
  const weeklySpans: Calendar['spans'] = new Map();
  const hasExceptions = tables.has('calendar_dates.txt');

  if (tables.has('calendar.txt') || !hasExceptions) {
    await tables.read('calendar.txt', cell => {
      const id = idCell(cell, 'service_id');
      const from = dateCell(cell, 'start_date');
      const to = dateCell(cell, 'end_date');
      const on = WEEKDAYS.map(day => optionCell(cell, day) === 1);
      if (weekly.get(id)?.length === MAX_SERVICE_ROWS) {
        throw new Error(`a service may have at most ${MAX_SERVICE_ROWS} rows`);
      }
      addTo(weekly, id, { from, to, on });
      if (on.includes(true)) {
        const span = widened({ from, to }, spans.get(id));
        spans.set(id, span);
        weeklySpans.set(id, span);
      }
    });
  }
  if (hasExceptions) {
    await tables.read('calendar_dates.txt', cell => {
      const type = countCell(cell, 'exception_type');
      if (type !== 1 && type !== 2) {
        throw new Error(`exception_type "${type}" is not 1 or 2`);
      }
      const [date, id] = [dateCell(cell, 'date'), idCell(cell, 'service_id')];
      exceptions.set(date + id, type === 1);
      if (type === 1) {
        spans.set(id, widened({ from: date, to: date }, spans.get(id)));
      }
    });
  }

  return {
    spans,
    weeklySpans,
    declared: await readDeclaredSpan(tables),
    runsOn: (serviceId, date) =>
      exceptions.get(date + serviceId) ??
      (weekly.get(serviceId) ?? []).some(
        ({ from, to, on }) =>
          from <= date && date <= to && on[new Date(date).getUTCDay()],
      ),
  };
}

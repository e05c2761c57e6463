import type {
  Departure,
  DepartureChange,
  Direction,
  StationDay,
} from '@railticket/contract';
import { daysBetween } from '@railticket/rules';
import type { SavedDays } from '../store/station-cache.slice';

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export interface BoardRow extends Departure {
  key: string;
  date: string;
  /** The date of the timetable that the row comes from. */
  savedDate: string;
  delayMin: number;
  cancelled: boolean;
  /** When it is expected to leave, in epoch milliseconds. */
  leavesAt: number;
}

/** The timetable of a date. Past the saved days, the last of them stands in. */
export const dayFor = (days: SavedDays, date: string): StationDay =>
  days.find(day => day.date === date) ?? days[1];

export function boardRows(
  days: SavedDays,
  date: string,
  changes: DepartureChange[],
): BoardRow[] {
  const day = dayFor(days, date);
  const shiftMs = daysBetween(day.date, date) * DAY_MS;
  return day.departures.map(departure => {
    const { tripId, departsAt } = departure;
    const { delayMin = 0, cancelled = false } =
      changes.find(
        change => change.tripId === tripId && change.departsAt === departsAt,
      ) ?? {};
    return {
      ...departure,
      key: `${date} ${departsAt} ${tripId}`,
      date,
      savedDate: day.date,
      delayMin,
      cancelled,
      leavesAt: Date.parse(departsAt) + shiftMs + delayMin * MINUTE_MS,
    };
  });
}

/** A train stays on the board to the end of the minute in which it leaves. */
export const isToCome = (row: BoardRow, minuteMs: number) =>
  row.leavesAt >= minuteMs;

export const byLeaving = (a: BoardRow, b: BoardRow) => a.leavesAt - b.leavesAt;

interface NextTrains {
  direction: Direction;
  rows: BoardRow[];
}

/** The next trains to leave in each direction. A cancelled one is shown, but takes no other's place. */
export function nextTrains(
  rows: BoardRow[],
  directions: Direction[],
  minuteMs: number,
  count: number,
): NextTrains[] {
  return directions
    .filter(
      (one, index) => directions.findIndex(({ id }) => id === one.id) === index,
    )
    .map(direction => {
      const coming = rows
        .filter(
          row => row.directionId === direction.id && isToCome(row, minuteMs),
        )
        .sort(byLeaving);
      const last = coming.filter(row => !row.cancelled)[count - 1];
      return {
        direction,
        rows: coming.slice(0, last ? coming.indexOf(last) + 1 : count),
      };
    })
    .filter(next => next.rows.length > 0);
}

import type {
  Board,
  StationLabel,
  StationLive,
  ZoneOffsets,
} from '@railticket/contract';
import {
  addDays,
  boardTrains,
  directionsOf,
  localDate,
  nextTrains,
  startOfLocalDay,
  startOfMinute,
  trainsPerDirection,
} from '@railticket/rules';
import { toInstant } from '../../core/clock';
import type { PlannedDay } from './planned-days.util';

interface BoardFacts {
  dayOn(date: string): PlannedDay;
  traffic: StationLive;
  now: number;
  zone: ZoneOffsets;
}

export const emptyBoard = (
  station: StationLabel,
  timetable: Board['timetable'],
): Board => ({
  station,
  timetable,
  sample: false,
  live: false,
  patterns: {},
  trains: [],
  directions: [],
  strips: [],
  positions: [],
});

/** The few planned trains that can be among the next `count`: those with news, and the first without. */
function contenders(days: PlannedDay[], facts: BoardFacts, count: number) {
  const changed = new Set(facts.traffic.changes.map(({ tripId }) => tripId));
  const from = toInstant(startOfMinute(facts.now));
  const taken = new Map<string, number>();
  return days.flatMap(day =>
    day.departures.filter(({ tripId, departsAt, directionId }) => {
      if (changed.has(tripId) || departsAt < from) {
        return changed.has(tripId);
      }
      const before = taken.get(directionId) ?? 0;
      taken.set(directionId, before + 1);
      return before < count;
    }),
  );
}

/** A station's next trains, today or tomorrow. */
export function boardOf(facts: BoardFacts, detailed: boolean): Board {
  const { dayOn, traffic, now, zone } = facts;
  const date = localDate(now, zone);
  const [today, tomorrow] = [dayOn(date), dayOn(addDays(date, 1))];
  const midnight = toInstant(startOfLocalDay(date, zone));
  const overdue = traffic.changes.some(({ departsAt }) => departsAt < midnight);
  const days = [
    ...(overdue ? [dayOn(addDays(date, -1))] : []),
    today,
    tomorrow,
  ];
  const dayAfter = dayOn(addDays(date, 2));
  const end = toInstant(startOfLocalDay(dayAfter.date, zone));
  const count = trainsPerDirection(detailed);
  const trains = boardTrains(contenders(days, facts, count), traffic).filter(
    ({ departsAt }) => departsAt < end,
  );
  const isOnStrips = (stationId: string) =>
    today.strips.some(strip =>
      strip.stations.some(({ id }) => id === stationId),
    );
  return {
    ...emptyBoard(today.station, today.noTimetable ? 'none' : 'current'),
    sample: today.sample,
    live: traffic.live,
    patterns: Object.fromEntries(
      [today, tomorrow, dayAfter].map(day => [day.date, day.pattern]),
    ),
    trains: nextTrains(trains, now, count),
    ...(detailed && {
      directions: directionsOf(today, ...days, traffic.extra),
      strips: today.strips,
      positions: traffic.positions.filter(
        train =>
          isOnStrips(train.fromStationId) && isOnStrips(train.toStationId),
      ),
    }),
  };
}

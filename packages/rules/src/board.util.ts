import type {
  BoardTrain,
  Departure,
  Direction,
  StationLive,
  StationsEdit,
} from '@railticket/contract';

const MINUTE_MS = 60_000;

type News = Pick<StationLive, 'changes' | 'extra'>;

/** How many trains a board shows in each direction. */
export const trainsPerDirection = (detailed: boolean) => (detailed ? 2 : 1);

export const departureKey = (train: Pick<Departure, 'tripId' | 'departsAt'>) =>
  `${train.departsAt} ${train.tripId}`;

/** Planned departures as they stand now: with the extra trains, without the hidden ones. */
export function boardTrains(planned: Departure[], news?: News): BoardTrain[] {
  const changes = new Map(news?.changes.map(one => [departureKey(one), one]));
  return [...planned, ...(news?.extra?.departures ?? [])].flatMap(
    ({ stationId: _, ...train }) => {
      const change = changes.get(departureKey(train));
      return change?.hidden
        ? []
        : { ...train, delayMin: 0, cancelled: false, ...change };
    },
  );
}

const leavesAt = (train: BoardTrain) =>
  Date.parse(train.departsAt) + train.delayMin * MINUTE_MS;

export const startOfMinute = (ms: number) => ms - (ms % MINUTE_MS);

/** A train stays on the board to the end of the minute in which it leaves. */
export const isToCome = (train: BoardTrain, nowMs: number) =>
  leavesAt(train) >= startOfMinute(nowMs);

/**
 * The next `count` trains to leave in each direction, soonest first. Up to as many
 * cancelled ones are shown before them, and take no running train's place.
 */
export function nextTrains(trains: BoardTrain[], nowMs: number, count: number) {
  const tallies = new Map<string, { running: number; cancelled: number }>();
  return trains
    .map(train => ({ train, at: leavesAt(train) }))
    .filter(({ at }) => at >= startOfMinute(nowMs))
    .sort((a, b) => a.at - b.at)
    .map(({ train }) => train)
    .filter(({ directionId, cancelled }) => {
      const tally = tallies.get(directionId) ?? { running: 0, cancelled: 0 };
      tallies.set(directionId, tally);
      return (
        tally.running < count &&
        tally[cancelled ? 'cancelled' : 'running']++ < count
      );
    });
}

/** Each direction of several timetables once, as the first of them names it. */
export function directionsOf(
  ...days: ({ directions: Direction[] } | undefined)[]
) {
  const seen = new Set<string>();
  return days
    .flatMap(day => day?.directions ?? [])
    .filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** A rider's stations after an edit. A move does nothing once either station has gone. */
export function editedStations(ids: string[], edit: StationsEdit): string[] {
  const { stationId } = edit;
  const others = ids.filter(id => id !== stationId);
  const held = others.length < ids.length;
  switch (edit.action) {
    case 'add':
      return held ? ids : [...ids, stationId];
    case 'remove':
      return others;
    case 'move':
      return held && others.includes(edit.beforeId)
        ? others.flatMap(id => (id === edit.beforeId ? [stationId, id] : id))
        : ids;
  }
}

import type { StopTime } from '../gtfs/schedule.types';
import { epochMs, realtime, sent, type TripUpdate } from './realtime.reader';
import { type Run, stopIndex } from './run.util';

const { CANCELED } = realtime.TripDescriptor.ScheduleRelationship;
const { SKIPPED, NO_DATA } =
  realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

type StopUpdate = NonNullable<TripUpdate['stopTimeUpdate']>[number];

export interface StopForecast {
  stopTime: StopTime;
  delayMin: number;
  cancelled: boolean;
}

/** Seconds late at a stop. An absolute time wins over a delay, and departure over arrival. */
function statedDelay(update: StopUpdate, stopTime: StopTime, origin: number) {
  for (const event of ['departure', 'arrival'] as const) {
    const time = epochMs(update[event]?.time);
    const delay =
      time === undefined
        ? sent(update[event], 'delay')
        : (time - origin) / 1000 - stopTime[event];
    if (delay !== undefined) {
      return delay;
    }
  }
  return undefined;
}

/** What a trip update means at every stop: a delay holds for later stops until another replaces it. */
export function forecastRun(run: Run, update: TripUpdate): StopForecast[] {
  const byIndex = new Map<number, StopUpdate>();
  let index = -1;
  for (const stop of update.stopTimeUpdate ?? []) {
    const sequence = sent(stop, 'stopSequence');
    index = stopIndex(run.trip, sequence, stop.stopId, index + 1);
    byIndex.set(index, stop);
  }

  const cancelled = update.trip.scheduleRelationship === CANCELED;
  let delay = update.delay ?? 0;
  return run.trip.stopTimes.map((stopTime, position) => {
    const stop = byIndex.get(position);
    const skipped = stop?.scheduleRelationship === SKIPPED;
    if (stop?.scheduleRelationship === NO_DATA) {
      delay = 0;
    } else if (stop && !skipped) {
      delay = statedDelay(stop, stopTime, run.origin) ?? delay;
    }
    return {
      stopTime,
      delayMin: Math.max(Math.floor(delay / 60), 0),
      cancelled: cancelled || skipped,
    };
  });
}

import type { Departure } from '@railticket/contract';
import type { Trip } from '../gtfs/schedule.types';
import { describeTrain, rerouted } from '../train-name.util';
import type { Report } from './report.util';

/** A longer delay is a mistake, such as a wrong date or a time in milliseconds. */
const MAX_DELAY = 18 * 3600;

export interface StopForecast {
  /** Whole minutes late; 0 also when early or unknown. */
  arrivalDelayMin: number;
  delayMin: number;
  /** Only where the train is bound for another place than was planned. */
  sign?: Pick<Departure, 'destination' | 'destinationEn'>;
}

const minutes = (delay = 0) =>
  delay > 0 && delay <= MAX_DELAY ? Math.floor(delay / 60) : 0;

/** The trip with the stops that it skips and the signs that it shows; the planned one if they are the same. */
function tripAsRun({ run, news = [], headsign }: Report): Trip {
  const { timetable, trip } = run;
  const changes = news.map(stop => stop?.changes ?? {});
  if (!headsign && changes.every(one => Object.keys(one).length === 0)) {
    return trip;
  }
  const served = trip.stopTimes.map((stop, at) => ({
    ...stop,
    ...changes[at],
  }));
  const routed = rerouted(timetable, trip, served);
  return {
    ...routed,
    stopTimes: routed.stopTimes.map((stop, at) => ({
      ...stop,
      headsign: changes[at]?.headsign ?? headsign ?? stop.headsign,
    })),
  };
}

/** A report in the terms that riders see. */
export function forecastRun(report: Report) {
  const { timetable, trip } = report.run;
  const asRun = tripAsRun(report);
  function changedSign(index: number) {
    const signOf = (one: Trip) =>
      describeTrain(timetable, one, one.stopTimes[index]!);
    const { destination, destinationEn } = signOf(asRun);
    return destination === signOf(trip).destination
      ? undefined
      : { destination, destinationEn };
  }
  const stops = trip.stopTimes.map((_, index): StopForecast => {
    const late = report.news?.[index]?.late;
    return {
      arrivalDelayMin: minutes(late?.arrival),
      delayMin: minutes(late?.departure),
      sign: asRun === trip ? undefined : changedSign(index),
    };
  });
  return { asRun, stops };
}

import type { StopTime, Trip } from './gtfs/schedule.types';
import { plainName } from './stop-match.util';
import { placeOf, terminusIndex, type Timetable } from './timetable.index';

/** 香西行き names the place 香西. */
const placeOnSign = (sign: string) =>
  sign.replace(/(?<=.)\s?((方面)?(行き?|ゆき)|方面|止ま?り)$/, '');

/** A trip with other stops. If it now ends elsewhere, its planned signs no longer hold. */
export function rerouted(
  timetable: Timetable,
  planned: Trip,
  stopTimes: StopTime[],
): Trip {
  const trip = { ...planned, stopTimes };
  const [before, after] = [planned, trip].map(one => {
    const last = one.stopTimes[terminusIndex(one)];
    return last && placeOf(timetable, last.stop);
  });
  return before === after
    ? trip
    : {
        ...trip,
        headsign: undefined,
        stopTimes: stopTimes.map(stop => ({ ...stop, headsign: undefined })),
      };
}

/** What a departure board calls the train at one of its stops. */
export function describeTrain(
  timetable: Timetable,
  trip: Trip,
  stopTime: StopTime,
) {
  const last = trip.stopTimes[terminusIndex(trip)] ?? stopTime;
  const terminus = placeOf(timetable, last.stop);
  const sign = stopTime.headsign ?? trip.headsign ?? terminus;
  function placeEn() {
    const place = plainName(placeOnSign(sign.name));
    return place === plainName(terminus.name)
      ? terminus.nameEn
      : timetable.stationByName.get(place)?.nameEn;
  }
  return {
    destination: sign.name,
    destinationEn: sign.nameEn ?? placeEn() ?? sign.name,
    trainType: trip.routeName.name,
    trainTypeEn: trip.routeName.nameEn ?? trip.routeName.name,
  };
}

import { DAY_MS } from '../../../core/clock';
import { kmBetween } from '../geo.util';
import type { Point, StopTime } from '../gtfs/schedule.types';
import { serviceDaysAround } from '../gtfs/service-day.util';
import { realtime, type Vehicle } from '../realtime/realtime.reader';
import { hopsBetween, type Timetable } from '../timetable.index';

const { STOPPED_AT, IN_TRANSIT_TO } =
  realtime.VehiclePosition.VehicleStopStatus;

/** Taken in turn, so that a few trains are always late. */
const DELAY_MINUTES = [0, 0, 3, 0, 0, 0, 0, 1, 0, 0, 0, 0, 6];

/** The point that far along the track between two stops. */
function pointAlong(
  timetable: Timetable,
  from: StopTime,
  to: StopTime,
  share: number,
): Point {
  const hops = hopsBetween(timetable, from.stop, to.stop);
  let km =
    share * hops.reduce((sum, hop) => sum + kmBetween(hop.from, hop.to), 0);
  for (const hop of hops) {
    const length = kmBetween(hop.from, hop.to);
    if (km < length) {
      const mix = (a: number, b: number) => a + ((b - a) * km) / length;
      return {
        lat: mix(hop.from.lat, hop.to.lat),
        lon: mix(hop.from.lon, hop.to.lon),
      };
    }
    km -= length;
  }
  return to.stop;
}

/** Where a train is, `seconds` into its service day; undefined before and after its run. */
function vehicleAt(
  timetable: Timetable,
  stopTimes: StopTime[],
  seconds: number,
): Vehicle | undefined {
  const index = stopTimes.findIndex(({ departure }) => seconds < departure);
  const [before, next] = [stopTimes[index - 1], stopTimes[index]];
  if (!before || !next) {
    return undefined;
  }
  const share =
    (seconds - before.departure) / (next.arrival - before.departure);
  const { lat, lon } = pointAlong(timetable, before, next, share);
  return {
    position: { latitude: lat, longitude: lon },
    currentStopSequence: next.sequence,
    currentStatus: seconds >= next.arrival ? STOPPED_AT : IN_TRANSIT_TO,
  };
}

/** A GTFS-Realtime message with the positions and delays of made-up trains at an instant. */
export function sampleTraffic(timetable: Timetable, now: number): Uint8Array {
  const { trips, timeZone, runsOn } = timetable.schedule;
  const timestamp = Math.floor(now / 1000);
  const all = [...trips.values()];
  // The last sample train ends a few hours into the next day.
  const days = serviceDaysAround(now, timeZone).filter(
    ({ start }) => start <= now && now < start + 1.25 * DAY_MS,
  );
  const entity = days.flatMap(day =>
    all.flatMap(({ id, serviceId, stopTimes }, index) => {
      const delay = (DELAY_MINUTES[index % DELAY_MINUTES.length] ?? 0) * 60;
      const seconds = (now - day.start) / 1000 - delay;
      const vehicle = vehicleAt(timetable, stopTimes, seconds);
      if (!vehicle || !runsOn(serviceId, day.date)) {
        return [];
      }
      const trip = { tripId: id, startDate: day.date.replaceAll('-', '') };
      return [
        { id: `position-${id}`, vehicle: { ...vehicle, trip, timestamp } },
        { id: `update-${id}`, tripUpdate: { trip, delay } },
      ];
    }),
  );
  return realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', timestamp },
    entity,
  }).finish();
}

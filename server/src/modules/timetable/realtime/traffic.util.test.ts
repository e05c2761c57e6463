import { describe, expect, it } from 'vitest';
import {
  editionsFrom,
  readTraffic,
  SMALL_FEED,
  type TrafficScene,
} from '../../../../test/support/gtfs-feed';
import { realtime, type TripUpdate, type Vehicle } from './realtime.reader';

const { STOPPED_AT } = realtime.VehiclePosition.VehicleStopStatus;
const { CANCELED } = realtime.TripDescriptor.ScheduleRelationship;
const { SKIPPED, NO_DATA } =
  realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

const editions = await editionsFrom(SMALL_FEED);
const NOW = Date.parse('2030-04-02T08:03:00+09:00');
const morning = { tripId: 'morning' };
const nearKozai = { latitude: 34.3445, longitude: 134.0234 };
const pastKozai = { latitude: 34.333, longitude: 134.001 };
const running: Vehicle = {
  trip: morning,
  currentStopSequence: 20,
  position: nearKozai,
};

type Scene = Partial<TrafficScene> & { stationId?: string };

const traffic = async ({ stationId = 'kozai', ...scene }: Scene) =>
  (await readTraffic(editions, { now: NOW, ...scene }))(stationId);

describe('train positions', () => {
  it('matches a vehicle to its trip and its delay', async () => {
    const stopTimeUpdate = [{ stopSequence: 10, departure: { delay: 200 } }];
    const { live, positions } = await traffic({
      vehicles: [running],
      updates: [{ trip: morning, stopTimeUpdate }],
    });
    expect(live).toBe(true);
    expect(positions).toMatchObject([
      {
        tripId: 'morning',
        lat: expect.closeTo(34.3445, 4),
        stopSeq: 20,
        delayMin: 3,
        observedAt: '2030-04-01T23:03:00.000Z',
        destinationEn: 'Hashioka',
      },
    ]);
  });

  it.each<[string, Vehicle, string]>([
    ['by its next stop', running, 'takamatsu kozai'],
    [
      'without coordinates',
      { trip: morning, stopId: 'kinashi' },
      'kozai kinashi',
    ],
    [
      'at another platform',
      { trip: morning, stopId: '100_2' },
      'takamatsu kozai takamatsu',
    ],
    [
      'nowhere when its receiver has no fix',
      { trip: morning, position: { latitude: 0, longitude: 0 } },
      '',
    ],
    [
      'by coordinates alone',
      { trip: morning, position: pastKozai },
      'kozai kinashi',
    ],
    [
      'at a platform',
      { ...running, currentStatus: STOPPED_AT },
      'kozai kinashi kozai',
    ],
    [
      'before it starts',
      { trip: morning, currentStopSequence: 10 },
      'takamatsu kozai takamatsu',
    ],
    [
      'at its last stop',
      { trip: morning, stopId: 'hashioka', currentStatus: STOPPED_AT },
      'kinashi hashioka hashioka',
    ],
    [
      'between stations that it passes',
      {
        trip: { tripId: 'rapid', startDate: '20300406' },
        currentStopSequence: 2,
        position: pastKozai,
      },
      'kozai kinashi',
    ],
  ])('places a train %s', async (_, vehicle, place) => {
    const [train] = (await traffic({ vehicles: [vehicle] })).positions;
    expect(
      [train?.fromStationId, train?.toStationId, train?.atStationId]
        .join(' ')
        .trim(),
    ).toBe(place);
  });

  it('draws coupled units as one train, and a cancelled one not at all', async () => {
    const vehicles = [running, running];
    const updates = [{ trip: { ...morning, scheduleRelationship: CANCELED } }];
    expect((await traffic({ vehicles })).positions).toHaveLength(1);
    expect((await traffic({ vehicles, updates })).positions).toEqual([]);
  });

  it('keeps to the lines of the station', async () => {
    expect(
      await traffic({ vehicles: [running], stationId: 'kochi' }),
    ).toMatchObject({ live: true, positions: [] });
  });

  it.each<[string, Scene]>([
    ['a stale feed', { vehicles: [running], issuedAt: NOW - 121_000 }],
    [
      'a feed from the future',
      { vehicles: [running], issuedAt: NOW + 3_600_000 },
    ],
    ['a feed without a time', { vehicles: [running], issuedAt: 0 }],
    [
      'stale vehicles in a fresh feed',
      { vehicles: [{ ...running, timestamp: NOW / 1000 - 121 }] },
    ],
    [
      "another timetable's trips",
      { vehicles: [{ ...running, trip: { tripId: 'other' } }] },
    ],
  ])('does not call %s live', async (_, scene) => {
    expect(await traffic(scene)).toMatchObject({ live: false, positions: [] });
  });
});

describe('delays and cancellations', () => {
  const late = { stopSequence: 10, departure: { delay: 300 } };
  const eightOhNine = Date.parse('2030-04-02T08:09:00+09:00') / 1000;

  it.each<[string, Omit<TripUpdate, 'trip'>, object[]]>([
    [
      'carries a delay on to later stops',
      { stopTimeUpdate: [late] },
      [{ delayMin: 5, cancelled: false }],
    ],
    [
      'does not carry it back',
      { stopTimeUpdate: [{ ...late, stopSequence: 30 }] },
      [],
    ],
    [
      'ends it at a stated zero',
      { stopTimeUpdate: [late, { stopId: '101', arrival: { delay: 0 } }] },
      [],
    ],
    [
      'ends it at no data',
      {
        stopTimeUpdate: [
          late,
          { stopSequence: 20, scheduleRelationship: NO_DATA },
        ],
      },
      [],
    ],
    [
      'prefers an absolute time',
      {
        stopTimeUpdate: [
          { stopId: '101', departure: { time: eightOhNine, delay: 60 } },
        ],
      },
      [{ delayMin: 4 }],
    ],
    ['takes the delay of the whole trip', { delay: 120 }, [{ delayMin: 2 }]],
    ['shows an early train as not late', { delay: -120 }, []],
    [
      'cancels a skipped stop',
      { stopTimeUpdate: [{ stopSequence: 20, scheduleRelationship: SKIPPED }] },
      [{ cancelled: true }],
    ],
  ])('%s', async (_, update, changes) => {
    expect(
      (await traffic({ updates: [{ trip: morning, ...update }] })).changes,
    ).toMatchObject(changes);
  });

  it('cancels only the run of the stated date', async () => {
    const trip = {
      ...morning,
      startDate: '20300403',
      scheduleRelationship: CANCELED,
    };
    expect((await traffic({ updates: [{ trip }] })).changes).toEqual([
      {
        tripId: 'morning',
        departsAt: '2030-04-02T23:05:00.000Z',
        delayMin: 0,
        cancelled: true,
      },
    ]);
  });

  it("takes an undated update after midnight for yesterday's run", async () => {
    const now = Date.parse('2030-04-03T00:02:00+09:00');
    const { changes } = await traffic({
      now,
      updates: [{ trip: { tripId: 'night' }, delay: 60 }],
    });
    expect(changes).toMatchObject([{ departsAt: '2030-04-02T15:05:00.000Z' }]);
  });

  it('drops stale delays', async () => {
    const updates = [{ trip: morning, delay: 300 }];
    expect(
      (await traffic({ updates, issuedAt: NOW - 121_000 })).changes,
    ).toEqual([]);
  });
});

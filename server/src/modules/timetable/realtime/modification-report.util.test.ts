import { boardTrains } from '@railticket/rules';
import { describe, expect, it } from 'vitest';
import {
  editionsFrom,
  noonFeed,
  realtimeBytes,
  sampleNetwork,
} from '../../../../test/support/gtfs-feed';
import { at } from '../../../../test/support/noon-boards';
import { departuresOn } from '../departure.util';
import { matchForecasts } from './forecasts.util';
import {
  type Entity,
  type Modification,
  readRealtime,
  TRIP_RELATION,
} from './realtime.reader';
import { trafficAt } from './traffic.util';
import { matchTrains } from './trains.util';

type Entities = Omit<Entity, 'id'>[];

const now = at('11:58') * 1000;
const editions = await editionsFrom(noonFeed());
const { stationById, zone } = sampleNetwork;

async function stationWith(entities: Entities, id: string) {
  const feed = readRealtime(realtimeBytes(now, entities));
  const forecasts = await matchForecasts(editions, feed, now);
  const trains = await matchTrains(editions, feed, now, async () => forecasts);
  const station = stationById.get(id)!;
  const live = trafficAt(station, { editions, trains, forecasts }, now, zone);
  const { departures } = departuresOn(editions, station, '2030-04-02', zone);
  const board = boardTrains(departures, live)
    .map(
      one =>
        `${one.time}+${one.cancelled ? 'x' : one.delayMin} ${one.destination}`,
    )
    .join();
  return { board, positions: live.positions };
}

const modifying = (modification: Modification, date = '20300402') => ({
  tripModifications: {
    selectedTrips: [{ tripIds: ['noon'] }],
    serviceDates: [date],
    modifications: [modification],
  },
});
const without = (stopId: string) => ({
  startStopSelector: { stopId },
  endStopSelector: { stopId },
});
const detour = modifying({
  ...without('k1'),
  propagatedModificationDelay: 120,
});
const noon = { tripId: 'noon' };
const modified = {
  modifiedTrip: { modificationsId: '0', affectedTripId: 'noon' },
};
const lateAt = (stopSequence: number, delay: number) => [
  { stopSequence, departure: { delay } },
];
const plainUpdate = {
  tripUpdate: { trip: noon, stopTimeUpdate: lateAt(3, 300) },
};

describe('a trip modification', () => {
  it.each<[string, Entities, string, string]>([
    ['removes a stop and moves the later ones', [detour], '', '12:17+0 端岡'],
    [
      'replaces a stop',
      [
        modifying({
          ...without('k1'),
          replacementStops: [{ stopId: 'k2', travelTimeToStop: 420 }],
        }),
      ],
      '12:07+0 端岡',
      '12:15+0 端岡',
    ],
    [
      'ends the trip early',
      [modifying(without('hashioka'))],
      '12:05+0 鬼無',
      '',
    ],
    [
      'ends it at a new stop',
      [
        modifying({
          ...without('hashioka'),
          replacementStops: [{ stopId: 'new' }],
        }),
        {
          stop: {
            stopId: 'new',
            stopName: { translation: [{ text: '仮駅' }] },
          },
        },
      ],
      '12:05+0 仮駅',
      '12:15+0 仮駅',
    ],
    [
      'holds only on its dates',
      [modifying(without('k1'), '20300409')],
      '12:05+0 端岡',
      '12:15+0 端岡',
    ],
    [
      'is ignored if it names an unknown stop',
      [modifying(without('nowhere'))],
      '12:05+0 端岡',
      '12:15+0 端岡',
    ],
    [
      "takes the planned trip's delay, less its own",
      [detour, plainUpdate],
      '',
      '12:17+3 端岡',
    ],
    [
      'prefers its own update, by its own sequences',
      [
        detour,
        plainUpdate,
        { tripUpdate: { trip: modified, stopTimeUpdate: lateAt(2, 600) } },
      ],
      '',
      '12:17+10 端岡',
    ],
    [
      'gives way to a cancellation',
      [
        detour,
        {
          tripUpdate: {
            trip: { ...noon, scheduleRelationship: TRIP_RELATION.CANCELED },
          },
        },
      ],
      '12:05+x 端岡',
      '12:15+x 端岡',
    ],
  ])('%s', async (_, entities, kozai, kinashi) => {
    expect((await stationWith(entities, 'kozai')).board).toBe(kozai);
    expect((await stationWith(entities, 'kinashi')).board).toBe(kinashi);
  });

  it.each([
    { trip: noon, currentStopSequence: 3 },
    { trip: modified, currentStopSequence: 2 },
  ])(
    'keeps the vehicle on the line, however it names the trip (%#)',
    async vehicle => {
      const { positions } = await stationWith(
        [detour, plainUpdate, { vehicle }],
        'kinashi',
      );
      expect(positions).toMatchObject([{ delayMin: 3 }]);
    },
  );
});

import { describe, expect, it } from 'vitest';
import {
  editionsFrom,
  noonFeed,
  readTraffic,
} from '../../../../test/support/gtfs-feed';
import { at, boards } from '../../../../test/support/noon-boards';
import {
  STOP_RELATION,
  TRIP_RELATION,
  type TripDescriptor,
  type TripUpdate,
} from './realtime.reader';

const noon = { tripId: 'noon' };
const as = (
  relation: keyof typeof TRIP_RELATION,
  trip: TripDescriptor = noon,
) => ({
  ...trip,
  scheduleRelationship: TRIP_RELATION[relation] as number,
});
const PLANNED = '12:00 | 12:05#1 | 12:15';

describe('the run that an update means', () => {
  const LATE = '12:00+5 | 12:05#1+5 | 12:15+5';
  const today = { startDate: '20300402', startTime: '12:00:00' };

  it.each<[string, TripDescriptor, string]>([
    ['by its id, date and time', { ...noon, ...today }, LATE],
    [
      'by its route, direction, date and time',
      { routeId: 'local', directionId: 0, ...today },
      LATE,
    ],
    [
      'not in the other direction',
      { routeId: 'local', directionId: 1, ...today },
      PLANNED,
    ],
    ['not on another route', { ...noon, routeId: 'rapid' }, PLANNED],
    ['not at another time', { ...noon, startTime: '13:30:00' }, PLANNED],
    ['not by a broken date', { ...noon, startDate: 'today' }, PLANNED],
    [
      'not with a relationship that is yet to be defined',
      { ...noon, scheduleRelationship: 99 as number },
      PLANNED,
    ],
  ])('is found %s', async (_, trip, expected) => {
    expect(await boards([{ trip, delay: 300 }])).toBe(expected);
  });

  it("is today's, however long before or after it", async () => {
    const feed = noonFeed(['22:00,22:00,takamatsu', '22:05,22:05,k1']);
    expect(
      await boards([{ trip: as('CANCELED') }], { feed, time: '06:00' }),
    ).toBe('22:00x |  | ');
  });

  it('is one of a repeated trip only if its start is given', async () => {
    const feed = {
      ...noonFeed(['12:00,12:00,takamatsu', '12:05,12:05,k1']),
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs,exact_times\nnoon,12:00,13:00,1800,1',
    };
    const starting = (startTime?: string) =>
      boards([{ trip: { ...noon, startTime }, delay: 300 }], { feed });
    expect(await starting('12:30:00')).toBe('12:00 12:30+5 |  | ');
    expect(await starting('12:10:00')).toBe('12:00 12:30 |  | ');
    expect(await starting()).toBe('12:00 12:30 |  | ');
  });

  it('is an extra train if it starts between two headways', async () => {
    const feed = {
      ...noonFeed(['12:00,12:00,takamatsu', '12:05,12:05,k1']),
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs\nnoon,12:00,13:00,1800',
    };
    const trip = as('UNSCHEDULED', { ...noon, startTime: '12:10:00' });
    expect(await boards([{ trip }], { feed })).toBe('12:00 12:30 12:10 |  | ');
  });

  it("is not tonight's for a delay that is left over from last night", async () => {
    const feed = noonFeed(['23:00,23:00,takamatsu', '23:05,23:05,k1']);
    expect(
      await boards([{ trip: noon, delay: 300 }], { feed, time: '05:00' }),
    ).toBe('23:00 |  | ');
  });

  it("is last night's when a start after midnight is dated by the calendar", async () => {
    const feed = noonFeed(['24:10,24:10,takamatsu', '24:15,24:15,k1']);
    const trip = { ...noon, ...today, startTime: '00:10:00' };
    expect(await boards([{ trip, delay: 300 }], { feed, time: '00:05' })).toBe(
      '00:10+5 |  | ',
    );
    expect(await boards([{ trip, delay: 300 }], { feed, time: '23:58' })).toBe(
      '00:10 |  | ',
    );
  });

  it('takes the later of two updates, and no delay from an old one', async () => {
    const update = (time: string, delay: number) => ({
      trip: noon,
      timestamp: at(time),
      delay,
    });
    expect(await boards([update('11:57', 300), update('11:50', 900)])).toBe(
      LATE,
    );
    expect(await boards([update('11:00', 300)])).toBe(PLANNED);
  });

  it("does not bring a train back to a stop that it has left by the whole trip's delay", async () => {
    const vehicles = [{ trip: noon, currentStopSequence: 3 }];
    expect(
      await boards([{ trip: noon, delay: 900 }], { vehicles, time: '12:12' }),
    ).toBe(`${PLANNED}+15`);
  });
});

describe('trains that are not as planned', () => {
  const start = { startDate: '20300402', startTime: '13:30:00' };
  const duplicate: TripUpdate = {
    trip: as('DUPLICATED'),
    tripProperties: { tripId: 'extra', ...start },
    stopTimeUpdate: [{ stopSequence: 3, departure: { time: at('13:47') } }],
  };
  const WITH_EXTRA = '12:00 13:30 | 12:05#1 13:35#1 | 12:15 13:45+2';
  const added = { ...duplicate, trip: as('ADDED', { ...noon, ...start }) };
  const stopTimeUpdate = [
    { stopId: 'takamatsu', departure: { time: at('12:00') } },
    { stopId: 'k2', departure: { time: at('12:30') } },
    { stopId: 'kinashi', arrival: { time: at('12:40') } },
  ];

  it.each<[string, TripUpdate[], string]>([
    ['a deleted train', [{ trip: as('DELETED'), delay: 60 }], ' |  | '],
    [
      'a cancelled train',
      [{ trip: as('CANCELED'), delay: 60 }],
      '12:00x | 12:05#1x | 12:15x',
    ],
    ['a duplicate', [duplicate], WITH_EXTRA],
    ['a duplicate in the old form', [added], WITH_EXTRA],
    ['a duplicate in both forms', [added, duplicate], WITH_EXTRA],
    [
      'a duplicate without a start',
      [{ ...duplicate, tripProperties: null }],
      PLANNED,
    ],
    [
      'a duplicate in the year 9999',
      [{ ...duplicate, tripProperties: { ...start, startDate: '99991231' } }],
      PLANNED,
    ],
    [
      'a new train',
      [
        {
          trip: as('NEW', { tripId: 'new', routeId: 'local' }),
          stopTimeUpdate,
        },
      ],
      '12:00 12:00 | 12:05#1 12:30#2 | 12:15',
    ],
    [
      'a replacement',
      [{ trip: as('REPLACEMENT'), stopTimeUpdate }],
      '12:00 | 12:30#2 | ',
    ],
    [
      'a replacement with scheduled times',
      [
        {
          trip: as('REPLACEMENT'),
          stopTimeUpdate: [
            {
              stopId: 'takamatsu',
              departure: { scheduledTime: at('13:00'), time: at('13:04') },
            },
            ...['k2', 'kinashi'].map(stopId => ({
              stopId,
              scheduleRelationship: STOP_RELATION.NO_DATA,
              departure: { scheduledTime: at('13:10') },
            })),
          ],
        },
      ],
      '13:00+4 | 13:10#2 | ',
    ],
    [
      'a planned train called added',
      [{ trip: as('ADDED', { ...noon, startTime: '12:00:00' }) }],
      PLANNED,
    ],
    [
      'a replacement without its stops',
      [{ trip: as('REPLACEMENT'), delay: 600 }],
      PLANNED,
    ],
  ])('shows %s', async (_, updates, expected) => {
    expect(await boards(updates)).toBe(expected);
  });

  it("gives an extra train's vehicle its own delay", async () => {
    const traffic = await readTraffic(await editionsFrom(noonFeed()), {
      now: at('13:40') * 1000,
      updates: [duplicate, { trip: noon, delay: 5400 }],
      vehicles: [as('DUPLICATED', { tripId: 'extra' }), noon].map(trip => ({
        trip,
        currentStopSequence: 3,
      })),
    });
    expect(traffic('kozai').positions).toMatchObject([
      { tripId: 'extra', delayMin: 2 },
      { tripId: 'noon', delayMin: 90 },
    ]);
  });
});

import { describe, expect, it } from 'vitest';
import {
  editionsFrom,
  noonFeed,
  readTraffic,
} from '../../../../test/support/gtfs-feed';
import { at, boards } from '../../../../test/support/noon-boards';
import {
  STOP_RELATION,
  type StopUpdate,
  type TripUpdate,
} from './realtime.reader';

const { SKIPPED, NO_DATA } = STOP_RELATION;
const noon = { tripId: 'noon' };
const late = { departure: { delay: 600 } };
const PLANNED = '12:00 | 12:05#1 | 12:15';

describe('the stop that an update means', () => {
  it.each<[string, StopUpdate[], string]>([
    [
      'another platform',
      [{ stopId: 'k2', ...late }],
      '12:00 | 12:05#2+10 | 12:15+10',
    ],
    [
      'the parent station',
      [{ stopId: 'kozai', ...late }],
      '12:00 | 12:05#1+10 | 12:15+10',
    ],
    [
      'an assigned platform',
      [
        {
          stopSequence: 2,
          scheduleRelationship: NO_DATA,
          stopTimeProperties: { assignedStopId: 'k2' },
        },
      ],
      '12:00 | 12:05#2 | 12:15',
    ],
    [
      'its id, when the trip has no such sequence',
      [{ stopSequence: 30, stopId: 'kinashi', ...late }],
      '12:00 | 12:05#1 | 12:15+10',
    ],
    [
      'none, when sequence and id disagree',
      [{ stopSequence: 1, stopId: 'kinashi', ...late }],
      PLANNED,
    ],
    ['none, for an unknown stop', [{ stopId: 'nowhere', ...late }], PLANNED],
    [
      'each, when they come out of order',
      [
        { stopId: 'kinashi', departure: { delay: 0 } },
        { stopId: 'k1', ...late },
      ],
      '12:00 | 12:05#1+10 | 12:15',
    ],
    [
      'a wait that absorbs a late arrival',
      [{ stopId: 'kinashi', arrival: { time: at('12:14') } }],
      PLANNED,
    ],
    [
      'a wait that absorbs part of it',
      [{ stopId: 'kinashi', arrival: { delay: 480 } }],
      `${PLANNED}+3`,
    ],
    [
      'one with no times, which ends a delay',
      [{ stopSequence: 1, ...late }, { stopSequence: 2 }],
      '12:00+10 | 12:05#1 | 12:15',
    ],
    [
      'one with a time in milliseconds',
      [{ stopSequence: 1, departure: { time: at('12:01') * 1000 } }],
      PLANNED,
    ],
    [
      'the last, skipped, so that the train ends early',
      [{ stopSequence: 4, scheduleRelationship: SKIPPED }],
      `${PLANNED}x`,
    ],
    [
      'one that takes no riders on',
      [{ stopSequence: 2, stopTimeProperties: { pickupType: 1 } }],
      '12:00 | 12:05#1x | 12:15',
    ],
    [
      'one with a relationship that is yet to be defined',
      [{ stopSequence: 2, scheduleRelationship: 9 as number, ...late }],
      PLANNED,
    ],
  ])('is %s', async (_, stopTimeUpdate, expected) => {
    expect(await boards([{ trip: noon, stopTimeUpdate }])).toBe(expected);
  });

  const withRows = (rows: string[], ...stopTimeUpdate: StopUpdate[]) =>
    boards([{ trip: noon, stopTimeUpdate }], {
      feed: noonFeed([...rows, '12:20,12:20,hashioka']),
    });

  it('is the arrival or the departure of a wait in two rows', async () => {
    const rows = [
      '12:00,12:00,takamatsu',
      '12:10,12:10,kinashi',
      '12:15,12:15,kinashi',
    ];
    expect(await withRows(rows, { stopSequence: 2, ...late })).toBe(
      '12:00 |  | 12:15+5',
    );
    expect(await withRows(rows, { stopSequence: 3, ...late })).toBe(
      '12:00 |  | 12:15+10',
    );
    expect(
      await withRows(rows, { stopSequence: 3, arrival: { delay: 600 } }),
    ).toBe('12:00 |  | 12:15+10');
    expect(
      await withRows(rows, { stopSequence: 2, scheduleRelationship: SKIPPED }),
    ).toBe('12:00 |  | 12:15');

    const punctual = await readTraffic(await editionsFrom(noonFeed(rows)), {
      now: at('12:08') * 1000,
      updates: [
        {
          trip: noon,
          stopTimeUpdate: ['12:10', '12:15'].map(time => ({
            stopId: 'kinashi',
            arrival: { time: at(time) },
          })),
        },
      ],
      vehicles: [{ trip: noon, currentStopSequence: 2 }],
    });
    expect(punctual('kinashi').positions).toMatchObject([{ delayMin: 0 }]);
  });

  it('is one that takes riders on against the plan', async () => {
    const open = { stopSequence: 2, stopTimeProperties: { pickupType: 0 } };
    expect(
      await withRows(['12:00,12:00,takamatsu', '12:05,12:05,k1,1'], open),
    ).toBe('12:00 | 12:05#1 | ');
  });

  it('is the visit of a loop that is planned for its platform', async () => {
    const rows = ['12:00,12:00,k1', '12:05,12:05,kinashi', '12:10,12:10,k2'];
    expect(await withRows(rows, { stopId: 'k1', ...late })).toBe(
      ' | 12:00#1+10 12:10#2+10 | 12:05+10',
    );
  });

  it('is the visit of a loop that is certain to be late', async () => {
    const rows = [
      '12:00,12:00,kinashi',
      '12:05,12:05,k1',
      '12:10,12:10,kinashi',
    ];
    const either = { stopId: 'kinashi', ...late };
    const onTime = { stopId: 'k1', departure: { delay: 0 } };
    expect(await withRows(rows, either)).toBe(' | 12:05#1 | 12:00 12:10+10');
    expect(await withRows(rows, either, onTime)).toBe(
      ' | 12:05#1 | 12:00+10 12:10',
    );
  });
});

describe('where a train is bound', () => {
  const cutShort = [{ stopSequence: 4, scheduleRelationship: SKIPPED }];

  it.each<[string, Omit<TripUpdate, 'trip'>, string]>([
    [
      'its last stop, once it is cut short',
      { stopTimeUpdate: cutShort },
      'Kinashi',
    ],
    [
      "the trip's new sign",
      { stopTimeUpdate: cutShort, tripProperties: { tripHeadsign: '松山' } },
      'Matsuyama',
    ],
    [
      "the stop's new sign",
      {
        stopTimeUpdate: [
          { stopSequence: 2, stopTimeProperties: { stopHeadsign: '坂出' } },
        ],
      },
      'Sakaide',
    ],
  ])('is %s', async (_, update, destinationEn) => {
    const feed = noonFeed();
    feed['trips.txt'] += '端岡';
    const traffic = await readTraffic(await editionsFrom(feed), {
      now: at('12:02') * 1000,
      updates: [{ trip: noon, ...update }],
      vehicles: [{ trip: noon, currentStopSequence: 2 }],
    });
    expect(traffic('kozai')).toMatchObject({
      changes: [{ destinationEn, cancelled: false }],
      positions: [{ destinationEn }],
    });
  });
});

import { describe, expect, it } from 'vitest';
import {
  editionsFrom,
  type FeedTexts,
  noonFeed,
  sampleNetwork as network,
  SMALL_FEED,
} from '../../../test/support/gtfs-feed';
import { departuresOn } from './departure.util';

const day = (stationId: string, date: string, changes: FeedTexts = {}) =>
  dayOf([{ ...SMALL_FEED, ...changes }], stationId, date);

async function dayOf(
  feeds: FeedTexts[],
  stationId: string,
  date = '2030-04-02',
) {
  return departuresOn(
    await editionsFrom(...feeds),
    network.stationById.get(stationId)!,
    date,
    network.zone,
  );
}

const times = async (...request: Parameters<typeof day>) =>
  (await day(...request)).departures.map(
    ({ time, tripId }) => `${time} ${tripId}`,
  );

describe("a station's departures", () => {
  it('gathers the platforms of a parent station, without trains that end there', async () => {
    expect(await times('takamatsu', '2030-04-01')).toEqual([
      '08:00 morning',
      '23:55 night',
    ]);
    expect((await day('takamatsu', '2030-04-01')).departures[0]).toEqual({
      stationId: 'takamatsu',
      tripId: 'morning',
      time: '08:00',
      departsAt: '2030-03-31T23:00:00.000Z',
      destination: '端岡',
      destinationEn: 'Hashioka',
      trainType: '普通',
      trainTypeEn: 'Local',
      directionId: 'kozai',
      platform: '1',
    });
  });

  it('gives an express its headsign and the direction of the first station it passes', async () => {
    expect((await day('takamatsu', '2030-04-29')).departures).toMatchObject([
      {
        destination: '松山, 宇和島',
        trainTypeEn: 'Rapid',
        directionId: 'kozai',
        platform: '2',
      },
    ]);
  });

  it('puts a time past 24:00 on the next date, under the calendar of the day before', async () => {
    const daytime = ['07:10 back', '08:05 morning'];
    expect(await times('kozai', '2030-04-01')).toEqual(daytime);
    expect(await times('kozai', '2030-04-02')).toEqual([
      '00:05 night',
      ...daytime,
    ]);
    expect(await times('kozai', '2030-04-06')).toEqual(['00:05 night']);
    expect(await times('kozai', '2030-04-07')).toEqual([]);
  });

  it('leaves out barred pick-ups, last stops and a namesake in another town', async () => {
    expect(await times('kinashi', '2030-04-02')).toEqual([]);
  });

  it('names each direction by its line and its commonest destination', async () => {
    expect((await day('kozai', '2030-04-01')).directions).toEqual([
      {
        id: 'kinashi',
        line: { name: '予讃線', nameEn: 'Yosan Line' },
        toward: { name: '端岡', nameEn: 'Hashioka' },
      },
      {
        id: 'takamatsu',
        line: { name: '予讃線', nameEn: 'Yosan Line' },
        toward: { name: '高松', nameEn: 'Takamatsu' },
      },
    ]);
  });

  it('repeats a trip by its frequency', async () => {
    const repeats = {
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs\nmorning,10:00:00,11:00:00,1800',
    };
    expect(await times('kozai', '2030-04-01', repeats)).toEqual([
      '07:10 back',
      '10:05 morning',
      '10:35 morning',
    ]);
  });

  it("shows a feed of another time zone on the railway's clock", async () => {
    const utc = { 'agency.txt': 'agency_timezone\nUTC' };
    expect(await times('takamatsu', '2030-04-02', utc)).toEqual([
      '08:55 night',
      '17:00 morning',
    ]);
  });
});

const listed = async (...request: Parameters<typeof dayOf>) => {
  const { departures, noTimetable } = await dayOf(...request);
  return [
    ...departures.map(({ time }) => time),
    ...(noTimetable ? ['none'] : []),
  ].join(' ');
};

describe('the rows of a trip', () => {
  const start = '12:00,12:00,takamatsu';
  const end = '12:20,12:20,hashioka';

  it.each([
    [
      'a wait in two rows',
      [start, '12:10,12:10,k1', '12:15,12:15,k1', end],
      '12:15',
    ],
    [
      'a move between platforms',
      [start, '12:10,12:10,k1,1', ',,kozai', '12:15,12:15,k2,0,1', end],
      '12:15',
    ],
    [
      'a terminus in two rows',
      [start, '12:10,12:10,k1', '12:15,12:15,k2'],
      'none',
    ],
    [
      'an empty run to the depot',
      [start, '12:10,12:10,k1', `${end},1,1`],
      'none',
    ],
    [
      'a loop',
      ['12:00,12:00,k1', '12:05,12:05,kinashi', '12:10,12:10,k2', end],
      '12:00 12:10',
    ],
    [
      'an on-demand zone on the way',
      [start, '12:05,12:05,k1', ',,,2,2,zone', end],
      '12:05',
    ],
    [
      'on-demand zones at both ends',
      [',,,2,1,zone', ',,takamatsu', '12:05,12:05,k1', end, ',,,1,2,zone'],
      '12:05',
    ],
  ])('lists %s as a rider meets it', async (_, rows, expected) => {
    expect(await listed([noonFeed(rows)], 'kozai')).toBe(expected);
  });

  it('reads 00:05 after 23:55 as the next day', async () => {
    const feed = noonFeed([
      '23:55,23:55,takamatsu',
      '0:05,0:05,k1',
      '0:10,0:10,kinashi',
    ]);
    expect(await listed([feed], 'kozai', '2030-04-01')).toBe('');
    expect(await listed([feed], 'kozai', '2030-05-01')).toBe('00:05 none');
  });

  it.each(['香西行き', '香西行', '香西方面ゆき', '香西止まり', '香西駅'])(
    'keeps the headsign %s as written, and finds its English',
    async sign => {
      const feed = noonFeed();
      feed['trips.txt'] += sign;
      expect((await dayOf([feed], 'takamatsu')).departures).toMatchObject([
        { destination: sign, destinationEn: 'Kōzai' },
      ]);
    },
  );

  it('refuses a day that many services fill past the limit', async () => {
    const feed = noonFeed();
    feed['calendar.txt'] += '\nother,1,1,1,1,1,1,1,20300401,20300430';
    feed['trips.txt'] += '\nlocal,other,twin';
    feed['stop_times.txt'] += '\ntwin,1,1:00,1:00,k1\ntwin,2,1:05,1:05,kinashi';
    feed['frequencies.txt'] =
      'trip_id,start_time,end_time,headway_secs\nnoon,1:00,2:00,1\ntwin,1:00,2:00,1';
    await expect(dayOf([feed], 'kozai')).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

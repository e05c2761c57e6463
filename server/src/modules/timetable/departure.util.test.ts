import { describe, expect, it } from 'vitest';
import { type FeedTexts, SMALL_FEED } from '../../../test/support/gtfs-feed';
import { SAMPLE_NETWORK_DIR } from '../../core/paths';
import { loadNetwork } from '../network/pack/load-network.service';
import { departuresOn } from './departure.util';
import { feedOfTexts } from './gtfs/feed-files.util';
import { readSchedule } from './gtfs/schedule.reader';
import { indexTimetable } from './timetable.index';

const network = loadNetwork(SAMPLE_NETWORK_DIR);

async function day(stationId: string, date: string, changes: FeedTexts = {}) {
  const files = feedOfTexts({ ...SMALL_FEED, ...changes });
  const schedule = await readSchedule(files, new AbortController().signal);
  const timetable = await indexTimetable(schedule, network);
  return departuresOn(
    timetable,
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

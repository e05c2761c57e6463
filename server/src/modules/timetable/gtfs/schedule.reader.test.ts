import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import {
  type FeedTexts,
  SMALL_FEED,
  zipFeed,
} from '../../../../test/support/gtfs-feed';
import { readLocation } from '../feed-location.util';
import { type FeedFiles, feedOfTexts, openFeed } from './feed-files.util';
import { readSchedule } from './schedule.reader';
import { serviceDayStart } from './service-day.util';

const { signal } = new AbortController();
const folder = await mkdtemp(join(tmpdir(), 'gtfs-'));
afterAll(() => rm(folder, { recursive: true }));

const read = (changes: FeedTexts = {}) =>
  readSchedule(feedOfTexts({ ...SMALL_FEED, ...changes }), signal);
const tripsOf = async (files: FeedFiles) =>
  (await readSchedule(files, signal)).trips;
const edited = (name: string, from: string, to: string) => ({
  [name]: SMALL_FEED[name]!.replace(from, to),
});
const everyTable = (change: (name: string, text: string) => [string, string]) =>
  Object.fromEntries(Object.entries(SMALL_FEED).map(entry => change(...entry)));
const without = (...names: string[]) =>
  feedOfTexts(
    Object.fromEntries(
      Object.entries(SMALL_FEED).filter(([name]) => !names.includes(name)),
    ),
  );

async function openZip(tables: FeedTexts, before = '', after = '') {
  const path = join(folder, 'feed.zip');
  await writeFile(path, [before, zipFeed(tables), after]);
  return openFeed(path, signal);
}

describe('reading a GTFS feed', () => {
  it('reads a folder, a zip and a zipped folder alike', async () => {
    const { trips } = await read();
    for (const [name, text] of Object.entries(SMALL_FEED)) {
      await writeFile(join(folder, name), text);
    }
    const nested = everyTable((name, text) => [`../gtfs\\${name}`, text]);
    expect(trips.size).toBe(4);
    expect(await tripsOf(await openFeed(folder, signal))).toEqual(trips);
    expect(await tripsOf(await openZip(SMALL_FEED))).toEqual(trips);
    expect(await tripsOf(await openZip(nested))).toEqual(trips);
  });

  it.each([
    ['a line break after it', '', '\n'],
    ['a page of errors around it', '<b>Warning</b>', '</html>'.repeat(20_000)],
    ['a false end after it', '', `PK\x05\x06${' '.repeat(40)}`],
  ])('reads a zip with %s', async (_, before, after) => {
    const withOldCopy = {
      ...SMALL_FEED,
      'old/agency.txt': '',
      'old/trips.txt': '',
    };
    expect(await tripsOf(await openZip(withOldCopy, before, after))).toEqual(
      (await read()).trips,
    );
  });

  it('reads tables as a spreadsheet saves them', async () => {
    const saved = everyTable((name, text) => [
      name,
      `\uFEFF${text}, ,\n\n`
        .replace(/\w+/, '"$&"')
        .replace(/(\d+:\d\d):00/g, ' $1')
        .replaceAll('\n', '\r\n'),
    ]);
    expect((await read(saved)).trips).toEqual((await read()).trips);
  });

  it('reads 1.0 as 1, and a header in capitals', async () => {
    const text = SMALL_FEED['stop_times.txt']!.replace(
      'pickup_type',
      'PICKUP_TYPE',
    ).replace('30,1', '30.0,1.0');
    expect((await read({ 'stop_times.txt': text })).trips).toEqual(
      (await read()).trips,
    );
  });

  it('runs a service by each of its calendar rows', async () => {
    const { runsOn } = await read(
      edited(
        'calendar.txt',
        '\n',
        '\nweekday,1,0,0,0,0,0,0,20300501,20300531\n',
      ),
    );
    expect(
      ['04-02', '05-06', '05-07'].map(day => runsOn('weekday', `2030-${day}`)),
    ).toEqual([true, true, false]);
  });

  it('repeats a trip past midnight, and once where two rows overlap', async () => {
    const { trips } = await read({
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs\nrapid,22:00,23:01,3600\nrapid,23:00,0:30,3600',
    });
    expect(trips.get('rapid')?.shifts.map(shift => 9 + shift / 3600)).toEqual([
      22, 23, 24,
    ]);
  });

  it('cuts a sign at 100 characters', async () => {
    const { trips } = await read(
      edited('trips.txt', '松山', '松'.repeat(9999)),
    );
    expect(trips.get('rapid')?.headsign?.name).toBe('松'.repeat(100));
  });

  it('loses nothing where a large table is cut into slices', async () => {
    const names = Array.from(
      { length: 30_000 },
      (_, at) => `駅"${'あ'.repeat(at % 7)}\n${at}`,
    );
    const rows = names.map(
      (name, at) => `"s${at}","","${name.replace('"', '""')}"\r\n`,
    );
    const text = SMALL_FEED['stops.txt'] + rows.join('');
    const { stops } = await read({ 'stops.txt': text });
    expect([...stops.values()].slice(7).map(stop => stop.name)).toEqual(names);
  });

  it('applies weekdays, date ranges and exceptions', async () => {
    const { runsOn } = await read();
    const services = (date: string) =>
      ['weekday', 'holiday'].filter(id => runsOn(id, date));
    expect(services('2030-03-31')).toEqual([]);
    expect(services('2030-04-01')).toEqual(['weekday']);
    expect(services('2030-04-06')).toEqual(['holiday']);
    expect(services('2030-04-29')).toEqual(['holiday']);
    expect(services('2030-04-30')).toEqual(['weekday']);
    expect(services('2030-05-01')).toEqual([]);
  });

  it('takes a calendar made of exceptions alone, but not no calendar', async () => {
    const { runsOn } = await readSchedule(without('calendar.txt'), signal);
    expect(runsOn('holiday', '2030-04-29')).toBe(true);
    expect(runsOn('holiday', '2030-04-28')).toBe(false);
    await expect(
      tripsOf(without('calendar.txt', 'calendar_dates.txt')),
    ).rejects.toThrow('calendar.txt is missing');
  });

  it('reads the translations of early GTFS-JP feeds', async () => {
    const { trips } = await read({
      'translations.txt':
        'trans_id,lang,translation\n普通,ja-Hrkt,ふつう\n普通,en,Stopping\n',
    });
    expect(trips.get('morning')?.routeName).toEqual({
      name: '普通',
      nameEn: 'Stopping',
    });
  });

  it('counts a day on which clocks change from noon minus 12 hours', () => {
    expect(serviceDayStart('2030-03-31', 'Europe/Berlin')).toBe(
      Date.parse('2030-03-30T22:00:00Z'),
    );
  });

  it.each([
    [
      edited('stop_times.txt', '08:05:00', 'soon'),
      'stop_times.txt, row 3: departure_time "soon" is not a time',
    ],
    [
      edited('stop_times.txt', ',101,20', ',999,20'),
      'stop_times.txt, row 3: stop_id "999" is not defined',
    ],
    [
      edited('stop_times.txt', '07:20:00,07:20:00', ','),
      'trip "back" has no time at its first or last stop',
    ],
    [
      edited('calendar.txt', '20300430', '20300431'),
      'calendar.txt, row 2: end_date "20300431" is not a date',
    ],
    [
      edited('agency.txt', 'Asia/Tokyo', 'Japan time'),
      'agency.txt, row 2: Invalid time zone',
    ],
    [
      edited('trips.txt', '島"', '島'),
      'trips.txt, row 3: the row is too long, or a quote is not closed',
    ],
    [
      { 'stops.txt': `stop_id\n"${'x'.repeat(500_000)}` },
      'stops.txt, row 2: the row is too long',
    ],
    [edited('calendar.txt', '\n', '\r'), 'lines must end in LF or CRLF'],
    [{ 'stops.txt': '\n'.repeat(1_000_002) }, 'at most 1000000 rows'],
    [
      {
        'frequencies.txt':
          'trip_id,start_time,end_time,headway_secs\nrapid,09:00:00,10:00:00,0',
      },
      'frequencies.txt, row 2: headway_secs is 0',
    ],
    [
      edited('trips.txt', 'weekday,night', 'holiday,morning'),
      'trips.txt, row 4: "morning" is defined twice',
    ],
    [
      edited('stop_times.txt', ',101,20', ',101,10'),
      'trip "morning" has two stops with stop_sequence 10',
    ],
    [
      edited('calendar.txt', 'weekday,1', 'weekday,TRUE'),
      'calendar.txt, row 2: monday "TRUE" is not a whole number',
    ],
    [
      edited('routes.txt', 'route_id,', 'route_id;'),
      'route_id is empty, or is not in the comma-separated header',
    ],
    [
      edited('trips.txt', 'night', 'x'.repeat(256)),
      'is not an id of up to 255 characters',
    ],
    [
      {
        'frequencies.txt':
          'trip_id,start_time,end_time,headway_secs\nrapid,00:00:00,24:00:00,1',
      },
      'frequencies.txt, row 2: a trip may run at most 5000 times a day',
    ],
    [
      edited(
        'stop_times.txt',
        'back,,,101,2,\n',
        'back,,,101,2,\n'.repeat(100_000),
      ),
      'a trip may have at most 1000 stops',
    ],
  ])(
    'refuses a faulty feed with file, row and cause (%#)',
    async (changes, cause) => {
      await expect(read(changes)).rejects.toThrow(cause);
    },
  );

  it('refuses a table past the size limit without opening it', async () => {
    const files = feedOfTexts(SMALL_FEED).set('stop_times.txt', {
      size: 2 ** 30,
      open: () => Promise.reject(new Error('opened')),
    });
    await expect(tripsOf(files)).rejects.toThrow(
      'stop_times.txt is larger than 200 MB',
    );
  });

  it('stops reading a location at its size limit', async () => {
    const path = join(folder, 'large.bin');
    await writeFile(path, Buffer.alloc(2 ** 20 + 1));
    await expect(
      readLocation(path, { maxBytes: 2 ** 20, signal }),
    ).rejects.toThrow('larger than 1 MB');
  });

  it('lets other work run while it reads, and stops when told to', async () => {
    const control = new AbortController();
    const reading = readSchedule(feedOfTexts(SMALL_FEED), control.signal);
    setImmediate(() => control.abort());
    await expect(reading).rejects.toThrow('aborted');
  });
});

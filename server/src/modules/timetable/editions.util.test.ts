import { describe, expect, it } from 'vitest';
import {
  editionsFrom,
  type FeedTexts,
  noonFeed,
  readTraffic,
  sampleNetwork,
} from '../../../test/support/gtfs-feed';
import { departuresOn } from './departure.util';
import { stillInUse } from './editions.util';

const TODAY = '2030-04-02';

async function listed(feeds: FeedTexts[], stationId: string) {
  const { stationById, zone } = sampleNetwork;
  const editions = await editionsFrom(...feeds);
  const day = departuresOn(editions, stationById.get(stationId)!, TODAY, zone);
  return day.noTimetable
    ? 'none'
    : day.departures.map(one => one.time).join(' ');
}

/** Adds a 09:00 train with a calendar of its own. */
function merged(feed: FeedTexts, dates: string, from: string, to: string) {
  feed['calendar.txt'] += `\nother,1,1,1,1,1,1,1,${dates}`;
  feed['trips.txt'] += '\nlocal,other,short';
  feed['stop_times.txt'] +=
    `\nshort,1,9:00,9:00,${from}\nshort,2,9:05,9:05,${to}`;
  return feed;
}

describe('the dates of a feed', () => {
  const at = (time: string, dates: string, declared?: string) => ({
    ...noonFeed([`${time},${time},k1`, '25:00,25:00,kinashi'], dates),
    ...(declared && {
      'feed_info.txt': `feed_start_date,feed_end_date\n${declared}`,
    }),
  });
  const old = at('12:05', '20300301,20301231');
  const holidays = {
    'calendar_dates.txt':
      'service_id,date,exception_type\ndaily,20300101,1\ndaily,20301103,1',
  };

  it.each([
    ['has ended', [at('12:05', '20300301,20300401')], 'none'],
    ['has not begun', [at('12:05', '20300403,20300430')], 'none'],
    [
      'says that no train runs',
      [at('12:05', '20300301,20300401', ',20300430')],
      '',
    ],
    ['starts tomorrow', [at('12:07', '20300403,20300430'), old], '12:05'],
    [
      'starts tomorrow, but lists past holidays',
      [{ ...at('12:07', '20300403,20300430'), ...holidays }, old],
      '12:05',
    ],
    [
      'has ended, but lists later holidays',
      [{ ...at('12:05', '20300301,20300401'), ...holidays }],
      'none',
    ],
    ['starts today', [at('12:07', '20300402,20300430'), old], '12:07'],
    [
      'is declared from tomorrow',
      [at('12:07', '20300301,20300430', '20300403,'), old],
      '12:05',
    ],
    [
      'is declared from tomorrow, with no other',
      [at('12:07', '20300301,20300430', '20300403,')],
      '12:07',
    ],
    [
      'has ended sooner than the one before',
      [at('12:07', '20300315,20300401'), old],
      'none',
    ],
    [
      "follows a feed's last night",
      [at('12:07', '20300402,20300430'), at('24:07', '20300301,20301231')],
      '00:07 12:07',
    ],
  ])('when it %s', async (_, feeds, expected) => {
    expect(await listed(feeds, 'kozai')).toBe(expected);
  });

  it("ends for one company's stations while another's go on", async () => {
    const feed = merged(
      noonFeed(undefined, '20300301,20300401'),
      '20300301,20300430',
      'kinashi',
      'hashioka',
    );
    expect(await listed([feed], 'kozai')).toBe('none');
    expect(await listed([feed], 'kinashi')).toBe('09:00');
  });

  it("starts for one company's lines later than for another's", async () => {
    const next = merged(
      at('12:07', '20300408,20300430'),
      '20300301,20300430',
      'k2',
      'takamatsu',
    );
    expect(await listed([next, old], 'kozai')).toBe('09:00 12:05');

    const editions = await editionsFrom(next, old);
    const traffic = await readTraffic(editions, {
      now: Date.parse(TODAY),
      updates: ['noon', 'short'].map(tripId => ({
        trip: { tripId, startDate: '20300402' },
        delay: 60,
      })),
    });
    expect(traffic('kozai').changes.map(one => one.departsAt)).toEqual([
      '2030-04-02T03:05:00.000Z',
      '2030-04-02T00:00:00.000Z',
    ]);
    expect(stillInUse(editions.all, TODAY)).toHaveLength(2);
    expect(stillInUse(editions.all, '2030-04-15')).toHaveLength(1);
  });

  it.each([
    ['20300405', ''],
    ['20300420', 'none'],
  ])('pauses between two calendars until %s', async (resumes, expected) => {
    const feed = merged(
      noonFeed(undefined, '20300301,20300331'),
      `${resumes},20300430`,
      'k1',
      'kinashi',
    );
    expect(await listed([feed], 'kozai')).toBe(expected);
  });
});

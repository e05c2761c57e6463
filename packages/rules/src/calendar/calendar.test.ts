import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { PROCESS_ZONES, readExamples } from '../../test/examples';
import { ageOn, isChildOn, schoolYearOf } from './age.util';
import { addDays, daysBetween, passEndDate, saleWindow } from './date.util';
import { localDate, localTime, startOfLocalDay, zoneDuring } from './zone.util';

const DAY_MS = 86_400_000;
const at = Date.parse;

// Santiago's clocks skip midnight.
describe.each([...PROCESS_ZONES, 'America/Santiago'])('in %s', timeZone => {
  beforeAll(() => void vi.stubEnv('TZ', timeZone));
  afterAll(() => void vi.unstubAllEnvs());

  it('runs in that zone', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  it.each(
    readExamples<'valid_from' | 'term_months' | 'valid_to'>('pass_end_dates'),
  )(
    'a pass from $valid_from for $term_months months ends on $valid_to',
    row => {
      expect(passEndDate(row.valid_from, Number(row.term_months))).toBe(
        row.valid_to,
      );
    },
  );

  it('counts days across clock changes and leap days', () => {
    for (let days = -400; days <= 800; days += 1) {
      const date = new Date(at('2027-01-01') + days * DAY_MS)
        .toISOString()
        .slice(0, 10);
      expect([
        addDays('2027-01-01', days),
        daysBetween('2027-01-01', date),
      ]).toEqual([date, days]);
    }
    expect(saleWindow('2028-02-01', 30)).toEqual({
      firstDate: '2028-02-01',
      lastDate: '2028-03-02',
    });
  });

  it.each([
    ['2015-04-01', '2027-03-31'],
    ['2015-04-02', '2028-03-31'],
    ['2015-01-01', '2027-03-31'],
    ['2016-02-29', '2028-03-31'],
  ])('someone born on %s is a child until %s', (birthDate, lastDay) => {
    expect(isChildOn(birthDate, lastDay)).toBe(true);
    expect(isChildOn(birthDate, addDays(lastDay, 1))).toBe(false);
  });

  it('reads the railway’s day and time, not the process’s', () => {
    const tokyo = [{ since: 0, minutes: 540 }];
    expect(localDate(at('2027-03-31T14:59:59.999Z'), tokyo)).toBe('2027-03-31');
    expect(localDate(at('2027-03-31T15:00:00Z'), tokyo)).toBe('2027-04-01');
    expect(localTime(at('2027-03-31T15:04:05Z'), tokyo)).toBe('00:04:05');
    expect(startOfLocalDay('2027-04-01', tokyo)).toBe(
      at('2027-03-31T15:00:00Z'),
    );
  });
});

it('counts ages and school years', () => {
  const days = ['2027-02-28', '2027-03-01', '2028-02-28', '2028-02-29'];
  expect(days.map(day => ageOn('2000-02-29', day))).toEqual([26, 27, 27, 28]);
  expect(['2027-03-31', '2027-04-01'].map(schoolYearOf)).toEqual([2026, 2027]);
});

describe('a railway whose clocks change at midnight', () => {
  const zone = [
    { since: 0, minutes: -180 },
    { since: at('2027-04-04T03:00:00Z'), minutes: -240 },
    { since: at('2027-09-05T04:00:00Z'), minutes: -180 },
  ];

  it('starts each day at its first instant', () => {
    for (
      let date = '2027-04-01';
      date < '2027-09-10';
      date = addDays(date, 1)
    ) {
      const start = startOfLocalDay(date, zone);
      expect([localDate(start - 1, zone), localDate(start, zone)]).toEqual([
        addDays(date, -1),
        date,
      ]);
    }
    expect(localTime(startOfLocalDay('2027-09-05', zone), zone)).toBe(
      '01:00:00',
    );
  });

  it('keeps only the offsets that a period needs', () => {
    expect(zoneDuring(zone, at('2027-05-01'), at('2027-06-01'))).toEqual([
      zone[1],
    ]);
    expect(zoneDuring(zone, at('2027-05-01'), at('2027-10-01'))).toEqual(
      zone.slice(1),
    );
  });
});

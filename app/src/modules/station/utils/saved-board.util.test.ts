import type { DepartureChange, StationDay } from '@railticket/contract';
import { boardTrains, nextTrains } from '@railticket/rules';
import { savedBoard } from './saved-board.util';
import { dayOn, type SavedTimetable, withDay } from './saved-timetable.util';
import { timetablePage } from './timetable-page.util';

const zone = [{ since: 0, minutes: 540 }];
const [TODAY, TOMORROW] = ['2030-04-01', '2030-04-02'];
const ms = (time: string, date = TODAY) =>
  Date.parse(`${date}T${time}:00+09:00`);
const instant = (time: string, date = TODAY) =>
  new Date(ms(time, date)).toISOString();
const named = { name: '高知', nameEn: 'Kōchi' };

const day = (date: string, times: string[]): StationDay => ({
  station: {
    ...named,
    id: 'kochi',
    kana: 'こうち',
    numbers: [],
    operator: 'main',
  },
  date,
  pattern: times.join(),
  sample: false,
  strips: [],
  directions: [{ id: 'up', line: null, toward: named }],
  departures: times.map(time => ({
    stationId: 'kochi',
    tripId: time,
    time,
    departsAt: instant(time, date),
    destination: '窪川',
    destinationEn: 'Kubokawa',
    trainType: '普通',
    trainTypeEn: 'Local',
    directionId: 'up',
  })),
});

const days = [
  day(TODAY, ['08:00', '08:10', '08:20']),
  day(TOMORROW, ['00:07', '08:00']),
];
const saved = days.reduce<SavedTimetable>(withDay, { days: [], patterns: {} });
const change = (
  time: string,
  what: Partial<DepartureChange>,
): DepartureChange => ({
  tripId: time,
  departsAt: instant(time),
  delayMin: 0,
  cancelled: false,
  ...what,
});

describe('the next trains', () => {
  const planned = days.flatMap(one => one.departures);
  const nextTwo = (time: string, ...changes: DepartureChange[]) =>
    nextTrains(boardTrains(planned, { changes }), ms(time), 2)
      .map(train => `${train.time}+${train.delayMin}`)
      .join(' ');

  it('keeps a train through the minute in which it leaves', () => {
    expect(nextTwo('08:00')).toBe('08:00+0 08:10+0');
    expect(nextTwo('08:01')).toBe('08:10+0 08:20+0');
  });

  it('keeps a late train until it is expected to leave', () => {
    expect(nextTwo('08:05', change('08:00', { delayMin: 5 }))).toBe(
      '08:00+5 08:10+0',
    );
  });

  it('does not let a very late train hide one that leaves before it', () => {
    expect(nextTwo('07:00', change('08:00', { delayMin: 15 }))).toBe(
      '08:10+0 08:00+15',
    );
  });

  it("runs on into tomorrow, without today's delays", () => {
    expect(nextTwo('08:25', change('08:00', { delayMin: 5 }))).toBe(
      '00:07+0 08:00+0',
    );
  });

  it('shows a few cancelled trains beside two that run', () => {
    const all = ['08:00', '08:10', '08:20'].map(time =>
      change(time, { cancelled: true }),
    );
    expect(nextTwo('07:00', ...all)).toBe('08:00+0 08:10+0 00:07+0 08:00+0');
  });
});

describe('the saved timetable', () => {
  it('serves any date that the server gave its pattern', () => {
    const patterns = { '2030-04-04': days[0]!.pattern! };
    const thursday = dayOn({ ...saved, patterns }, '2030-04-04');
    expect(thursday?.savedDate).toBeUndefined();
    expect(thursday?.departures[0]?.departsAt).toBe(
      instant('08:00', '2030-04-04'),
    );
  });

  it('lends the same weekday to a later date, or else the latest day, and says so', () => {
    const lender = (today: string) =>
      savedBoard(saved, { today, minuteMs: ms('07:00', today) }, 1)?.savedDate;
    expect(lender(TODAY)).toBeUndefined();
    expect(lender('2030-04-08')).toBe(TODAY);
    expect(lender('2030-04-10')).toBe(TOMORROW);
  });

  it('reads the two days that the first release saved, which have no pattern', () => {
    const old = days.map(one => ({ ...one, pattern: undefined }));
    expect(dayOn({ days: old, patterns: {} }, TODAY)).toEqual(old[0]);
  });

  it('does not grow as timetables change', () => {
    const after = Array.from({ length: 30 }, (_, minute) =>
      day(TOMORROW, [`09:${minute + 10}`]),
    ).reduce(withDay, saved);
    expect(after.days.length).toBeLessThan(10);
    expect(dayOn(after, TODAY)).toEqual(days[0]);
  });
});

describe("a day's list", () => {
  const list = (
    date: string,
    minuteMs: number,
    ...changes: DepartureChange[]
  ) =>
    timetablePage(
      {
        saved,
        minuteMs,
        zone,
        news: { changes },
        dayBefore: date === TOMORROW ? days[0] : undefined,
      },
      { date, withEarlier: false },
    )?.rows.map(({ train, nextDay }) => train.time + (nextDay ? '*' : ''));

  it('ends with the trains after midnight', () => {
    expect(list(TODAY, ms('08:15'))).toEqual(['08:20', '00:07*']);
    expect(list(TODAY, ms('23:45'))).toEqual(['00:07*']);
  });

  it('starts with a late train that was due before midnight, until it leaves', () => {
    const late = change('08:20', { delayMin: 945 });
    expect(list(TOMORROW, ms('00:05', TOMORROW), late)?.[0]).toBe('08:20');
    expect(list(TOMORROW, ms('00:06', TOMORROW), late)?.[0]).toBe('00:07');
  });
});

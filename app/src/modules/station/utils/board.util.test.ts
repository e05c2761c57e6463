import type { DepartureChange, StationDay } from '@railticket/contract';
import type { SavedDays } from '../store/station-cache.slice';
import { boardRows, nextTrains } from './board.util';

const instant = (date: string, time: string) =>
  new Date(`${date}T${time}:00+09:00`).toISOString();
const named = { name: '高知', nameEn: 'Kōchi' };
const direction = { id: 'up', line: null, toward: named };

const day = (date: string, times: string[]): StationDay => ({
  station: {
    ...named,
    id: 'kochi',
    kana: 'こうち',
    numbers: [],
    operator: 'main',
  },
  date,
  sample: false,
  strips: [],
  directions: [direction],
  departures: times.map(time => ({
    stationId: 'kochi',
    tripId: time,
    time,
    departsAt: instant(date, time),
    destination: '窪川',
    destinationEn: 'Kubokawa',
    trainType: '普通',
    trainTypeEn: 'Local',
    directionId: 'up',
  })),
});

const [TODAY, TOMORROW] = ['2030-04-01', '2030-04-02'];
const days: SavedDays = [
  day(TODAY, ['08:00', '08:10', '08:20']),
  day(TOMORROW, ['08:00', '09:00']),
];
const change = (
  time: string,
  what: Partial<DepartureChange>,
): DepartureChange => ({
  tripId: time,
  departsAt: instant(TODAY, time),
  delayMin: 0,
  cancelled: false,
  ...what,
});

function nextTwo(time: string, changes: DepartureChange[] = []) {
  const rows = [TODAY, TOMORROW].flatMap(date =>
    boardRows(days, date, changes),
  );
  return nextTrains(
    rows,
    [direction, direction],
    Date.parse(instant(TODAY, time)),
    2,
  ).flatMap(next =>
    next.rows.map(row => `${row.date.slice(-2)} ${row.time} +${row.delayMin}`),
  );
}

describe('the next trains', () => {
  it('keeps a train through the minute in which it leaves', () => {
    expect(nextTwo('08:00')).toEqual(['01 08:00 +0', '01 08:10 +0']);
    expect(nextTwo('08:01')).toEqual(['01 08:10 +0', '01 08:20 +0']);
  });

  it('keeps a late train until it is expected to leave', () => {
    expect(nextTwo('08:05', [change('08:00', { delayMin: 5 })])[0]).toBe(
      '01 08:00 +5',
    );
  });

  it('does not let a very late train hide one that leaves before it', () => {
    expect(nextTwo('07:00', [change('08:00', { delayMin: 15 })])).toEqual([
      '01 08:10 +0',
      '01 08:00 +15',
    ]);
  });

  it("runs on into tomorrow, without today's delays", () => {
    expect(nextTwo('08:15', [change('08:00', { delayMin: 5 })])).toEqual([
      '01 08:20 +0',
      '02 08:00 +0',
    ]);
  });

  it('shows a cancelled train beside two that run', () => {
    expect(
      nextTwo('07:00', [change('08:00', { cancelled: true })]),
    ).toHaveLength(3);
  });

  it('lends the last saved day to a later date, and says which it is', () => {
    expect(boardRows(days, '2030-04-09', [])[1]).toMatchObject({
      savedDate: TOMORROW,
      leavesAt: Date.parse(instant('2030-04-09', '09:00')),
    });
  });
});

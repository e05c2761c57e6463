import { describe, expect, it } from 'vitest';
import { editedPack, type Edit } from '../../../../test/support/pack-copy';
import {
  SHORT_LINE,
  discountsWith,
  pairFares,
  settingsWith,
} from '../../../../test/support/pack-edits';
import { dateIn } from './date-cell.schema';
import { loadNetwork } from './load-network.service';
import { readPack } from './read-pack.service';

type Edits = Record<string, Edit>;

const shortPack = (edits: Edits) => editedPack({ ...SHORT_LINE, ...edits });
const firstEdition = (edits: Edits) =>
  loadNetwork(shortPack(edits)).editions[0]!;
const swap = (from: string, to: string) => (text: string) =>
  text.replace(from, to);

function reportOf(edits: Edits) {
  try {
    readPack(shortPack(edits));
  } catch (error) {
    return (error as Error).message.split('\n');
  }
  return [];
}

describe('dates', () => {
  it.each([
    '2030-04-01',
    '2030/4/1',
    '2030年4月1日',
    '２０３０年０４月０１日（月）',
    '2030.4.1',
    '2030/4/1 0:00',
    '2030-04-01T00:00:00',
    '20300401',
    '令和12年4月1日',
    'R12.4.1',
  ])('%s is 1 April 2030', typed => expect(dateIn(typed)).toBe('2030-04-01'));

  it.each([
    '4/1/2030',
    '30/4/1',
    '4月1日',
    '47574',
    '2030/2/29',
    '2030/4/1 9:00',
  ])('%s is not guessed at', typed => expect(dateIn(typed)).toBeUndefined());

  it('a blackout lists days and periods, however they are separated', () => {
    const blackout =
      '2030/12/31 〜 2031/1/2、2030年5月5日\n2030-05-03, 2030/5/5';
    const { discountById } = firstEdition({
      'discount_tickets.csv': discountsWith({ blackout }),
    });
    expect(discountById.get('p0')?.calendar.blackout).toEqual([
      '2030-05-03',
      '2030-05-05',
      '2030-12-31',
      '2031-01-01',
      '2031-01-02',
    ]);
  });
});

it('reads ○ and × as yes and no, and an empty fare_km as km', () => {
  const { discountById, lines } = firstEdition({
    'discount_tickets.csv': discountsWith({ express: '○' }, { express: '×' }),
  });
  expect([...discountById.values()].map(one => one.express)).toEqual([
    true,
    false,
  ]);
  expect(lines[0]?.stops.map(stop => stop.fareKmTenths)).toEqual([0, 30]);
});

it('builds each revision on the ones before, and shares unchanged track', () => {
  const network = loadNetwork(
    shortPack({
      'revisions/2030-10-01/network.json': settingsWith({ refundFeeYen: 300 }),
      'revisions/2030-4-1/fares.csv': swap('main,3,190', 'main,3,200'),
    }),
  );
  const editions = ['2030-03-31', '2030-04-01', '2030-10-01'].map(network.on);
  expect(
    editions.map(({ fareTables, settings }) => [
      fareTables.get('main')?.oneway[0]?.price,
      settings.refundFeeYen,
    ]),
  ).toEqual([
    [190, 220],
    [200, 220],
    [200, 300],
  ]);
  expect(editions[2]?.junctionGraph).toBe(editions[0]?.junctionGraph);
  const midnight = Date.parse('2030-04-01T00:00:00+09:00');
  expect(
    [midnight - 1, midnight].map(time => network.at(time).firstDay),
  ).toEqual([null, '2030-04-01']);
});

it('takes a railway of 100 stations that has only a triangle table', () => {
  const ids = Array.from({ length: 100 }, (_, n) => `s${n}`);
  const table = (rows: string[]) => (text: string) =>
    [text.split('\n')[0], ...rows].join('\n');
  const { pairFares: fares } = firstEdition({
    'stations.csv': table(ids.map(id => `${id},${id},,,,main,,34,134,○`)),
    'lines.csv': table(['own,本線,,main,main']),
    'line_stops.csv': table(ids.map((id, km) => `own,${id},${km},,`)),
    'fares.csv': table([]),
    'pair_fares.csv': pairFares(
      ...ids.flatMap((a, far) =>
        ids
          .slice(0, far)
          .map((b, near) => `${a},${b},oneway,${100 + 10 * (far - near)},`),
      ),
    ),
  });
  expect(fares.oneway.get('s0')?.get('s99')?.adultYen).toBe(1090);
});

it.each<[string, Edit, string]>([
  [
    'pair_fares.csv',
    pairFares('a,z,oneway,100,0'),
    ', row 2: dest_id "z" is not in stations.csv',
  ],
  [
    'pair_fares.csv',
    pairFares('a,a,oneway,100,0'),
    ', row 2: origin_id and dest_id are the same',
  ],
  [
    'pair_fares.csv',
    pairFares('a,c,oneway,100,110'),
    ', row 2: partner_yen is above adult_yen',
  ],
  [
    'pair_fares.csv',
    pairFares('a,c,oneway,400,', 'c,a,oneway,400,0', 'c,a,oneway,410,'),
    ', row 4: this pair has other figures in row 2',
  ],
  [
    'discount_tickets.csv',
    discountsWith({ sale_to: '4/1/2030' }),
    ', row 2: sale_to "4/1/2030" is not a date written year first',
  ],
  [
    'discount_tickets.csv',
    discountsWith({ blackout: '2030/5/6~2030/5/3' }),
    ', row 2: blackout "2030/5/6~2030/5/3" is not a list of dates',
  ],
  [
    'discount_tickets.csv',
    discountsWith({ travel_from: '2030/5/1', travel_to: '2030/4/1' }),
    ', row 2: travel_from is after travel_to',
  ],
  [
    'lines.csv',
    () =>
      'id,name,name_en,operator,fare_table,company\nown,本線,,main,main,\nother,連絡線,,partner,gomen-nahari,tosa',
    ', row 3: company "tosa" is not among the operators',
  ],
  [
    'network.json',
    settingsWith({ support: { termsUrl: 'javascript:1' } }),
    ', row 24: support.termsUrl: must be an address',
  ],
  [
    'revisions/2030-04-01/network.json',
    settingsWith({ timeZone: 'UTC' }),
    ': a revision cannot change timeZone',
  ],
  [
    'revisions/2030-04-01/fares.csv',
    swap('240', 'free'),
    ', row 3: adult_yen "free"',
  ],
])('%s has just one fault: %#', (file, edit, fault) => {
  expect(reportOf({ [file]: edit }).slice(1)).toEqual([
    expect.stringContaining(file + fault),
  ]);
});

it('refuses a mistyped day, and names the revision that breaks an earlier file', () => {
  expect(
    reportOf({
      'revisions/2030-04-31/fares.csv': text => text,
      'revisions/2030-05-01/areas.csv': swap('kochi,', 'tosa,'),
      'revisions/2030-06-01/fares.csv': text => text,
    }).slice(1),
  ).toEqual([
    'revisions/2030-04-31: this is not a folder named for a day, like 2030-04-01',
    'stations.csv, row 4: area "kochi" is not in revisions/2030-05-01/areas.csv, with revisions/2030-05-01/',
  ]);
});

it.each([
  ['a million bad rows', 'main,3,free\n'.repeat(1_000_000)],
  ['rows that repeat', 'main,3,190\n'.repeat(1000)],
])('lists only the first hundred faults of %s', (_, rows) => {
  const [heading, ...faults] = reportOf({ 'fares.csv': text => text + rows });
  expect(heading).toContain('more than 100 faults');
  expect(faults).toHaveLength(100);
});

it('refuses a table of more than 200,000 rows', () => {
  const rows = 'a\n'.repeat(200_001);
  expect(
    reportOf({ 'barred_routes.csv': text => text + rows }).slice(1),
  ).toEqual([
    'barred_routes.csv, row 200002: the table has more than 200000 rows',
  ]);
});

import { expect, it } from 'vitest';
import { editedPack, type Edit } from '../../../../test/support/pack-copy';
import {
  SHORT_LINE,
  discountsWith,
  pairFares,
  settingsWith,
} from '../../../../test/support/pack-edits';
import { networkOf } from '../pack/load-network.service';
import { lineOf } from '../pack/pack-error.util';
import { readPack } from '../pack/read-pack.service';
import { routeDoubts, tableDoubts } from './proofread.service';

async function doubtsOf(edits: Record<string, Edit>) {
  const read = readPack(editedPack({ ...SHORT_LINE, ...edits }));
  const { editions } = networkOf(read);
  return [
    ...tableDoubts(read, editions),
    ...(await routeDoubts(read, editions)),
  ].map(lineOf);
}

const swap = (from: string | RegExp, to: string) => (text: string) =>
  text.replace(from, to);

it.each<[string, Edit, string[]]>([
  [
    'fares.csv',
    swap('main,100,2010', 'main,100,201'),
    [
      'fares.csv, row 17: adult_yen falls with distance, from ¥1,830 up to 90 km (row 16) to ¥201',
    ],
  ],
  [
    'pass_fares.csv',
    swap('5910,16790,31910', '5910,16790,3191'),
    [
      'pass_fares.csv, row 2: work_6 (¥3,191) costs less than the shorter work_3 (¥16,790)',
    ],
  ],
  [
    'pass_fares.csv',
    swap('5910,16790', '591,16790'),
    [
      'pass_fares.csv, row 2: work_3 (¥16,790) costs more by the month than work_1 (¥591)',
    ],
  ],
  [
    'pass_fares.csv',
    swap(/^.*gomen-nahari.*$/gm, ''),
    [
      'lines.csv, row 3: fare_table "gomen-nahari" has no passes in pass_fares.csv, so none is sold on its lines',
      'pass_fares.csv: 1 section with no price for the commuter pass; the shortest is 甲–丙, 6.0 km',
      'pass_fares.csv: 1 section with no price for the commuterPlus pass; the shortest is 甲–丙, 6.0 km',
    ],
  ],
  ['pass_fares.csv', swap(/^commuterPlus.*$/gm, ''), []],
  [
    'line_stops.csv',
    () =>
      'line_id,station_id,km,fare_km,express\nown,a,0,,\nown,b,3,,\nother,b,0,,\nother,c,250,,',
    [
      'fares.csv: 1 section with no price for the one-way fare; the shortest is 甲–丙, 253.0 km',
    ],
  ],
  [
    'discount_tickets.csv',
    text => text.replace('days_of_use', 'Day of use').split('\n')[0]!,
    [
      'discount_tickets.csv, row 1: column "day_of_use" is ignored; the nearest known name is days_of_use',
    ],
  ],
  [
    'barred_routes.csv',
    () => 'via_station_ids,備考',
    [
      'barred_routes.csv, row 1: column "備考" is ignored; no known name is like it',
    ],
  ],
  [
    'network.json',
    settingsWith({ passAdvanceDay: 14, support: { termUrl: '' } }),
    [
      'network.json, row 23: setting "passAdvanceDay" is ignored; the nearest known name is passAdvanceDays',
      'network.json, row 25: setting "support.termUrl" is ignored; the nearest known name is support.termsUrl',
    ],
  ],
  [
    'pair_fare.csv',
    pairFares(),
    [
      'pair_fare.csv: file "pair_fare.csv" is ignored; the nearest known name is pair_fares.csv',
    ],
  ],
  [
    'revision/2030-04-01/fares.csv',
    text => text,
    [
      'revision: folder "revision" is ignored; the nearest known name is revisions',
    ],
  ],
  [
    'pair_fares.csv',
    pairFares('a,c,oneway,40,20', 'b,c,oneway,200,200', 'a,b,express,300,100'),
    [
      'pair_fares.csv, row 2: adult_yen falls with distance, from ¥190 for 甲–乙 to ¥40',
      'pair_fares.csv, row 3: this fare is never used, since the section is refused with partnerOnlySection',
      'pair_fares.csv, row 4: partner_yen is given, but the route uses no partner track',
    ],
  ],
  [
    'discount_tickets.csv',
    discountsWith({ buy_days_ahead: 31 }, { area: 'kagawa', partner_yen: 100 }),
    [
      'discount_tickets.csv, row 2: the product is never on sale, since buy_days_ahead is above advanceDays (30)',
      'discount_tickets.csv, row 3: partner_yen is given, but no partner line lies in its areas',
    ],
  ],
])('doubts %s: %#', async (file, edit, doubts) => {
  expect(await doubtsOf({ [file]: edit })).toEqual(doubts);
});

it('says what each revision changes, and tells an inherited doubt once', async () => {
  const renamed =
    (file: string): Edit =>
    text =>
      SHORT_LINE[file]!(text).replace(/\bc,/, 'd,');
  expect(
    await doubtsOf({
      'revisions/2030-04-01/fares.csv': text =>
        text
          .replace('main,3,190', 'main,3,250')
          .replace(/gomen-nahari,3,\d+/, 'gomen-nahari,3,100'),
      'revisions/2030-05-01/areas.csv': text => text,
      'revisions/2030-06-01/stations.csv': renamed('stations.csv'),
      'revisions/2030-06-01/line_stops.csv': renamed('line_stops.csv'),
    }),
  ).toEqual([
    expect.stringContaining(
      'revisions/2030-04-01/fares.csv, row 3: adult_yen falls',
    ),
    'revisions/2030-04-01: the one-way fare changes for 2 sections; greatest rise ¥60 (甲–乙, ¥190 to ¥250); greatest fall ¥50 (甲–丙, ¥400 to ¥350)',
    'revisions/2030-05-01: no section changes price',
    ...Array(3).fill(
      expect.stringMatching(
        /^revisions\/2030-06-01: .* new or gone for 2 sections$/,
      ),
    ),
    'revisions/2030-06-01: it removes 1 station id: c',
  ]);
});

import { readdirSync } from 'node:fs';
import { localDate, localTime } from '@railticket/rules';
import Encoding from 'encoding-japanese';
import { describe, expect, it } from 'vitest';
import { editedPack, type Edit } from '../../../../test/support/pack-copy';
import { SAMPLE_NETWORK_DIR } from '../../../core/paths';
import { loadNetwork } from './load-network.service';
import { readPack } from './read-pack.service';

const TABLES = readdirSync(SAMPLE_NETWORK_DIR).filter(file =>
  file.endsWith('.csv'),
);
const packIn = (dir: string) => readPack(dir).editions[0]!.pack;
const sample = packIn(SAMPLE_NETWORK_DIR);

const readEdited = (edit: Edit) =>
  packIn(editedPack(Object.fromEntries(TABLES.map(file => [file, edit]))));

const swap = (from: string | RegExp, to: string) => (text: string) =>
  text.replace(from, to);

describe('tables as a spreadsheet saves them', () => {
  it.each<[string, Edit]>([
    [
      'a byte order mark and CRLF',
      text => `\ufeff${text.replaceAll('\n', '\r\n')}`,
    ],
    ['mixed line ends', swap('\n', '\r\n')],
    [
      'UTF-16 with tabs',
      text => Buffer.from(`\ufeff${text.replaceAll(',', '\t')}`, 'utf16le'),
    ],
    [
      'semicolons and decimal commas',
      text => text.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2'),
    ],
    [
      'TRUE and FALSE',
      text => text.replace(/\b(true|false)\b/g, word => word.toUpperCase()),
    ],
    ['keywords in capitals', swap(/,general,/g, ',General,')],
    ['12 for 12.0', swap(/\.0\b/g, '')],
    ['a formula’s noise', swap(/,3\.4,/g, ',3.4000000000000004,')],
    ['thousands and yen signs', swap(/,(\d+)(\d{3})$/gm, ',"¥$1,$2"')],
    ['full-width digits', swap(/,190$/gm, ',１９０円')],
    [
      'a header in capitals',
      text => text.replace(/^.*/, header => header.toUpperCase()),
    ],
    ['empty rows', swap(/\n/g, '\n,,\n\n')],
    ['a title above the header', text => `運賃表; 2027年, 改定\n\n${text}`],
    ['padded and quoted cells', swap(/[^,\n]+/g, '" $&　"')],
    ['added columns', swap(/^.+$/gm, 'memo,$&,,')],
  ])('reads %s like clean ones', (_, edit) => {
    expect(readEdited(edit)).toEqual(sample);
  });

  it('reads Shift_JIS, with the kanji that Windows adds to it', () => {
    const encodable = (text: string) =>
      text.replace(/[^\p{ASCII}\u3000-\uffff]/gu, '-');
    const pack = readEdited(text => {
      const bytes = Encoding.convert(
        Encoding.stringToCode(encodable(text)),
        'SJIS',
        'UNICODE',
      );
      const windowsTaka = Buffer.from(bytes)
        .toString('latin1')
        .replace('takamatsu,\x8d\x82', 'takamatsu,\xfb\xfc');
      return Buffer.from(windowsTaka, 'latin1');
    });
    expect(pack.stations[0]?.name).toBe('髙松');
    pack.stations[0]!.name = '高松';
    expect(pack).toEqual(readEdited(encodable));
  });

  it('takes bands in any order', () => {
    const reverse = (text: string) => {
      const [header, ...rows] = text.split('\n');
      return [header, ...rows.reverse()].join('\n');
    };
    expect(packIn(editedPack({ 'fares.csv': reverse }))).toEqual(sample);
  });
});

describe('a faulty pack', () => {
  const faultsOf = (edits: Record<string, Edit>) => {
    try {
      packIn(editedPack(edits));
    } catch (error) {
      return (error as Error).message.split('\n').slice(1);
    }
    return [];
  };

  it.each<[string, Edit, string]>([
    [
      'line_stops.csv',
      swap('yosan,kozai,3.4', 'yosan,kozai,3.45'),
      'row 3: km "3.45" is not a distance',
    ],
    [
      'line_stops.csv',
      swap('kinashi,6.1', 'kinashi,3.3'),
      'row 4: km runs backwards, from 3.4 to 3.3',
    ],
    [
      'line_stops.csv',
      swap('kinashi,6.1,6.1', 'kinashi,6.1,3'),
      'row 4: fare_km runs backwards',
    ],
    [
      'line_stops.csv',
      swap('kinashi,6.1', 'kinashi,3.4'),
      'row 4: km 3.4 is the same',
    ],
    [
      'line_stops.csv',
      swap('3.4,pass', '3.4,maybe'),
      'row 3: express "maybe" is not stop or pass',
    ],
    [
      'fares.csv',
      swap('main,6,240', 'main,6,two hundred'),
      'row 3: adult_yen "two hundred" is not whole yen',
    ],
    [
      'fares.csv',
      swap('main,6,240', 'main,6,1,240'),
      'row 3: "240" is beyond the last column',
    ],
    [
      'fares.csv',
      swap('main,6,240', 'main,6,2.000'),
      'row 3: adult_yen "2.000" is not whole yen',
    ],
    [
      'fares.csv',
      swap('main,6,240', 'main,6,-240'),
      'row 3: adult_yen "-240" is not whole yen',
    ],
    ['fares.csv', swap('main,6,240', 'main,6,'), 'row 3: adult_yen is empty'],
    [
      'fares.csv',
      swap('main,6,', 'main,3.0,'),
      'row 3: fare_table "main", up_to_km "3.0" is also in row 2',
    ],
    [
      'fares.csv',
      swap('main,6,', 'mian,6,'),
      'row 3: fare_table "mian" is not in lines.csv',
    ],
    [
      'fares.csv',
      swap('main,6,', 'main,"6,'),
      'row 3: a quotation mark is not closed',
    ],
    [
      'fares.csv',
      swap('adult_yen', 'price'),
      'row 1: the header lacks adult_yen',
    ],
    [
      'lines.csv',
      swap('Line,main,main', 'Line,main,other'),
      'row 2: fare_table "other" is not in fares.csv',
    ],
    [
      'lines.csv',
      text => `${text}new,新線,New Line,main,main`,
      'row 16: line "new" has fewer than two stops',
    ],
    [
      'stations.csv',
      text => `${text}new,新,しん,Shin,,main,,34,134,true`,
      'row 301: station "new" is on no line',
    ],
    [
      'stations.csv',
      text => text + text.split('\n')[1],
      'row 301: id "takamatsu" is also in row 2',
    ],
    [
      'stations.csv',
      swap('34.350754', '134.04'),
      'row 2: lat "134.04" is not degrees',
    ],
    [
      'stations.csv',
      swap('高松', '高松\0'),
      'row 2: name "高松\\u0000" is longer than 200 characters or has',
    ],
    [
      'pass_fares.csv',
      swap('5910', '5.9E+03'),
      'row 2: work_1 "5.9E+03" is not whole yen',
    ],
    ['stations.csv', () => null, 'the file is missing'],
    [
      'stations.csv',
      () => Uint8Array.of(0x50, 0x4b, 3, 4, 0xff, 0xfe, 0xfd),
      'not text in UTF-8 or Shift_JIS',
    ],
    [
      'barred_routes.csv',
      text => `${text}kochi atlantis,`,
      'row 2: via_station_ids "atlantis" is not in stations.csv',
    ],
    [
      'barred_routes.csv',
      text => `${text}\x1b[0m`,
      'row 2: via_station_ids "\\u001b[0m" is not in stations.csv',
    ],
    [
      'fares.csv',
      swap(/^main,60,.*/m, 'main,60,free'),
      'row 13: adult_yen "free"',
    ],
    [
      'discount_tickets.csv',
      swap(/youth,,25,,,\d+,/, 'youth,,25,,,3,750,'),
      'row 6: child_yen is above adult_yen',
    ],
    [
      'discount_tickets.csv',
      swap('takamatsu,tokushima', 'takamatsu,'),
      'row 13: a bundle needs both',
    ],
    [
      'discount_tickets.csv',
      swap('youth,,25', 'youth,30,25'),
      'row 6: min_age is above max_age',
    ],
    [
      'network.json',
      swap('Asia/Tokyo', 'Shikoku'),
      'row 3: timeZone: must be a zone',
    ],
    ['network.json', swap('"maxRoutes": 4,', ''), 'maxRoutes: is missing'],
    [
      'network.json',
      swap('"maxRoutes": 4,', '"maxRoutes": 4'),
      'row 16: not JSON',
    ],
  ])('%s has just one fault: %#', (file, edit, fault) => {
    const faults = faultsOf({ [file]: edit });
    expect(faults).toEqual([expect.stringContaining(fault)]);
    expect(faults[0]?.startsWith(file)).toBe(true);
  });

  it('has all its faults listed at once, by the rows that a spreadsheet shows', () => {
    expect(
      faultsOf({
        'line_stops.csv': text =>
          `停車駅\n\n${text.replace('kozai', 'kouzai')}`,
        'stations.csv': swap('Y02,main', 'Y02,partner'),
        'express_charges.csv': swap('450', '四百五十'),
      }),
    ).toEqual([
      expect.stringContaining(
        'express_charges.csv, row 2: adult_yen "四百五十"',
      ),
      'line_stops.csv, row 5: station_id "kouzai" is not in stations.csv',
      expect.stringContaining(
        'line_stops.csv, row 6: partner station "kinashi"',
      ),
      'stations.csv, row 3: station "kozai" is on no line',
    ]);
  });
});

it('reads the invoice registration number as people write it', () => {
  const edit = swap('{', '{"registrationNumber": "ｔ1-2345-6789-0123",');
  expect(
    packIn(editedPack({ 'network.json': edit })).settings.registrationNumber,
  ).toBe('T1234567890123');
});

it('follows the summer time of the pack’s zone', () => {
  const edit = swap('Asia/Tokyo', 'America/Los_Angeles');
  const { zone } = loadNetwork(editedPack({ 'network.json': edit }));
  const change = Date.parse('2031-03-09T10:00:00Z');
  expect([change - 1000, change].map(ms => localTime(ms, zone))).toEqual([
    '01:59:59',
    '03:00:00',
  ]);
  expect(localDate(Date.parse('2031-07-01T06:59:00Z'), zone)).toBe(
    '2031-06-30',
  );
});

import type { Wording } from '../../../shared/utils/wording.util';
import { platformWords, trainWords } from './train-wording.util';

const wording = {
  t: (_key: string, values: object) => `<${Object.values(values)}>`,
  name: ({ name }: { name: string }) => name,
} as unknown as Wording;

const bound = (destination: string) =>
  trainWords(
    { destination, destinationEn: '', trainType: '', trainTypeEn: '' },
    wording,
  ).bound;

it.each([
  '香西行き',
  '香西行',
  '香西ゆき',
  '高松方面',
  '多度津止まり',
  '松山行（伊予長浜経由）',
  '外回り',
  'For Kōzai',
  'to Kōzai',
  'Westbound',
])('leaves the sign %s as written', sign => expect(bound(sign)).toBe(sign));

it.each(['香西', '行橋', 'Tokushima', 'Forest Hill'])(
  'words the place %s',
  place => expect(bound(place)).toBe(`<${place}>`),
);

it('words a platform only if the feed has not', () => {
  expect(platformWords('2', wording)).toBe('<2>');
  expect(platformWords('2番線', wording)).toBe('2番線');
});

import { missingFrom, printableText } from './printable-text.util';

const font = new Set([...'Nguyễn ukasz葛\ufa19민'].map(c => c.codePointAt(0)));
const has = (code: number) => font.has(code);

it.each([
  ['Nguyễn'.normalize('NFD'), 'Nguyễn', []],
  ['민'.normalize('NFD'), '민', []],
  ['葛\u{e0100}\ufa19', '葛\u{e0100}\ufa19', []],
  ['Łukasz Ł😀', '[U+0141]ukasz [U+0141][U+1F600]', [0x141, 0x1f600]],
])('prints %s', (text, printed, missing) => {
  expect(printableText(text, has)).toBe(printed);
  expect(missingFrom(text, has)).toEqual(missing);
});

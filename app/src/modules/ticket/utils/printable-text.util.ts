const LETTER_WITH_MARKS = /[\p{Script=Latin}\p{Script=Cyrillic}ぁ-ヾ]\p{M}+/gu;
const HANGUL_JAMO = /[\u1100-\u11ff]+/g;
const VARIATION_SELECTOR = /[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/u;

type Has = (code: number) => boolean;

const codeOf = (character: string) => character.codePointAt(0)!;

const numbered = (character: string) =>
  `[U+${codeOf(character).toString(16).toUpperCase().padStart(4, '0')}]`;

/** The PDF library loses separate accents. Composing kanji would swap some for look-alikes. */
const composed = (text: string) => [
  ...text
    .replace(LETTER_WITH_MARKS, letter => letter.normalize('NFC'))
    .replace(HANGUL_JAMO, syllables => syllables.normalize('NFC')),
];

const prints = (character: string, has: Has) =>
  has(codeOf(character)) || VARIATION_SELECTOR.test(character);

/** The code points of `text` that a font lacks, each once. */
export const missingFrom = (text: string, has: Has) =>
  [...new Set(composed(text))].filter(each => !prints(each, has)).map(codeOf);

/** Text for fonts with gaps: a character that they lack is given by its Unicode number. */
export const printableText = (text: string, has: Has) =>
  composed(text)
    .map(character =>
      prints(character, has) ? character : numbered(character),
    )
    .join('');

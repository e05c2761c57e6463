import { toHiragana, toRomaji } from 'wanakana';

const KANJI_VARIANTS: Record<string, string> = {
  髙: '高',
  﨑: '崎',
  嵜: '崎',
  濱: '浜',
  邊: '辺',
  邉: '辺',
  澤: '沢',
  德: '徳',
  嶋: '島',
};

/** Width, case, script of kana, accents, punctuation and variant kanji no longer differ. */
export function writtenKey(text: string) {
  const plain = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[ァ-ー]+/g, kana => toHiragana(kana, { passRomaji: true }));
  return plain
    .replace(/\p{Script=Han}/gu, kanji => KANJI_VARIANTS[kanji] ?? kanji)
    .replace(/(?<=\p{Script=Han})[ヶヵゖゕが]/gu, 'け')
    .replace(/[ヶゖ]/g, 'け')
    .replace(/(.)々/gu, '$1$1');
}

/** Hepburn, Kunrei and keyboard spellings, each brought to one. */
const SPELLINGS: [RegExp, string][] = [
  [/sy/g, 'sh'],
  [/si/g, 'shi'],
  [/[tc]y/g, 'ch'],
  [/ti/g, 'chi'],
  [/tu/g, 'tsu'],
  [/(?<![sc])hu/g, 'fu'],
  [/[zjd]y/g, 'j'],
  [/[zd]i/g, 'ji'],
  [/du/g, 'zu'],
  [/cch/g, 'tch'],
  [/m(?=[bmp])/g, 'n'],
  [/nn+/g, 'n'],
  [/oh(?![aiueoy])/g, 'o'],
  [/o[ou]+/g, 'o'],
  [/([aiue])\1+/g, '$1'],
  // Station numbers: Y1 is Y01.
  [/(?<!\d)0+(?=\d)/g, ''],
];

/** A written key in Latin letters, in which long vowels and ways of spelling no longer differ. */
export const spokenKey = (key: string) =>
  SPELLINGS.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    romanised(key),
  );

export const romanised = (key: string) =>
  /[ぁ-ゖ]/.test(key) ? toRomaji(key).replace(/['-]/g, '') : key;

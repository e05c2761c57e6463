import { toHiragana, toRomaji } from 'wanakana';

/** Old and variant forms, each before the usual one; and the kanji that are read の. */
const KANJI_VARIANTS = new Map(
  '髙高 﨑崎 嵜崎 濱浜 邊辺 邉辺 澤沢 德徳 嶋島 嶌島 豫予 條条 國国 廣広 櫻桜 瀧滝 龍竜 舘館 峯峰 冨富 惠恵 眞真 榮栄 龜亀 淺浅 萬万 藏蔵 讚讃 關関 驛駅 之の 乃の'
    .split(' ')
    .map(pair => [...pair] as [string, string]),
);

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
    .replace(/\p{Script=Han}/gu, kanji => KANJI_VARIANTS.get(kanji) ?? kanji)
    .replace(/(?<=\p{Script=Han})[ヶヵゖゕが]/gu, 'け')
    .replace(/[ヶゖ]/g, 'け')
    .replace(/(.)々/gu, '$1$1');
}

/** A written key without the joining kana that some spell and some do not: 三ノ宮 is 三宮. */
export const bareKey = (key: string) =>
  key.replace(/(?<=\p{Script=Han})[のけつっ](?=\p{Script=Han})/gu, '');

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

const LETTER_WITH_MARKS = /[\p{Script=Latin}ぁ-ヾ]\p{M}+/gu;
const VARIATION_SELECTOR = /[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/u;

const numbered = (character: string) =>
  `[U+${character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')}]`;

/** Text for a font with gaps: a character that it lacks is given by its Unicode number. */
export function printableText(text: string, has: (code: number) => boolean) {
  // The PDF library loses separate accents. Composing kanji would swap some for look-alikes.
  const composed = text.replace(LETTER_WITH_MARKS, letter =>
    letter.normalize('NFC'),
  );
  const printed = [...composed]
    .map(character =>
      has(character.codePointAt(0)!) || VARIATION_SELECTOR.test(character)
        ? character
        : numbered(character),
    )
    .join('');
  return { printed, whole: printed === composed };
}

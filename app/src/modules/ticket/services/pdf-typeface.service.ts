import fontkit from '@cantoo/fontkit';
import type { Color, PDFDocument, PDFFont, PDFPage } from '@cantoo/pdf-lib';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { MAX_FONT_CHARACTERS, findFonts } from '@railticket/contract';
import { send } from '../../../core/api.service';
import { readFontBytes } from '../../../core/font-file.service';
import { missingFrom } from '../utils/printable-text.util';

interface Place {
  x: number;
  y: number;
  size: number;
  color?: Color;
}

/**
 * Embeds the app's own font, and the server's for whatever that lacks of `text`.
 * Only the glyphs that are drawn end up in the file.
 */
export async function embedTypeface(pdf: PDFDocument, text: string) {
  pdf.registerFontkit(fontkit);
  const fonts: { font: PDFFont; codes: Set<number> }[] = [];
  async function embed(bytes: Uint8Array) {
    const font = await pdf.embedFont(bytes, { subset: true });
    fonts.push({ font, codes: new Set(font.getCharacterSet()) });
  }
  const fontOf = (code: number) => fonts.find(({ codes }) => codes.has(code));
  const has = (code: number) => fontOf(code) !== undefined;

  await embed(await readFontBytes());
  const codePoints = missingFrom(text, has).slice(0, MAX_FONT_CHARACTERS);
  if (codePoints.length > 0) {
    const further = await send(findFonts, { body: { codePoints } });
    for (const file of further.fonts) {
      await embed(fromBase64(file));
    }
  }

  /** Stretches of a line that share a font. A variation selector stays with its character. */
  function runsOf(line: string) {
    const runs: { font: PDFFont; letters: string }[] = [];
    for (const letter of line) {
      const last = runs.at(-1);
      const { font } = fontOf(letter.codePointAt(0)!) ?? last ?? fonts[0]!;
      if (last?.font === font) {
        last.letters += letter;
      } else {
        runs.push({ font, letters: letter });
      }
    }
    return runs;
  }

  return {
    has,
    widthOf: (line: string, size: number) =>
      runsOf(line).reduce(
        (width, run) => width + run.font.widthOfTextAtSize(run.letters, size),
        0,
      ),
    draw(page: PDFPage, line: string, place: Place) {
      let { x } = place;
      for (const { font, letters } of runsOf(line)) {
        page.drawText(letters, { ...place, x, font });
        x += font.widthOfTextAtSize(letters, place.size);
      }
    },
  };
}

export type Typeface = Awaited<ReturnType<typeof embedTypeface>>;

import fontkit from '@cantoo/fontkit';
import { PDFDocument, PageSizes, grayscale } from '@cantoo/pdf-lib';
import { readFontBytes } from '../../../core/font-file.service';
import { printableText } from '../utils/printable-text.util';
import type { ReceiptText } from '../utils/receipt-text.util';
import { wrapText } from '../utils/wrap-text.util';

const [WIDTH, HEIGHT] = PageSizes.A4;
const LEFT = 72;
const RIGHT = WIDTH - 72;
const VALUE_LEFT = LEFT + 130;
const BODY = 11;
const LEADING = 1.6;
const GAP = 14;
const GREY = grayscale(0.35);

/** An A4 receipt that embeds only the glyphs it uses. `whole` is false where the font lacked some. */
export async function buildReceiptPdf(receipt: ReceiptText) {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(receipt.title);
  const font = await pdf.embedFont(await readFontBytes(), { subset: true });
  const characters = new Set(font.getCharacterSet());
  let whole = true;
  let page = pdf.addPage([WIDTH, HEIGHT]);
  let y = HEIGHT - 72;

  function nextLine(size: number) {
    y -= size * LEADING;
    if (y < 72) {
      page = pdf.addPage([WIDTH, HEIGHT]);
      y = HEIGHT - 72;
    }
  }

  function centred(text: string, size: number) {
    nextLine(size);
    const x = (WIDTH - font.widthOfTextAtSize(text, size)) / 2;
    page.drawText(text, { x, y, size, font });
  }

  function rule(thickness: number) {
    y -= GAP;
    page.drawLine({
      start: { x: LEFT, y },
      end: { x: RIGHT, y },
      thickness,
      color: GREY,
    });
  }

  function labelled({ label, value }: { label: string; value: string }) {
    const fits = (line: string) =>
      font.widthOfTextAtSize(line, BODY) <= RIGHT - VALUE_LEFT;
    const text = printableText(value, code => characters.has(code));
    whole &&= text.whole;
    y -= GAP / 2;
    for (const [index, line] of wrapText(text.printed, fits).entries()) {
      nextLine(BODY);
      if (index === 0) {
        page.drawText(label, { x: LEFT, y, size: BODY, font, color: GREY });
      }
      page.drawText(line, { x: VALUE_LEFT, y, size: BODY, font });
    }
  }

  centred(receipt.title, 24);
  if (receipt.refunded) {
    centred(receipt.refunded, 14);
  }
  y -= GAP;
  centred(receipt.amount, 32);
  y -= GAP / 2;
  centred(receipt.tax, BODY);
  y -= GAP;
  for (const [index, lines] of receipt.sections.entries()) {
    rule(index === 0 ? 1.5 : 0.5);
    lines.forEach(labelled);
  }
  if (!whole) {
    labelled(receipt.numbered);
  }
  rule(1.5);
  if (receipt.demo) {
    y -= GAP;
    centred(receipt.demo, BODY);
  }
  return { bytes: await pdf.save(), whole };
}

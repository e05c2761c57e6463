import { PDFDocument, PageSizes, grayscale } from '@cantoo/pdf-lib';
import { missingFrom, printableText } from '../utils/printable-text.util';
import type { ReceiptText } from '../utils/receipt-text.util';
import { wrapText } from '../utils/wrap-text.util';
import { embedTypeface, type Typeface } from './pdf-typeface.service';

const [WIDTH, HEIGHT] = PageSizes.A4;
const LEFT = 72;
const RIGHT = WIDTH - 72;
const VALUE_LEFT = LEFT + 130;
const BODY = 11;
const LEADING = 1.6;
const GAP = 14;
const GREY = grayscale(0.35);

const valuesOf = (receipt: ReceiptText) =>
  receipt.sections
    .flat()
    .map(({ value }) => value)
    .join('');

const printsWhole = (receipt: ReceiptText, typeface: Typeface) =>
  missingFrom(valuesOf(receipt), typeface.has).length === 0;

function addReceipt(
  pdf: PDFDocument,
  typeface: Typeface,
  receipt: ReceiptText,
) {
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
    const x = (WIDTH - typeface.widthOf(text, size)) / 2;
    typeface.draw(page, text, { x, y, size });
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

  const linesOf = (text: string, width: number) =>
    wrapText(
      printableText(text, typeface.has),
      line => typeface.widthOf(line, BODY) <= width,
    );

  function labelled({ label, value }: { label: string; value: string }) {
    const labels = linesOf(label, VALUE_LEFT - LEFT - GAP / 2);
    const values = linesOf(value, RIGHT - VALUE_LEFT);
    y -= GAP / 2;
    for (let at = 0; at < Math.max(labels.length, values.length); at++) {
      nextLine(BODY);
      const line = { y, size: BODY };
      typeface.draw(page, labels[at] ?? '', { ...line, x: LEFT, color: GREY });
      typeface.draw(page, values[at] ?? '', { ...line, x: VALUE_LEFT });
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
  if (!printsWhole(receipt, typeface)) {
    labelled(receipt.numbered);
  }
  rule(1.5);
  if (receipt.demo) {
    y -= GAP;
    centred(receipt.demo, BODY);
  }
}

/** An A4 page for each receipt. `whole` is false where no font had some character. */
export async function buildReceiptPdf(receipts: ReceiptText[]) {
  const pdf = await PDFDocument.create();
  pdf.setTitle(receipts[0]!.title);
  const typeface = await embedTypeface(pdf, receipts.map(valuesOf).join(''));
  receipts.forEach(receipt => addReceipt(pdf, typeface, receipt));
  return {
    bytes: await pdf.save(),
    whole: receipts.every(receipt => printsWhole(receipt, typeface)),
  };
}

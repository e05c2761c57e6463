import { html } from 'hono/html';
import type { Totals } from '../../books/books-summary.util';
import type { Visit } from '../desk.type';
import { booksText } from './books.text';

const WIDTH = 1100;
const HEIGHT = 240;
const LEFT = 90;
const TOP = 36;
const BOTTOM = HEIGHT - 24;
const MAX_GRID_STEPS = 4;

/** The least of 100, 200, 500, 1000… of which a few steps reach `yen`. */
function gridStep(yen: number) {
  const least = Math.max(100, yen / MAX_GRID_STEPS);
  const power = 10 ** Math.floor(Math.log10(least));
  return [1, 2, 5, 10]
    .map(factor => factor * power)
    .find(step => step >= least)!;
}

/** Each day's sales beside its refunds. */
export function dayChart({ language, words }: Visit, days: [string, Totals][]) {
  const t = booksText[language];
  const highest = Math.max(
    ...days.flatMap(([, { sale, refund }]) => [sale, -refund]),
  );
  const step = gridStep(highest);
  const steps = Math.max(1, Math.ceil(highest / step));
  const yOf = (yen: number) =>
    Math.round(BOTTOM - ((BOTTOM - TOP) * yen) / (step * steps));
  const slot = (WIDTH - LEFT) / days.length;

  const gridLine = (yen: number) =>
    html`<line x1="${LEFT}" x2="${WIDTH}" y1="${yOf(yen)}" y2="${yOf(yen)}" />
      <text x="${LEFT - 8}" y="${yOf(yen) + 4}" text-anchor="end"
        >${words.yen(yen)}</text
      >`;
  const bar = (look: string, x: number, yen: number) =>
    yen > 0 &&
    html`<rect
      class="${look}"
      x="${x}"
      y="${yOf(yen)}"
      width="${Math.round(slot / 3)}"
      height="${BOTTOM - yOf(yen)}"
      rx="2"
    />`;
  function day([date, { sale, refund }]: [string, Totals], index: number) {
    const middle = Math.round(LEFT + slot * (index + 0.5));
    return html`<g>
      <title>
        ${words.date(date)}: ${t.sale} ${words.yen(sale)}, ${t.refund}
        ${words.yen(refund)}
      </title>
      ${bar('sales', middle - Math.round(slot / 3), sale)}
      ${bar('refunds', middle + 1, -refund)}
      <text x="${middle}" y="${HEIGHT - 6}" text-anchor="middle"
        >${index + 1}</text
      >
    </g>`;
  }
  const key = (look: string, x: number, text: string) =>
    html`<rect
        class="${look}"
        x="${x}"
        y="4"
        width="12"
        height="12"
        rx="2"
      /><text x="${x + 18}" y="14">${text}</text>`;

  return html`<svg
    viewBox="0 0 ${WIDTH} ${HEIGHT}"
    role="img"
    aria-label="${t.chart}"
  >
    ${key('sales', WIDTH - 180, t.sale)} ${key('refunds', WIDTH - 90, t.refund)}
    ${Array.from({ length: steps + 1 }, (_, index) => gridLine(index * step))}
    ${days.map(day)}
  </svg>`;
}

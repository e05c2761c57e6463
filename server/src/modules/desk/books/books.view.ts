import type { Named } from '@railticket/contract';
import { addDays } from '@railticket/rules';
import type { Network } from '@railticket/rules/network';
import { html } from 'hono/html';
import { UNKNOWN_COMPANY } from '../../../core/database/tables/order.tables';
import {
  noTotals,
  type Summary,
  type Totals,
} from '../../books/books-summary.util';
import type { LoadedNetwork } from '../../network/pack/load-network.service';
import type { Page, Visit } from '../desk.type';
import { dateField } from '../form/field.view';
import { ticketText } from '../ticket/ticket.text';
import { commonText } from '../view/common.text';
import {
  aside,
  badge,
  card,
  emptyState,
  heading,
  link,
  linkButton,
  pathWith,
  table,
  type Column,
  type Content,
} from '../view/parts.view';
import { booksText } from './books.text';
import { dayChart } from './chart.view';
import { daysOf, periodPath, type Period } from './period.util';

type Line = [label: Content, totals: Totals];

const SUMS = ['sale', 'refund', 'fee', 'net', 'tax'] as const;

function totalsTable(
  { language, words }: Visit,
  title: string,
  lines: Line[],
  total?: Totals,
) {
  const t = booksText[language];
  // A partner has no part in a fee, and its net is what it is owed.
  const sums = total ? SUMS : SUMS.filter(sum => sum !== 'fee');
  return table<Line>(
    [
      { title, cell: ([label]) => label },
      {
        title: t.tickets,
        look: 'figure',
        cell: ([, { tickets }]) => tickets.toLocaleString('en'),
      },
      ...sums.map((sum): Column<Line> => ({
        title: sum === 'net' && !total ? t.owed : t[sum],
        look: 'figure',
        cell: ([, totals]) => words.yen(totals[sum]),
      })),
    ],
    lines,
    total && [t.total, total],
  );
}

function breakdowns(
  visit: Visit,
  period: Period,
  summary: Summary,
  { editions }: LoadedNetwork,
) {
  const { language, words } = visit;
  const t = booksText[language];
  const { total, byDay, byProduct, byMethod, byCompany } = summary;

  /** By the last edition of the pack that has it, or else by its key. */
  function nameOf(key: string, find: (edition: Network) => Named | undefined) {
    const named = editions.map(find).findLast(Boolean);
    return named ? words.name(named) : key;
  }
  const worded = (names: Record<string, string>, key: string) =>
    names[key] ?? key;
  function product(key: string) {
    const [, id] = /^discount:(.*)/.exec(key) ?? [];
    return id
      ? nameOf(id, ({ discountById }) => discountById.get(id))
      : worded(t.kinds, key);
  }
  const company = (key: string) =>
    key === UNKNOWN_COMPANY
      ? t.unknownCompany
      : nameOf(key, ({ settings }) => settings.operators[key]);
  const largestFirst = (
    group: Iterable<[string, Totals]>,
    label: (key: string) => string,
  ) =>
    [...group]
      .sort(([, a], [, b]) => b.sale - a.sale)
      .map(([key, totals]): Line => [label(key), totals]);

  const partners = largestFirst(
    [...byCompany].filter(([key]) => key !== 'main'),
    company,
  );
  const isMonth = period.span === 'month';
  const days = daysOf(period).map((day): [string, Totals] => [
    day,
    byDay.get(day) ?? noTotals(),
  ]);
  const dayLines = [...byDay].map(([day, totals]): Line => [
    link(periodPath(day, 'day'), words.date(day)),
    totals,
  ]);
  return [
    isMonth && html`<div class="card">${dayChart(visit, days)}</div>`,
    card(
      t.partners,
      partners.length > 0
        ? totalsTable(visit, t.partner, partners)
        : emptyState(t.noPartners),
    ),
    card(
      t.byProduct,
      totalsTable(visit, t.product, largestFirst(byProduct, product), total),
    ),
    card(
      t.byMethod,
      totalsTable(
        visit,
        t.method,
        largestFirst(byMethod, key =>
          worded(ticketText[language].methods, key),
        ),
        total,
      ),
    ),
    isMonth && card(t.byDay, totalsTable(visit, t.date, dayLines, total)),
  ];
}

export function booksPage(
  visit: Visit,
  period: Period & { date: string; closed: boolean },
  summary: Summary,
  network: LoadedNetwork,
): Page {
  const { language, words } = visit;
  const t = booksText[language];
  const { from, to, span, date, closed } = period;
  const name = span === 'day' ? words.date(from) : words.month(from);
  return {
    title: `${commonText[language].sections.books} ${name}`,
    section: 'books',
    body: html`${heading(
        [
          `${name} `,
          closed ? badge(t.closed, 'success') : badge(t.running, 'warning'),
        ],
        linkButton(pathWith('/books.csv', { from, to }), t.download, 'primary'),
      )}
      <form action="/books" class="heading">
        <div class="row fields">
          ${dateField({ values: { date }, errors: {} }, { name: 'date', label: t.date })}
          <button class="button secondary" name="span" value="day">
            ${t.showDay}
          </button>
          <button class="button secondary" name="span" value="month">
            ${t.showMonth}
          </button>
        </div>
        <div class="row foot">
          ${linkButton(periodPath(addDays(from, -1), span), t.previous)}
          ${linkButton(periodPath(addDays(to, 1), span), t.next)}
        </div>
      </form>
      <div class="totals">
        ${SUMS.map(sum => html`<p class="card">${aside(t[sum])}<strong>${words.yen(summary.total[sum])}</strong></p>`)}
      </div>
      ${aside(t.basis)}
      <div class="stack sums">
        ${summary.byDay.size > 0 ? breakdowns(visit, period, summary, network) : html`<div class="card">${emptyState(t.none)}</div>`}
      </div>`,
  };
}

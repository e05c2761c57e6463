import { html } from 'hono/html';
import { groupedNumber } from '../../books/ticket-number.util';
import { matterOf, type LedgerAmounts } from '../../order/case.repository';
import type { Page, Visit } from '../desk.type';
import { riderLink } from '../rider/rider-name.view';
import { commonText } from '../view/common.text';
import {
  aside,
  badge,
  emptyState,
  heading,
  linkButton,
  pills,
  table,
  typed,
  type Column,
  type Content,
} from '../view/parts.view';
import { MAX_CASES_SHOWN, type Case } from './case.repository';
import { caseText } from './case.text';

export const CASES_PATH = '/cases';

function storyOf({ language, words: { yen, time } }: Visit, row: Case) {
  const t = caseText[language];
  const { kind, facts } = matterOf(row);
  const charges = (all: LedgerAmounts[]) =>
    all
      .map(one => t.amounts(yen(one.amountYen), yen(one.refundedYen)))
      .join(' + ') || t.noCharge;
  switch (kind) {
    case 'refundUnpaid':
      return t[kind](
        yen(facts.yen),
        yen(facts.chargedYen),
        yen(facts.refundedYen),
      );
    case 'wrongAmount':
      return t[kind](yen(facts.chargedYen), yen(facts.totalYen));
    case 'lateStamp':
      return t[kind](time(facts.usedAt));
    case 'ledgerDifference':
      return t[kind](
        charges(facts.ours),
        charges(facts.theirs),
        facts.ledgerId,
      );
  }
}

/** What a list shows of a case, and its form too. */
export function caseColumns(visit: Visit): Column<Case>[] {
  const { language, words } = visit;
  const t = caseText[language];
  return [
    {
      title: t.opened,
      look: 'tight',
      cell: ({ openedAt }) => words.time(openedAt),
    },
    {
      title: commonText[language].rider,
      look: 'tight',
      cell: row =>
        row.ownerUserId && [
          riderLink(language, row.ownerUserId, row),
          aside(groupedNumber(row.number!)),
        ],
    },
    {
      title: t.matter,
      look: 'prose',
      cell: row =>
        html`${badge(t.kinds[row.kind], row.closedAt === null ? 'danger' : 'muted')}
          <p>${storyOf(visit, row)}</p>`,
    },
  ];
}

export function casesPage(visit: Visit, cases: Case[], closed: boolean): Page {
  const { language, words } = visit;
  const t = caseText[language];
  const title = commonText[language].sections.cases;
  const last: Column<Case> = closed
    ? {
        title: t.note,
        look: 'prose',
        cell: ({ note, closedAt, closedBy }) => [
          closedBy ? note && typed(note) : t.gone,
          aside(words.time(closedAt!)),
          aside(closedBy),
        ],
      }
    : {
        title: t.actions,
        look: 'figure',
        cell: ({ id }) => linkButton(`${CASES_PATH}/${id}/close`, t.close),
      };
  const none = closed
    ? emptyState(t.noneClosed)
    : emptyState(t.noneOpen, t.noneOpenHint);
  const list: Content = [
    table([...caseColumns(visit), last], cases),
    cases.length === MAX_CASES_SHOWN && aside(t.first(MAX_CASES_SHOWN)),
  ];
  return {
    title,
    section: 'cases',
    body: html`${heading(title)}
      ${pills([
        { href: CASES_PATH, text: t.open, chosen: !closed },
        { href: `${CASES_PATH}?closed=1`, text: t.closed, chosen: closed },
      ])}
      <div class="card">${cases.length > 0 ? list : none}</div>`,
  };
}

import type { Disruption } from '@railticket/contract';
import type { NetworkLine } from '@railticket/rules/network';
import { html } from 'hono/html';
import type { StoredDisruption } from '../../disruption/disruption.repository';
import type { Page, Visit } from '../desk.type';
import { choiceField, dateField, textArea } from '../form/field.view';
import type { Form } from '../form/form.util';
import { commonText } from '../view/common.text';
import {
  aside,
  badge,
  emptyState,
  heading,
  linkButton,
  table,
  typed,
  type Fact,
} from '../view/parts.view';
import { disruptionText } from './disruption.text';

export const DISRUPTIONS_PATH = '/disruptions';

/** Stands for a line's id. */
export const ALL_LINES = '*';

const TONES = {
  shown: 'warning',
  refunding: 'accent',
  over: 'muted',
  withdrawn: 'muted',
} as const;

function stateOf(
  { withdrawnAt, lastDate, refundUntil }: StoredDisruption,
  today: string,
) {
  if (withdrawnAt !== null) {
    return 'withdrawn';
  }
  if (today > refundUntil) {
    return 'over';
  }
  return today > lastDate ? 'refunding' : 'shown';
}

export const canEnd = (
  { withdrawnAt, firstDate, lastDate }: StoredDisruption,
  today: string,
) => withdrawnAt === null && firstDate <= today && today < lastDate;

export function disruptionFacts(
  { language, words }: Visit,
  disruption: Omit<Disruption, 'id'>,
): Fact[] {
  const t = disruptionText[language];
  const { lines, firstDate, lastDate, notice, noticeEn, refundUntil } =
    disruption;
  return [
    [t.lines, words.names(lines)],
    [t.days, words.period(firstDate, lastDate)],
    [t.notice, typed(notice)],
    [t.noticeEn, noticeEn !== notice && typed(noticeEn)],
    [t.refundUntil, words.date(refundUntil)],
  ];
}

export function disruptionFields(
  { language, words }: Visit,
  form: Form,
  lines: NetworkLine[],
) {
  const t = disruptionText[language];
  // Several lines may share a name, so each shows its ends.
  const choices = lines.map(line => ({
    value: line.id,
    label: words.name(line),
    hint: [line.stops[0]!, line.stops.at(-1)!]
      .map(({ station }) => words.name(station))
      .join(' – '),
  }));
  return html`${choiceField(form, { name: 'lineIds', label: t.lines, many: true }, [{ value: ALL_LINES, label: html`<strong>${t.allLines}</strong>`, hint: t.allLinesHint }, ...choices])}
    <div class="row top">
      ${dateField(form, { name: 'firstDate', label: t.firstDate })}
      ${dateField(form, { name: 'lastDate', label: t.lastDate })}
    </div>
    ${textArea(form, { name: 'notice', label: t.notice })}
    ${textArea(form, { name: 'noticeEn', label: t.noticeEn, hint: t.noticeEnHint })}`;
}

export function disruptionsPage(
  { language, words }: Visit,
  all: StoredDisruption[],
  today: string,
): Page {
  const t = disruptionText[language];
  const title = commonText[language].sections.disruptions;
  function actions(one: StoredDisruption) {
    const path = `${DISRUPTIONS_PATH}/${one.id}`;
    return html`<div class="row">
      ${canEnd(one, today) && linkButton(`${path}/end`, t.end)}
      ${one.withdrawnAt === null && today <= one.refundUntil && linkButton(`${path}/withdraw`, t.withdraw)}
    </div>`;
  }
  const list = table<StoredDisruption>(
    [
      {
        title: t.state,
        cell: one =>
          badge(t.states[stateOf(one, today)], TONES[stateOf(one, today)]),
      },
      {
        title: t.lines,
        look: 'prose',
        cell: one => [
          words.names(one.lines),
          aside(typed(language === 'ja' ? one.notice : one.noticeEn)),
        ],
      },
      {
        title: t.days,
        look: 'phrases',
        cell: one => words.period(one.firstDate, one.lastDate),
      },
      {
        title: t.refundUntil,
        look: 'tight',
        cell: one => one.withdrawnAt === null && words.date(one.refundUntil),
      },
      {
        title: t.posted,
        look: 'tight',
        cell: one => [words.time(one.postedAt), aside(one.postedBy)],
      },
      { title: t.actions, look: 'figure', cell: actions },
    ],
    all,
  );
  return {
    title,
    section: 'disruptions',
    body: html`${heading(title, linkButton(`${DISRUPTIONS_PATH}/new`, t.post, 'primary'))}
      <div class="card">
        ${all.length > 0 ? [list, aside(t.extend)] : emptyState(t.none, t.noneHint)}
      </div>`,
  };
}

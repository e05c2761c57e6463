import { groupedNumber } from '../../books/ticket-number.util';
import type { Visit } from '../desk.type';
import { riderLink } from '../rider/rider-name.view';
import { commonText } from '../view/common.text';
import {
  aside,
  emptyState,
  link,
  pathWith,
  table,
  typed,
  type Column,
} from '../view/parts.view';
import type { Action, TrailEntry } from './audit.repository';
import { auditText } from './audit.text';

export function trailTable(
  { language, words }: Visit,
  entries: TrailEntry[],
  { ofOneRider = false } = {},
) {
  const t = auditText[language];
  const common = commonText[language];
  const what = ({ action, subject, yen, detail }: TrailEntry) => {
    const particulars = [
      subject && (/^\d+$/.test(subject) ? groupedNumber(subject) : subject),
      yen !== null && words.yen(yen),
      detail,
    ];
    return [
      t.actions[action as Action],
      aside(particulars.filter(Boolean).join(' · ')),
    ];
  };
  const why = ({ action, reason, userId }: TrailEntry) =>
    reason ? typed(reason) : userId && action in common.done && aside(t.erased);

  const rider: Column<TrailEntry> = {
    title: common.rider,
    look: 'phrases',
    cell: entry => entry.userId && riderLink(language, entry.userId, entry),
  };
  return entries.length === 0
    ? emptyState(t.none)
    : table<TrailEntry>(
        [
          { title: t.time, look: 'tight', cell: ({ at }) => words.time(at) },
          {
            title: t.clerk,
            look: 'tight',
            cell: ({ clerk }) => link(pathWith('/audit', { clerk }), clerk),
          },
          { title: t.action, look: 'prose', cell: what },
          ...(ofOneRider ? [] : [rider]),
          { title: common.reason, look: 'prose', cell: why },
        ],
        entries,
      );
}

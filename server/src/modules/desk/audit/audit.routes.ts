import { uuid } from '@railticket/contract';
import { html } from 'hono/html';
import type { Desk, DeskRoute, Page, Visit } from '../desk.type';
import { textOf } from '../form/form.util';
import { commonText } from '../view/common.text';
import { heading, link, linkButton, pathWith, pills } from '../view/parts.view';
import { readTrail, record } from './audit.repository';
import { auditText } from './audit.text';
import { trailTable } from './audit.view';

const PAGE_SIZE = 100;

export function auditRoutes({ db, clock }: Desk): DeskRoute[] {
  async function showTrail(visit: Visit): Promise<Page> {
    const { clerk, language, fields } = visit;
    const t = auditText[language];
    const { sections, older } = commonText[language];
    const only = {
      rider: uuid.safeParse(fields.rider).data,
      clerk: textOf(fields.clerk),
    };
    const changes = textOf(fields.changes);
    const found = await readTrail(
      db,
      {
        userId: only.rider,
        clerk: only.clerk,
        changesOnly: !!changes,
        before: textOf(fields.before),
      },
      PAGE_SIZE + 1,
    );
    await record(db, clock.now(), { clerk, action: 'viewAudit' });

    const entries = found.slice(0, PAGE_SIZE);
    const here = (query: object) => pathWith('/audit', { ...only, ...query });
    return {
      title: sections.audit,
      section: 'audit',
      body: html`${heading(sections.audit, [
          (only.rider || only.clerk) && link('/audit', t.showAll),
          pills([
            { href: here({}), text: t.all, chosen: !changes },
            {
              href: here({ changes: '1' }),
              text: t.changes,
              chosen: !!changes,
            },
          ]),
        ])}
        <div class="card">
          ${trailTable(visit, entries)}
          ${found.length > PAGE_SIZE && linkButton(here({ changes, before: entries.at(-1)?.id }), older)}
        </div>`,
    };
  }
  return [{ method: 'GET', path: '/audit', answer: showTrail }];
}

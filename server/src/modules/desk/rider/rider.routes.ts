import type { Session, User } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import { html } from 'hono/html';
import * as z from 'zod';
import { accountText } from '../account/account.text';
import { readTrail, recordLook } from '../audit/audit.repository';
import { trailTable } from '../audit/audit.view';
import type { Desk, DeskRoute, Page, Visit } from '../desk.type';
import { idOf, textOf } from '../form/form.util';
import { commonText } from '../view/common.text';
import {
  badge,
  card,
  emptyState,
  facts,
  heading,
  link,
  linkButton,
  notice,
  pathWith,
  table,
} from '../view/parts.view';
import { historyTables } from './history.view';
import { riderName, riderPath } from './rider-name.view';
import { readHistory } from './rider.repository';
import { riderText } from './rider.text';

const CHANGES_SHOWN = 10;
const pageNumber = z.coerce.number().int().min(0).max(100_000).catch(0);

function accountCards(
  { language, words }: Visit,
  user: User,
  phones: Session[],
) {
  const t = riderText[language];
  const account = accountText[language];
  const path = riderPath(user.id);
  const phoneTable = table<Session>(
    [
      {
        title: account.phone,
        cell: ({ name, displays }) => [
          `${name} `,
          displays && badge(t.displays, 'accent'),
        ],
      },
      {
        title: account.lastUsed,
        look: 'tight',
        cell: ({ lastUsedAt }) => words.time(Date.parse(lastUsedAt)),
      },
      {
        title: t.actions,
        look: 'figure',
        cell: ({ id }) =>
          linkButton(`${path}/phones/${id}/sign-out`, t.signOut),
      },
    ],
    phones,
  );
  return html`<div class="split">
    ${card(t.account, [
      facts([
        [t.reading, user.nameKana],
        [account.born, user.birthDate && words.date(user.birthDate)],
        [account.email, user.email],
        [t.since, words.time(Date.parse(user.createdAt))],
      ]),
      html`<div class="row foot">
        ${linkButton(`${path}/email`, account.changeEmail.title)}
      </div>`,
    ])}
    ${card(t.phones, [
      phones.length > 0 ? phoneTable : emptyState(t.noPhones),
      html`<div class="row foot">
        ${linkButton(`${path}/move`, account.allowMove.title)}
      </div>`,
    ])}
  </div>`;
}

export function riderRoutes(desk: Desk): DeskRoute[] {
  const { db, clock, accounts, today } = desk;

  async function showRider(visit: Visit): Promise<Page> {
    const { clerk, language, fields } = visit;
    const t = riderText[language];
    const userId = idOf(visit);
    const page = pageNumber.parse(fields.page);
    const number = textOf(fields.ticket);
    const user = await accounts.find(db, userId);
    const history = await readHistory(db, userId, {
      page,
      number,
      today: today(),
    });
    const { tickets, orders, refunds, hasOlder } = history;
    if (!user && tickets.length === 0) {
      throw new RefusalError('notFound');
    }
    await recordLook(db, clock.now(), clerk, userId);

    const changes = await readTrail(
      db,
      { userId, changesOnly: true },
      CHANGES_SHOWN,
    );
    const tables = historyTables(desk, visit, userId, history);
    const searched = tickets.filter(ticket => ticket.number === number);
    const others = tickets.filter(ticket => ticket.number !== number);
    const path = riderPath(userId);
    return {
      // Not the name, which would stay in the browser's history.
      title: commonText[language].rider,
      section: 'riders',
      body: html`${heading(riderName(language, user), link(pathWith('/audit', { rider: userId }), t.trail))}
      ${searched.length > 0 && card(t.searched, tables.tickets(searched))}
      ${user ? accountCards(visit, user, await accounts.phones.list(userId)) : notice(t.deleted, 'warning')}
      ${card(t.tickets, [
        others.length > 0
          ? tables.tickets(others)
          : emptyState(searched.length > 0 ? t.noOthers : t.noTickets),
        (page > 0 || hasOlder) &&
          html`<div class="row">
            ${page > 0 && linkButton(path, t.newest)}
            ${hasOlder && linkButton(pathWith(path, { page: `${page + 1}` }), t.older)}
          </div>`,
      ])}
      ${orders.length > 0 && card(t.payments, tables.payments())}
      ${refunds.length > 0 && card(t.refunds, tables.refunds())}
      ${changes.length > 0 && card(t.changes, trailTable(visit, changes, { ofOneRider: true }))}`,
    };
  }
  return [{ method: 'GET', path: '/riders/:id', answer: showRider }];
}

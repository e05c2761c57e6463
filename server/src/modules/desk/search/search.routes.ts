import { html } from 'hono/html';
import { record } from '../audit/audit.repository';
import type { Desk, DeskRoute, Visit } from '../desk.type';
import { textField } from '../form/field.view';
import { textOf } from '../form/form.util';
import { riderLink, riderPath } from '../rider/rider-name.view';
import {
  aside,
  card,
  emptyState,
  heading,
  notice,
  pathWith,
  table,
  type Content,
} from '../view/parts.view';
import { searchTermsOf } from './search-terms.util';
import { MAX_FOUND, findRiders, type FoundRider } from './search.repository';
import { searchText } from './search.text';

const MAX_QUERY_LENGTH = 300;

function results({ language, words }: Visit, found: FoundRider[]) {
  const t = searchText[language];
  if (found.length === 0) {
    return html`<div class="card">${emptyState(t.none, t.noneHint)}</div>`;
  }
  const shown = found.slice(0, MAX_FOUND);
  return card(t.found(shown.length), [
    found.length > MAX_FOUND && notice(t.tooMany(MAX_FOUND), 'warning'),
    table<FoundRider>(
      [
        { title: t.name, cell: rider => riderLink(language, rider.id, rider) },
        { title: t.reading, cell: rider => rider.nameKana },
        {
          title: t.born,
          look: 'tight',
          cell: ({ birthDate }) => birthDate && words.date(birthDate),
        },
        { title: t.email, cell: rider => rider.email },
      ],
      shown,
    ),
  ]);
}

function searchPage({ language, fields }: Visit, below?: Content) {
  const t = searchText[language];
  const form = { values: fields, errors: {} };
  return {
    title: t.title,
    section: 'riders' as const,
    body: html`${heading(t.title)}
      <form action="/" class="card" role="search" autocomplete="off">
        <div class="row fields">
          ${textField(form, { name: 'q', label: t.label, attributes: html`type="search" autofocus` })}
          <button class="button">${t.search}</button>
        </div>
        ${aside(t.hint)}
      </form>
      ${below}`,
  };
}

export function searchRoutes({ db, clock }: Desk): DeskRoute[] {
  async function search(visit: Visit) {
    const query = textOf(visit.fields.q).trim().slice(0, MAX_QUERY_LENGTH);
    if (!query) {
      return searchPage(visit);
    }
    // The words are not kept: they could not be erased with the account that they name.
    await record(db, clock.now(), { clerk: visit.clerk, action: 'search' });
    const terms = searchTermsOf(query);
    if (!('ticketNumber' in terms)) {
      return searchPage(visit, results(visit, await findRiders(db, terms)));
    }
    const number = terms.ticketNumber;
    const ticket = await db
      .selectFrom('tickets')
      .select('ownerUserId')
      .where('number', '=', number)
      .executeTakeFirst();
    return ticket
      ? visit.reply.redirect(
          pathWith(riderPath(ticket.ownerUserId), { ticket: number }),
          303,
        )
      : searchPage(visit, results(visit, []));
  }
  return [{ method: 'GET', path: '/', answer: search }];
}

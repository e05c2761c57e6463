import { Readable } from 'node:stream';
import { RefusalError, addDays, startOfLocalDay } from '@railticket/rules';
import { MINUTE_MS } from '../../../core/clock';
import { booksCsv } from '../../books/books-csv.util';
import { summarise } from '../../books/books-summary.util';
import { readBooks, type Days } from '../../books/books.service';
import { bookDate, bookDays } from '../../books/days.schema';
import { record } from '../audit/audit.repository';
import type { Desk, DeskRoute, Visit } from '../desk.type';
import { booksPage } from './books.view';
import { periodAround } from './period.util';

/** By then, a sale from just before midnight has been committed on every node. */
const CLOSES_AFTER_MS = 5 * MINUTE_MS;

const subjectOf = ({ from, to }: Days) =>
  from === to ? from : `${from} – ${to}`;

function readable<Value>({ data }: { data?: Value }) {
  if (!data) {
    throw new RefusalError('invalidRequest');
  }
  return data;
}

export function booksRoutes({ db, clock, network, today }: Desk): DeskRoute[] {
  async function showBooks(visit: Visit) {
    const { clerk, fields } = visit;
    const date = readable(bookDate.safeParse(fields.date || today()));
    const period = periodAround(date, fields.span === 'day' ? 'day' : 'month');
    const end = startOfLocalDay(addDays(period.to, 1), network.zone);
    const closed = clock.now() >= end + CLOSES_AFTER_MS;
    await record(db, clock.now(), {
      clerk,
      action: 'viewBooks',
      subject: subjectOf(period),
    });
    const summary = await summarise(readBooks(db, network.zone, period));
    return booksPage(visit, { ...period, date, closed }, summary, network);
  }

  async function download({ clerk, fields, reply }: Visit) {
    const days = readable(bookDays.safeParse(fields));
    await record(db, clock.now(), {
      clerk,
      action: 'exportBooks',
      subject: subjectOf(days),
    });
    await reply
      .type('text/csv; charset=utf-8')
      .header(
        'content-disposition',
        `attachment; filename="sales-${days.from}-${days.to}.csv"`,
      )
      .send(
        Readable.from(booksCsv(readBooks(db, network.zone, days), network)),
      );
  }

  return [
    { method: 'GET', path: '/books', answer: showBooks },
    { method: 'GET', path: '/books.csv', answer: download },
  ];
}

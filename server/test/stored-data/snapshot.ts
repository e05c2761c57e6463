import { listTickets } from '@railticket/contract';
import { localDate } from '@railticket/rules';
import { readBooks } from '../../src/modules/books/books.service';
import type { Rider } from '../support/client';
import type { TestServer } from '../support/test-server';

/** Not a secret: it shows that keys sealed by a release still open. */
export const KEY_SECRET = 'the key secret of the stored test databases';

/** What a release recorded beside its database. */
export interface Snapshot {
  now: number;
  session: Pick<Rider, 'token' | 'user'>;
  replies: Record<string, unknown>;
  /** The first release kept none. */
  books?: object[];
}

/** These depend on the moment of the call, or on the server's port. */
const FLEETING = [
  'issuedAt',
  'confirmedAt',
  'signature',
  'approvalUrl',
  'tokenUrl',
];

const lasting = (json: string): unknown =>
  JSON.parse(json, (key, value) =>
    FLEETING.includes(key)
      ? undefined
      : key === 'payload'
        ? lasting(value)
        : value,
  );

export async function readBooksOn(
  { context, modules }: TestServer,
  time: number,
) {
  const { zone } = modules.network;
  const day = localDate(time, zone);
  const bookings = [];
  for await (const page of readBooks(context.db, zone, {
    from: day,
    to: day,
  })) {
    bookings.push(...page);
  }
  return bookings;
}

/** All that the API shows of an account, by path. */
export async function readAccount(rider: Rider) {
  const { tickets } = await rider.call(listTickets);
  const paths = [
    ...['/me', '/links', '/my-stations', '/cards', '/keys', '/tickets'],
    ...['/sessions', '/disruptions'],
    ...tickets.flatMap(({ id }) =>
      ['payment', 'refund', 'receipt'].map(part => `/tickets/${id}/${part}`),
    ),
  ];
  const replies: Snapshot['replies'] = {};
  for (const path of paths) {
    const { status, body } = await rider.send('GET', path);
    replies[path] = status === 200 ? lasting(JSON.stringify(body)) : status;
  }
  return replies;
}

import { holdCap, uncount } from '../../core/cap';
import type { Db } from '../../core/database/tables';
import type { CodeScope } from './mail.util';

export const MAILS_PER_ASKER_HOUR = 10;
export const MAILS_PER_MAILBOX_HOUR = 40;
/** Wide: a carrier puts many riders behind one address. */
export const MAILS_PER_SOURCE_HOUR = 1000;
export const WRONG_TRIES_PER_SOURCE_HOUR = 20;
export const WRONG_TRIES_PER_ADDRESS_HOUR = 50;

export interface Asker {
  scope?: CodeScope;
  email: string;
  source: string;
  /** The source is a phone that the account knows, so what strangers did does not count against it. */
  known?: boolean;
}

type Cap = [subject: string, perHour: number];

/** One name for all the addresses that reach one inbox. */
export function mailboxOf(email: string) {
  const [local, domain] = email.split('@') as [string, string];
  const name = local.replace(/\+.*/, '');
  return /^(gmail|googlemail)\.com$/.test(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

/** The desk counts apart, so that nobody can lock a clerk out through the riders' port. */
const portOf = (scope?: CodeScope) => (scope === 'desk' ? 'desk ' : '');

// One source's cap is well below the whole address's, so one stranger cannot lock a rider out.

export function mailCaps({ scope, email, source, known }: Asker): Cap[] {
  const mailbox = mailboxOf(email);
  const own: Cap = [`mail ${mailbox} ${source}`, MAILS_PER_ASKER_HOUR];
  return known
    ? [own]
    : [
        own,
        [`${portOf(scope)}mail ${mailbox}`, MAILS_PER_MAILBOX_HOUR],
        [`mail from ${source}`, MAILS_PER_SOURCE_HOUR],
      ];
}

export function wrongTryCaps({ scope, email, source, known }: Asker): Cap[] {
  const own: Cap = [
    `wrong code ${email} ${source}`,
    WRONG_TRIES_PER_SOURCE_HOUR,
  ];
  return known
    ? [own]
    : [
        own,
        [`${portOf(scope)}wrong code ${email}`, WRONG_TRIES_PER_ADDRESS_HOUR],
      ];
}

/** Refuses if any cap is reached; else gives the function that counts one more against all. */
export async function holdCaps(trx: Db, caps: Cap[], now: number) {
  const counters: (() => Promise<unknown>)[] = [];
  for (const [subject, perHour] of caps) {
    counters.push(await holdCap(trx, subject, perHour, now));
  }
  return async () => {
    for (const count of counters) {
      await count();
    }
  };
}

export async function uncountCaps(trx: Db, caps: Cap[], time: number) {
  for (const [subject] of caps) {
    await uncount(trx, subject, time);
  }
}

import { holdCap, uncount } from '../../core/cap';
import { MINUTE_MS } from '../../core/clock';
import type { Db } from '../../core/database/tables';
import { CODE_MINUTES, type CodeScope } from './mail.util';

export const MAILS_PER_ASKER_HOUR = 10;
const MAILS_PER_SITE_HOUR = 20;
export const MAILS_PER_MAILBOX_HOUR = 40;
/** Wide: a carrier puts many riders behind one address. */
export const MAILS_PER_SOURCE_HOUR = 1000;
export const WRONG_TRIES_PER_SOURCE_HOUR = 20;
const WRONG_TRIES_PER_SITE_HOUR = 30;
export const WRONG_TRIES_PER_ADDRESS_HOUR = 50;
const FRESH_CODE_MS = (CODE_MINUTES * MINUTE_MS) / 2;

export interface Asker {
  scope?: CodeScope;
  email: string;
  source: string;
  /** The source is a phone that the account knows, so what strangers did does not count against it. */
  known?: boolean;
  /** A mail beyond the mailbox's caps, for an address that has had no fresh code. */
  spare?: boolean;
}

type Cap = [subject: string, most: number, periodMs?: number];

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

/** An IPv6 subscriber may hold a whole /48, and so thousands of sources. */
const siteCaps = (what: string, source: string, most: number): Cap[] =>
  source.includes(':')
    ? [[`${what} ${source.split(':').slice(0, 3).join(':')}`, most]]
    : [];

// The caps on a source and a site are well below the whole address's, so one stranger cannot lock a rider out.

export function mailCaps({ scope, email, source, known, spare }: Asker): Cap[] {
  const mailbox = mailboxOf(email);
  const own: Cap = [`mail ${mailbox} ${source}`, MAILS_PER_ASKER_HOUR];
  const toAnyone: Cap = [`mail from ${source}`, MAILS_PER_SOURCE_HOUR];
  const fresh: Cap = [
    `fresh ${scope} ${email}`,
    spare ? 1 : Infinity,
    FRESH_CODE_MS,
  ];
  if (spare) {
    return [toAnyone, fresh];
  }
  const shared = `${portOf(scope)}mail ${mailbox}`;
  return known
    ? [own, fresh]
    : [
        own,
        ...siteCaps(shared, source, MAILS_PER_SITE_HOUR),
        [shared, MAILS_PER_MAILBOX_HOUR],
        toAnyone,
        fresh,
      ];
}

export function wrongTryCaps({ scope, email, source, known }: Asker): Cap[] {
  const own: Cap = [
    `wrong code ${email} ${source}`,
    WRONG_TRIES_PER_SOURCE_HOUR,
  ];
  const shared = `${portOf(scope)}wrong code ${email}`;
  return known
    ? [own]
    : [
        own,
        ...siteCaps(shared, source, WRONG_TRIES_PER_SITE_HOUR),
        [shared, WRONG_TRIES_PER_ADDRESS_HOUR],
      ];
}

/** Refuses if any cap is reached; else gives the function that counts one more against all. */
export async function holdCaps(trx: Db, caps: Cap[], now: number) {
  const counters: (() => Promise<unknown>)[] = [];
  for (const [subject, most, periodMs] of caps) {
    counters.push(await holdCap(trx, subject, most, now, periodMs));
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

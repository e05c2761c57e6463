import { randomInt, randomUUID } from 'node:crypto';
import type { Language } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import { holdCap, lockHits, uncount } from '../../core/cap';
import { MINUTE_MS } from '../../core/clock';
import type { Context } from '../../core/context';
import { forgetExpired } from '../../core/database/forget-expired';
import type { Db } from '../../core/database/tables';
import type { SignInCodeRow } from '../../core/database/tables/account.tables';
import { sha256 } from '../../core/hash.util';
import { createRateLimit, noRateLimit } from '../../core/http/rate-limit';
import { CODE_MINUTES, type DeliverCode } from './code-delivery.service';
import type { Sessions } from './session.service';
import {
  deleteCode,
  insertCode,
  lockLiveCodes,
  saveWrongTries,
} from './sign-in-code.repository';
import { findOrCreateUser } from './user.repository';

const CODE_DIGITS = 6;
const MAX_LIVE_CODES = 3;
const MAILS_PER_ADDRESS_HOUR = 10;
const MAILS_PER_SOURCE_HOUR = 1000;
const WRONG_TRIES_PER_SOURCE = 5;
// One source cannot use up an address's hour, so one stranger cannot lock a rider out.
export const WRONG_TRIES_PER_SOURCE_HOUR = 20;
export const WRONG_TRIES_PER_ADDRESS_HOUR = 50;

type CodeListener = (email: string, code: string) => void;

const mailsTo = (email: string) => `mail ${email}`;
const hashCode = (id: string, code: string) => sha256(`${id} ${code}`);

const triesOf = (code: SignInCodeRow) =>
  JSON.parse(code.wrongTries) as Record<string, number>;
const triesBy = (source: string, code: SignInCodeRow) =>
  triesOf(code)[source] ?? 0;

/** The fifth wrong try ends this source's use of all `codes`, the newer ones too. */
async function countWrongTry(trx: Db, codes: SignInCodeRow[], source: string) {
  const tries = Math.max(...codes.map(code => triesBy(source, code))) + 1;
  for (const code of codes) {
    const wrongTries = JSON.stringify({ ...triesOf(code), [source]: tries });
    await saveWrongTries(trx, { id: code.id, wrongTries });
  }
}

export function createSignIn(
  { db, clock, settings }: Context,
  sessions: Sessions,
  deliver: DeliverCode,
) {
  let codeSent: CodeListener | undefined;
  const capsMail = !settings.testControls;
  const limitMails = capsMail
    ? createRateLimit(MAILS_PER_SOURCE_HOUR, 3600)
    : noRateLimit;

  const transact = <Result>(work: (trx: Db) => Promise<Result>) =>
    db.transaction().execute(work);

  /** A mail that was not taken does not count, or an outage would lock riders out for an hour. */
  async function mailCode(email: string, code: string, language?: Language) {
    const now = clock.now();
    const cap = capsMail ? MAILS_PER_ADDRESS_HOUR : Infinity;
    await transact(async trx => {
      const countMail = await holdCap(trx, mailsTo(email), cap, now);
      await countMail();
    });
    try {
      await deliver(email, code, language);
    } catch (error) {
      await transact(trx => uncount(trx, mailsTo(email), now));
      throw error;
    }
  }

  async function storeCode(trx: Db, email: string, code: string, by: string) {
    const now = clock.now();
    // Codes for one address are stored in turn, also its first ones, which have no row to lock.
    await lockHits(trx, mailsTo(email), now);
    const emailHash = sha256(email);
    const live = await lockLiveCodes(trx, { emailHash, now });
    if (live.length >= MAX_LIVE_CODES) {
      // The asker's own first, so that a stranger cannot push out a rider's code.
      const { id } = live.find(({ askedBy }) => askedBy === by) ?? live[0]!;
      await deleteCode(trx, { id });
    }
    const id = randomUUID();
    await insertCode(trx, {
      id,
      emailHash,
      codeHash: hashCode(id, code),
      serial: (live.at(-1)?.serial ?? 0) + 1,
      askedBy: by,
      wrongTries: '{}',
      expiresAt: now + CODE_MINUTES * MINUTE_MS,
    });
  }

  async function redeem(trx: Db, email: string, typed: string, by: string) {
    const now = clock.now();
    const live = await lockLiveCodes(trx, { emailHash: sha256(email), now });
    const usable = live.filter(
      code => triesBy(by, code) < WRONG_TRIES_PER_SOURCE,
    );
    if (usable.length === 0) {
      return undefined;
    }
    const cap = (subject: string, perHour: number) =>
      holdCap(trx, `wrong code ${subject}`, perHour, now);
    const countForAddress = await cap(email, WRONG_TRIES_PER_ADDRESS_HOUR);
    const countForSource = await cap(
      `${email} ${by}`,
      WRONG_TRIES_PER_SOURCE_HOUR,
    );

    const match = usable.find(
      code => code.codeHash === hashCode(code.id, typed),
    );
    if (!match) {
      await countWrongTry(trx, usable, by);
      await countForAddress();
      await countForSource();
      return undefined;
    }
    await deleteCode(trx, { id: match.id });
    const user = await findOrCreateUser(trx, email, now);
    return { token: await sessions.open(trx, user.id), user };
  }

  return {
    async sendCode(email: string, source: string, language?: Language) {
      await limitMails(source);
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
        CODE_DIGITS,
        '0',
      );
      // Stored once it is on its way, so that a failed mail pushes out no live code.
      await mailCode(email, code, language);
      await transact(trx => storeCode(trx, email, code, sha256(source)));
      codeSent?.(email, code);
    },

    onCodeSent(listener: CodeListener) {
      codeSent = listener;
    },

    async verify(email: string, code: string, source: string) {
      // Refused after the commit, or the wrong try would be rolled back.
      const session = await transact(trx =>
        redeem(trx, email, code, sha256(source)),
      );
      if (!session) {
        throw new RefusalError('codeInvalid');
      }
      return session;
    },

    forgetExpired: () =>
      forgetExpired(db, { table: 'signInCodes', key: 'id' }, clock.now()),
  };
}
export type SignIn = ReturnType<typeof createSignIn>;

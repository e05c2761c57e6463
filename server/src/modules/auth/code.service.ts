import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Language } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import { lockHits } from '../../core/cap';
import { HOUR_MS, MINUTE_MS } from '../../core/clock';
import type { Context } from '../../core/context';
import { forgetExpired } from '../../core/database/forget-expired';
import type { Db } from '../../core/database/tables';
import type { SignInCodeRow } from '../../core/database/tables/account.tables';
import { sha256 } from '../../core/hash.util';
import {
  holdCaps,
  mailCaps,
  uncountCaps,
  wrongTryCaps,
  type Asker,
} from './code-cap.service';
import {
  deleteCode,
  insertCode,
  lockLiveCodes,
  markUsed,
  saveWrongTries,
} from './code.repository';
import { CODE_MINUTES, type CodeScope, type Mails } from './mail.util';
import type { Post } from './post.service';

const CODE_DIGITS = 6;
const MAX_LIVE_CODES = 3;
const WRONG_TRIES_PER_SOURCE = 5;
const MAIL_PATIENCE_MS = 4000;
const REPLY_HEAD_START_MS = 50;

/** A code opens only what it was sent for. */
interface Subject extends Asker {
  scope: CodeScope;
}

export interface CodeRequest extends Subject {
  language?: Language;
}

interface Try extends Subject {
  code: string;
  /** The same attempt may use a code again, after a lost reply. */
  attemptId?: string;
}

type CodeListener = (email: string, code: string) => void;

const hashAddress = ({ scope, email }: Subject) =>
  sha256(scope === 'signIn' ? email : `${scope} ${email}`);
const hashCode = (id: string, code: string) => sha256(`${id} ${code}`);

const newCode = () =>
  `${randomInt(10 ** CODE_DIGITS)}`.padStart(CODE_DIGITS, '0');

const triesOf = (code: SignInCodeRow) =>
  JSON.parse(code.wrongTries) as Record<string, number>;
const triesBy = (source: string, code: SignInCodeRow) =>
  triesOf(code)[source] ?? 0;

/** The fifth wrong try ends this source's use of all `codes`, the newer ones too. Gives the count. */
async function countWrongTry(trx: Db, codes: SignInCodeRow[], source: string) {
  const tries = Math.max(...codes.map(code => triesBy(source, code))) + 1;
  for (const code of codes) {
    const wrongTries = JSON.stringify({ ...triesOf(code), [source]: tries });
    await saveWrongTries(trx, { id: code.id, wrongTries });
  }
  return tries;
}

async function giveUpWaiting() {
  await sleep(MAIL_PATIENCE_MS, undefined, { ref: false });
  throw new RefusalError('unavailable');
}

/** One-time codes by mail, which prove that someone reads an address. */
export function createCodes(
  { db, clock, settings }: Context,
  post: Post,
  mails: Mails,
) {
  let codeSent: CodeListener | undefined;

  const transact = <Result>(work: (trx: Db) => Promise<Result>) =>
    db.transaction().execute(work);

  async function store(trx: Db, subject: Subject, code: string) {
    const now = clock.now();
    const emailHash = hashAddress(subject);
    const askedBy = sha256(subject.source);
    // Codes for one address are stored in turn, also its first ones, which have no row to lock.
    await lockHits(trx, `codes ${emailHash}`, now);
    const all = await lockLiveCodes(trx, { emailHash, now });
    const live = all.filter(({ usedBy }) => !usedBy);
    if (live.length >= MAX_LIVE_CODES) {
      // The asker's own first, so that a stranger cannot push out a rider's code.
      const { id } = live.find(row => row.askedBy === askedBy) ?? live[0]!;
      await deleteCode(trx, { id });
    }
    const id = randomUUID();
    await insertCode(trx, {
      id,
      emailHash,
      codeHash: hashCode(id, code),
      serial: (all.at(-1)?.serial ?? 0) + 1,
      askedBy,
      wrongTries: '{}',
      usedBy: null,
      expiresAt: now + CODE_MINUTES * MINUTE_MS,
    });
  }

  const capsOf = (asker: Asker) =>
    settings.testControls ? [] : mailCaps(asker);

  const countMail = async (trx: Db, asker: Asker, now: number) =>
    (await holdCaps(trx, capsOf(asker), now))();

  const mail = ({ email, scope, language = 'ja' }: CodeRequest, code: string) =>
    post(
      mails.code(email, code, scope, language),
      `Sign-in code for ${email}: ${code}`,
    );

  /** Even opening an SMTP connection would show in the time of the reply. */
  async function mailAfterReply(request: CodeRequest, code: string) {
    if (settings.smtpUrl) {
      await sleep(REPLY_HEAD_START_MS);
    }
    await mail(request, code);
  }

  async function mailAndStore(request: CodeRequest) {
    const now = clock.now();
    await transact(trx => countMail(trx, request, now));
    const code = newCode();
    try {
      await mail(request, code);
    } catch (error) {
      // A mail that was not taken does not count, or an outage would lock riders out for an hour.
      await transact(trx => uncountCaps(trx, capsOf(request), now));
      throw error;
    }
    // Stored once it is on its way, so that a failed mail pushes out no live code.
    await transact(trx => store(trx, request, code));
    codeSent?.(request.email, code);
  }

  /** Uses the code up; or else answers with the refusal. */
  async function spend(trx: Db, attempt: Try) {
    const now = clock.now();
    const by = sha256(attempt.source);
    const usedBy = attempt.attemptId && sha256(attempt.attemptId);
    const emailHash = hashAddress(attempt);
    const usable = (await lockLiveCodes(trx, { emailHash, now })).filter(
      code =>
        (!code.usedBy || code.usedBy === usedBy) &&
        triesBy(by, code) < WRONG_TRIES_PER_SOURCE,
    );
    if (usable.length === 0) {
      return new RefusalError('codeInvalid', { needsNewCode: true });
    }
    const countAgainstCaps = await holdCaps(trx, wrongTryCaps(attempt), now);
    const match = usable.find(
      ({ id, codeHash }) => codeHash === hashCode(id, attempt.code),
    );
    if (!match) {
      await countAgainstCaps();
      const tries = await countWrongTry(trx, usable, by);
      const needsNewCode = tries >= WRONG_TRIES_PER_SOURCE;
      return new RefusalError('codeInvalid', { needsNewCode });
    }
    const { id } = match;
    await (usedBy ? markUsed(trx, { id, usedBy }) : deleteCode(trx, { id }));
    return undefined;
  }

  return {
    /** Refuses when the mail server is slow, but the mail goes on, and its code works if it arrives. */
    send: (request: CodeRequest) =>
      Promise.race([mailAndStore(request), giveUpWaiting()]),

    /**
     * Does not betray `isMailed`: a code is counted and stored either way, and nothing
     * waits for the mail. The mailer logs a failure.
     */
    async sendSecretlyIf(isMailed: boolean, request: CodeRequest) {
      const code = newCode();
      await transact(async trx => {
        await countMail(trx, request, clock.now());
        await store(trx, request, code);
      });
      if (isMailed) {
        mailAfterReply(request, code).catch(() => {});
        codeSent?.(request.email, code);
      }
    },

    /** Runs `work` in the transaction that uses the code up, so a refusal there leaves it live. */
    async redeem<Result>(attempt: Try, work: (trx: Db) => Promise<Result>) {
      const outcome = await transact(
        async trx => (await spend(trx, attempt)) ?? work(trx),
      );
      // Thrown after the commit, or the wrong try would be rolled back.
      if (outcome instanceof RefusalError) {
        throw outcome;
      }
      return outcome as Result;
    },

    onSent(listener: CodeListener) {
      codeSent = listener;
    },

    /** An hour late, so that a clock which runs ahead deletes no live code. */
    forgetExpired: () =>
      forgetExpired(
        db,
        { table: 'signInCodes', key: 'id' },
        clock.now() - HOUR_MS,
      ),
  };
}
export type Codes = ReturnType<typeof createCodes>;

import type { requestCode, verifyCode } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import type * as z from 'zod';
import type { Context } from '../../core/context';
import { mailboxOf } from './code-cap.service';
import type { CodeRequest, Codes } from './code.service';
import type { Display } from './display.service';
import { sessionOnDevice, type Sessions } from './session.service';
import { findOrCreateUser, findUserByEmail } from './user.repository';

interface Needs {
  codes: Codes;
  sessions: Sessions;
  display: Display;
}

function asCapRefusal(error: unknown) {
  if (error instanceof RefusalError && error.code === 'tooManyRequests') {
    return error;
  }
  throw error;
}

export function createSignIn(
  { db, clock }: Context,
  { codes, sessions, display }: Needs,
) {
  /** A phone that signed in to this account before is its own source, unless the rider disowned it. */
  async function subjectOf(email: string, source: string, deviceId?: string) {
    const user = deviceId && (await findUserByEmail(db, email));
    const session = user && (await sessionOnDevice(db, user.id, deviceId));
    const subject = { scope: 'signIn' as const, email, source };
    return session && session.ended !== 'revoked'
      ? { ...subject, source: `phone ${session.id}`, known: true }
      : subject;
  }

  /**
   * Strangers may have used up the mails, so a rider who is refused must find a working code
   * in the inbox. A mailbox has endless aliases, so only those with an account get one.
   */
  async function sendSpare(request: CodeRequest) {
    const { email } = request;
    const hasAccount = Boolean(await findUserByEmail(db, email));
    await codes
      .sendSecretlyIf(hasAccount || email === mailboxOf(email), {
        ...request,
        spare: true,
      })
      .catch(asCapRefusal);
  }

  return {
    async sendCode(
      { email, deviceId, language }: z.output<typeof requestCode.body>,
      source: string,
    ) {
      const request = {
        ...(await subjectOf(email, source, deviceId)),
        language,
      };
      const refusal = await codes.send(request).catch(asCapRefusal);
      if (refusal) {
        await sendSpare(request);
        throw refusal;
      }
    },

    async verify(
      { email, code, device, attemptId }: z.output<typeof verifyCode.body>,
      source: string,
    ) {
      const subject = await subjectOf(email, source, device?.id);
      return codes.redeem({ ...subject, code, attemptId }, async trx => {
        const user = await findOrCreateUser(trx, email, clock.now());
        const { token, id } = await sessions.open(trx, user.id, device);
        const session = { id, userId: user.id, introduced: Boolean(device) };
        const displays = await display.claimAtSignIn(trx, session);
        const phone = await display.describe({ ...session, displays }, trx);
        return { token, user, phone };
      });
    },
  };
}
export type SignIn = ReturnType<typeof createSignIn>;

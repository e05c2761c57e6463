import { randomInt, randomUUID } from 'node:crypto';
import { INVITE_CODE_LENGTH, type Link, type User } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import { holdCap } from '../../core/cap';
import { DAY_MS, toInstant } from '../../core/clock';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/tables';
import type { LinkRow } from '../../core/database/tables/account.tables';
import type { Accounts } from '../auth/auth.module';
import {
  answerInvite,
  forgetEndedLinks,
  insertInvite,
  readActiveLink,
  readInvite,
  readLinks,
  revokeLink,
} from './link.repository';

/** No 0, O, 1, I or L. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_MS = DAY_MS;
const ENDED_LINKS_KEPT_MS = 30 * DAY_MS;
const WRONG_CODES_PER_HOUR = 10;
export const MAX_OPEN_INVITES = 20;

const randomCode = () =>
  Array.from(
    { length: INVITE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');

type Person = Pick<User, 'id' | 'nameKanji' | 'nameKana'>;

const namesOf = ({ nameKanji, nameKana }: Person) => ({
  nameKanji: nameKanji ?? '',
  nameKana: nameKana ?? '',
});

function toLink(row: LinkRow, other?: Person): Link {
  const { id, userA, userB, code, state } = row;
  return {
    id,
    userA,
    userB,
    code,
    state,
    expiresAt: toInstant(row.expiresAt),
    ...(other && { other: { id: other.id, ...namesOf(other) } }),
  };
}

export function createLinkService({ db, clock }: Context, accounts: Accounts) {
  async function lockCaller(trx: Db, userId: string) {
    if (!(await accounts.lock(trx, userId))) {
      throw new RefusalError('unauthenticated');
    }
  }

  /** By ascending id, so that two riders who accept each other at once don't deadlock. */
  async function lockBoth(trx: Db, callerId: string, inviterId: string) {
    if (callerId < inviterId) {
      await lockCaller(trx, callerId);
      return accounts.lock(trx, inviterId);
    }
    const inviter = await accounts.lock(trx, inviterId);
    await lockCaller(trx, callerId);
    return inviter;
  }

  /** Does `work` on the invite behind a typed code; any other code counts as a guess. */
  async function withInvite<Result>(
    { id: userId, email }: User,
    code: string,
    work: (trx: Db, invite: LinkRow, by: User) => Promise<Result | undefined>,
  ) {
    const now = clock.now();
    const result = await db.transaction().execute(async trx => {
      // By address, which deleting the account and signing up again does not change.
      const subject = `wrong invite ${email}`;
      const countGuess = await holdCap(trx, subject, WRONG_CODES_PER_HOUR, now);
      const [invite] = await readInvite(trx, { code, now });
      if (!invite || invite.userA === userId) {
        await countGuess();
        return undefined;
      }
      const inviter = await lockBoth(trx, userId, invite.userA);
      return inviter && work(trx, invite, inviter);
    });
    if (!result) {
      throw new RefusalError('inviteInvalid');
    }
    return result;
  }

  return {
    invite: (userId: string) =>
      db.transaction().execute(async trx => {
        await lockCaller(trx, userId);
        const now = clock.now();
        const open = (await readLinks(trx, { userId, now })).filter(
          link => link.state === 'invited',
        );
        if (open.length >= MAX_OPEN_INVITES) {
          await revokeLink(trx, { id: open[0]!.id, userId });
        }
        let invite: LinkRow;
        do {
          invite = {
            id: randomUUID(),
            userA: userId,
            userB: null,
            code: randomCode(),
            state: 'invited',
            expiresAt: now + INVITE_MS,
          };
        } while ((await insertInvite(trx, invite)).length === 0);
        return toLink(invite);
      }),

    preview: (user: User, code: string) =>
      withInvite(user, code, async (_trx, _invite, inviter) => ({
        inviter: { ...namesOf(inviter), email: inviter.email },
      })),

    /** Two accounts have one link: a second invite is used up and gives the first. */
    accept: (user: User, code: string) =>
      withInvite(user, code, async (trx, { id }, inviter) => {
        const pair = { one: user.id, other: inviter.id };
        const [standing] = await readActiveLink(trx, pair);
        const state = standing ? 'revoked' : 'active';
        const [link] = await answerInvite(trx, { id, userB: user.id, state });
        return link && toLink(standing ?? link, inviter);
      }),

    decline: (user: User, code: string) =>
      withInvite(user, code, async (trx, { id }) => {
        const state = 'revoked';
        const [link] = await answerInvite(trx, { id, userB: null, state });
        return link && toLink(link);
      }),

    async list(userId: string) {
      const rows = await readLinks(db, { userId, now: clock.now() });
      return rows.map(row =>
        toLink(row, row.otherId ? { ...row, id: row.otherId } : undefined),
      );
    },

    async unlink(userId: string, id: string) {
      const [link] = await revokeLink(db, { id, userId });
      if (!link) {
        throw new RefusalError('notFound');
      }
      return toLink(link);
    },

    forgetEnded: () => forgetEndedLinks(db, clock.now() - ENDED_LINKS_KEPT_MS),
  };
}
export type LinkService = ReturnType<typeof createLinkService>;

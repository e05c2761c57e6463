import {
  acceptInvite,
  createInvite,
  declineInvite,
  deleteMe,
  listLinks,
  previewInvite,
  unlink,
} from '@railticket/contract';
import { expect, it } from 'vitest';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { toFullWidth } from '../../../test/support/full-width';
import { serverForSuite } from '../../../test/support/server';
import { HOUR_MS } from '../../core/clock';
import { MAX_OPEN_INVITES } from './link.service';

const INVALID = { status: 422, code: 'inviteInvalid' };
const PARENT = { nameKanji: '佐藤 一郎', nameKana: 'サトウ イチロウ' };

describeOnDatabases('linked accounts', kind => {
  const server = serverForSuite(kind);
  const pair = () => Promise.all([server.signUp(PARENT), server.signUp()]);
  const invite = async (rider: Rider) => ({
    body: { code: (await rider.call(createInvite)).code },
  });
  const linksOf = async (rider: Rider) => (await rider.call(listLinks)).links;
  const areLinked = (one: Rider, other: Rider) =>
    server.modules.links.areLinked(
      server.context.db,
      one.user.id,
      other.user.id,
    );
  const wait = (ms: number) => server.setClock(server.context.clock.now() + ms);

  it('shows who is asking, then links both ways', async () => {
    const [parent, child] = await pair();
    const { code, id } = await parent.call(createInvite);
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
    const body = { code: ` ${toFullWidth(code.toLowerCase())}\u3000` };
    expect(await child.call(previewInvite, { body })).toEqual({
      inviter: { ...PARENT, email: parent.user.email },
    });
    expect(await areLinked(parent, child)).toBe(false);

    const link = await child.call(acceptInvite, { body });
    expect(link).toMatchObject({ id, state: 'active', other: PARENT });
    expect(await linksOf(child)).toEqual([link]);
    expect(await linksOf(parent)).toMatchObject([
      { other: { id: child.user.id } },
    ]);
    expect(await areLinked(parent, child)).toBe(true);
    expect(await areLinked(child, parent)).toBe(true);
    expect(await areLinked(child, await server.signUp())).toBe(false);
  });

  it("refuses one's own code and leaves it usable", async () => {
    const [parent, child] = await pair();
    const args = await invite(parent);
    expect(await parent.refusal(acceptInvite, args)).toMatchObject(INVALID);
    expect(await child.call(acceptInvite, args)).toMatchObject({
      state: 'active',
    });
  });

  it('uses up a declined code', async () => {
    const [parent, child] = await pair();
    const args = await invite(parent);
    expect(await child.call(declineInvite, args)).toMatchObject({
      state: 'revoked',
    });
    expect(await child.refusal(acceptInvite, args)).toMatchObject(INVALID);
    expect(await linksOf(parent)).toEqual([]);
  });

  it('gives a code to one of those who send it at the same moment', async () => {
    const args = await invite(await server.signUp());
    const riders = [...(await pair()), ...(await pair())];
    const replies = await Promise.all(
      riders.map(rider => rider.attempt(acceptInvite, args)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      200, 422, 422, 422,
    ]);
  });

  it('makes one link when two accept each other at the same moment', async () => {
    const [parent, child] = await pair();
    const [fromParent, fromChild] = [await invite(parent), await invite(child)];
    const [one, other] = await Promise.all([
      child.call(acceptInvite, fromParent),
      parent.call(acceptInvite, fromChild),
    ]);
    expect(one.id).toBe(other.id);
    expect(await linksOf(parent)).toHaveLength(1);
  });

  it('ends an invite after 24 hours, but never a link', async () => {
    const [parent, child] = await pair();
    const [early, late] = [await invite(parent), await invite(parent)];
    await wait(23.9 * HOUR_MS);
    const { id } = await child.call(acceptInvite, early);
    await wait(0.1 * HOUR_MS);
    expect(await child.refusal(previewInvite, late)).toMatchObject(INVALID);
    expect(await linksOf(parent)).toMatchObject([{ id }]);
    await wait(100 * 24 * HOUR_MS);
    expect(await linksOf(parent)).toMatchObject([{ id }]);
  });

  it('is ended by either side, and can be made again', async () => {
    const [parent, child] = await pair();
    for (const side of [parent, child]) {
      const { id } = await server.link(parent, child);
      expect(await areLinked(parent, child)).toBe(true);
      await side.call(unlink, { params: { id } });
      expect(await areLinked(parent, child)).toBe(false);
    }
  });

  it('withdraws the oldest of too many open invites', async () => {
    const [parent, child] = await pair();
    const oldest = await invite(parent);
    await wait(1000);
    for (let made = 0; made < MAX_OPEN_INVITES; made++) {
      await invite(parent);
    }
    expect(await linksOf(parent)).toHaveLength(MAX_OPEN_INVITES);
    expect(await child.refusal(acceptInvite, oldest)).toMatchObject(INVALID);
  });

  it('allows ten guesses an hour, by any call, and a new account gives no more', async () => {
    const [parent, guesser] = await pair();
    const calls = [previewInvite, acceptInvite, declineInvite];
    const replies = await Promise.all(
      Array.from({ length: 12 }, (_, n) =>
        guesser.attempt(calls[n % 3]!, { body: { code: '000000' } }),
      ),
    );
    expect(replies.filter(({ status }) => status === 422)).toHaveLength(10);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);

    await guesser.call(deleteMe);
    const reborn = await server.signIn(guesser.user.email);
    const args = await invite(parent);
    expect(await reborn.refusal(acceptInvite, args)).toMatchObject({
      status: 429,
    });
    await wait(HOUR_MS);
    expect(await reborn.call(acceptInvite, args)).toMatchObject({
      state: 'active',
    });
  });
});

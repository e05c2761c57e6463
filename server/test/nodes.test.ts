import {
  getHealth,
  getMe,
  listLinks,
  requestCode,
  signOut,
  updateMe,
  verifyCode,
} from '@railticket/contract';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { newEmail, riderAt } from './support/client';
import { createDatabase, type TestDatabase } from './support/database';
import { describeOnDatabases, describeOnPostgres } from './support/databases';
import { startPostgres } from './support/postgres';
import { spawnServer, type SpawnedServer } from './support/process';

describeOnDatabases(
  'two nodes that start at once on an empty database',
  kind => {
    let database: TestDatabase;
    let one: SpawnedServer;
    let other: SpawnedServer;
    beforeAll(async () => {
      database = await createDatabase(kind);
      const start = () => spawnServer(['--database', database.target]);
      [one, other] = await Promise.all([start(), start()]);
    });
    afterAll(async () => {
      await Promise.all([one?.kill(), other?.kill()]);
      await database.drop();
    });

    /** Sends `times` calls at once, to each node in turn. */
    const statusesOf = async (
      times: number,
      send: (node: SpawnedServer) => Promise<{ status: number }>,
    ) =>
      (
        await Promise.all(
          Array.from({ length: times }, (_, n) => send(n % 2 ? one : other)),
        )
      ).map(({ status }) => status);

    it('share codes, sessions, profiles and sign-outs at once', async () => {
      const email = newEmail();
      const body = { email, code: await one.askCode(email) };
      const session = await other.guest.call(verifyCode, { body });
      const [here, there] = [
        riderAt(one.url, session),
        riderAt(other.url, session),
      ];
      expect(await there.call(getMe)).toMatchObject(session.user);
      const user = await here.call(updateMe, { body: { autoShowPass: true } });
      expect(await there.call(getMe)).toMatchObject(user);
      await here.call(signOut);
      expect(await there.refusal(getMe)).toMatchObject({ status: 401 });
    });

    it('share the cap on mails', async () => {
      const body = { email: newEmail() };
      const statuses = await statusesOf(16, node =>
        node.guest.attempt(requestCode, { body }),
      );
      expect(statuses.filter(status => status === 200)).toHaveLength(10);
      expect(statuses.filter(status => status === 429)).toHaveLength(6);
    });

    it('share the count of wrong tries', async () => {
      const email = newEmail();
      const code = await one.askCode(email);
      await statusesOf(5, node =>
        node.guest.attempt(verifyCode, { body: { email, code: 'wrong' } }),
      );
      expect(
        await one.guest.refusal(verifyCode, { body: { email, code } }),
      ).toMatchObject({
        code: 'codeInvalid',
      });
    });
  },
);

describeOnPostgres('a node whose PostgreSQL crashes', () => {
  it('answers 503, signs nobody out, and recovers by itself', async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.stop);
    const node = await spawnServer(['--database', postgres.url]);
    onTestFinished(async () => void (await node.kill()));
    const rider = await node.signUp();

    const statuses = new Set<number>();
    const body = { autoShowPass: true };
    const writers = Array.from({ length: 8 }, async () => {
      while (!statuses.has(503)) {
        statuses.add((await rider.attempt(updateMe, { body })).status);
      }
    });
    await vi.waitUntil(() => statuses.has(200), { timeout: 10_000 });
    await postgres.halt();
    await Promise.all(writers);
    expect([...statuses].sort()).toEqual([200, 503]);
    expect(await node.guest.refusal(getHealth)).toMatchObject({ status: 503 });

    await postgres.start();
    expect(await rider.call(listLinks)).toEqual({ links: [] });
    expect(await rider.call(getMe)).toMatchObject(body);
    expect(await node.guest.call(getHealth)).toEqual({ status: 'ok' });
  });
});

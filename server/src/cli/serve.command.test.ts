import { once } from 'node:events';
import { statSync } from 'node:fs';
import { connect } from 'node:net';
import { getMe, listLinks } from '@railticket/contract';
import { expect, it, onTestFinished, vi } from 'vitest';
import { riderAt } from '../../test/support/client';
import { createDatabase } from '../../test/support/database';
import { runCli, spawnServer } from '../../test/support/process';
import { serveOptions } from './serve.options';

async function serve(...args: Parameters<typeof spawnServer>) {
  const server = await spawnServer(...args);
  onTestFinished(async () => void (await server.kill()));
  return server;
}

it('has an environment variable for every flag', () => {
  for (const { long, envVar } of serveOptions()) {
    expect(envVar).toBe(
      `RAILTICKET${long!.slice(1).replaceAll('-', '_').toUpperCase()}`,
    );
  }
});

it('keeps an acknowledged account through a kill, in a file that only its owner reads', async () => {
  const { target, drop } = await createDatabase('sqlite');
  onTestFinished(drop);
  const first = await serve(['--database', target]);
  const rider = await first.signUp();
  await first.kill('SIGKILL');
  expect(statSync(target).mode.toString(8)).toMatch(/600$/);

  const second = await serve(['--database', target]);
  expect(await riderAt(second.url, rider).call(getMe)).toMatchObject(
    rider.user,
  );
});

it('takes "false" in a variable as off, and serves metrics on their own port only', async () => {
  const server = await serve([], {
    RAILTICKET_TEST_CONTROLS: 'false',
    RAILTICKET_METRICS_PORT: '0',
  });
  const rider = await server.signIn();
  await rider.send('DELETE', `/links/${rider.user.id}`);
  for (const path of ['/metrics', `/_test/mail?email=${rider.user.email}`]) {
    expect(await rider.send('GET', path)).toMatchObject({ status: 404 });
  }
  const [url] = /http:\/\/127\.0\.0\.1:\d+\/metrics/.exec(
    server.printed.join(),
  )!;
  const metrics = await (await fetch(url)).text();
  expect(metrics).toContain(
    'railticket_request_seconds_count{method="DELETE",route="/links/:id",status="404"} 1',
  );
  expect(metrics).not.toContain(rider.user.id);
});

it('on SIGTERM finishes the calls under way, waits for no idle connection, and exits 0', async () => {
  const server = await serve(['--test-controls']);
  const rider = await server.signIn();
  const spare = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(spare, 'connect');
  await server.addFault({ path: '/links', mode: 'slow', delayMs: 700 });
  // Of two calls one takes the fault, so when the other is back, that one is under way.
  const calls = [rider.call(listLinks), rider.call(listLinks)];
  await Promise.race(calls);

  const exited = server.kill('SIGTERM');
  expect(await Promise.all(calls)).toEqual([{ links: [] }, { links: [] }]);
  await vi.waitUntil(() => spare.closed, { timeout: 10_000 });
  expect(await exited).toBe(0);
});

it.each([
  [['--port', '80a'], '--port'],
  [['--network', 'no-such-pack'], 'no-such-pack'],
  [['--database', 'mysql:///tickets'], 'postgres://'],
  [['--key-secret', 'hunter2'], '32 random characters'],
])('says what is wrong with %j and exits 1', async (args, cause) => {
  const { code, stderr } = await runCli([
    ...['serve', '--port', '0', '--database', ':memory:'],
    ...args,
  ]);
  expect(code).toBe(1);
  expect(stderr).toContain(cause);
  expect(stderr).not.toMatch(/^\s+at |hunter2/m);
});

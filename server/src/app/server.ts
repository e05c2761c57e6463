import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { Kysely } from 'kysely';
import type { DestinationStream } from 'pino';
import { Counter, Registry } from 'prom-client';
import { createClock } from '../core/clock';
import type { Context } from '../core/context';
import { openDialect } from '../core/database/database';
import { forgetExpired } from '../core/database/forget-expired';
import { migrate } from '../core/database/migrate';
import type { Db } from '../core/database/tables';
import { createDueWork } from '../core/due-work';
import { httpOrigin } from '../core/http/address.util';
import { prepareDrain } from '../core/http/drain';
import { createHttp } from '../core/http/http';
import { createMount } from '../core/http/mount';
import { createTurns } from '../core/http/turns';
import { createLog } from '../core/log';
import type { Settings } from '../core/settings';
import { createSessions } from '../modules/auth/session.service';
import { watchHealth } from './health';
import { serveMetrics } from './metrics';
import { createModules } from './modules';
import { mountOpenApi } from './openapi';
import { settleDemo } from './service-mode';
import { mountTestControls } from './test-controls';
import { mountWebBuild } from './web-build';

interface Output {
  print(line: string): void;
  /** Standard error unless given. */
  log?: DestinationStream;
}

/** How long a closing node waits for calls under way before it hangs up on the provider. Their payments stay pending. */
const GRACE_MS = 5000;

const ANY_ADDRESS: Record<string, string> = {
  '0.0.0.0': '127.0.0.1',
  '::': '::1',
};

function listeningUrl(http: FastifyInstance) {
  const { address, port } = http.server.address() as AddressInfo;
  return httpOrigin(ANY_ADDRESS[address] ?? address, port);
}

async function assemble(
  settings: Settings,
  output: Output,
  onClose: Context['onClose'],
) {
  const log = createLog(settings.logLevel, output.log);
  const dialect = await openDialect(settings.database);
  const db: Db = new Kysely({ dialect });
  onClose(() => db.destroy());
  await migrate(db);
  const demo = await settleDemo(db, settings, log);

  const clock = createClock();
  const metrics = new Registry();
  const failedSweeps = new Counter({
    name: 'railticket_sweep_failures_total',
    help: 'Sweeps of due work that ended in an error',
    labelNames: ['sweep'],
    registers: [metrics],
  });
  const dueWork = createDueWork(log, sweep => failedSweeps.inc({ sweep }));
  const http = await createHttp(settings, clock, log);
  const drain = prepareDrain(http);
  let stopped: Promise<unknown> | undefined;
  onClose(() => stopped);
  const sessions = createSessions(db, clock);
  let url: string | undefined;
  const context: Context = {
    settings,
    demo,
    db,
    clock,
    log,
    print: output.print,
    metrics,
    dueWork,
    http,
    ...createMount(http, {
      userOf: sessions.userOf,
      limited: !settings.testControls,
      awaitTurn: createTurns(http.server, dialect.isBackedUp),
    }),
    ownUrl: () => (url ??= listeningUrl(http)),
    publicUrl: request =>
      settings.publicUrl ?? `${request.protocol}://${request.host}`,
    onClose,
  };

  await mountOpenApi(http);
  await watchHealth(context, clock);
  const modules = await createModules(context, sessions);
  dueWork.register('forget caps', () =>
    forgetExpired(db, { table: 'caps', key: 'key' }, clock.now()),
  );
  if (settings.testControls) {
    mountTestControls(context, clock, modules.accounts);
  }
  if (demo) {
    await mountWebBuild(context);
  }
  const metricsUrl =
    settings.metricsPort === undefined
      ? undefined
      : await serveMetrics(context, settings.metricsPort);
  const desk =
    settings.deskPort === undefined
      ? undefined
      : await (
          await import('../modules/desk/desk.server')
        ).serveDesk(context, modules, settings.deskPort);

  await http.listen({ port: settings.port, host: settings.host });
  onClose(() => {
    const drained = drain();
    stopped = Promise.all([drained, dueWork.stop()]);
    return Promise.race([drained, sleep(GRACE_MS, undefined, { ref: false })]);
  });
  dueWork.start();
  const mode = demo ? ' (demo: tickets are not for travel)' : '';
  output.print(`Listening on ${context.ownUrl()}${mode}`);
  if (desk) {
    output.print(`Staff desk at ${desk.url}`);
  }
  if (metricsUrl) {
    output.print(`Metrics at ${metricsUrl}/metrics`);
  }
  return { url: context.ownUrl(), metricsUrl, desk, context, modules };
}

/** Migrates, listens and starts the due work. `close` undoes it all, last step first. */
export async function startServer(settings: Settings, output: Output) {
  const cleanUps: (() => unknown)[] = [];
  let closing: Promise<void> | undefined;
  async function cleanUp() {
    for (const step of cleanUps.toReversed()) {
      await step();
    }
  }
  const close = () => (closing ??= cleanUp());

  try {
    const server = await assemble(settings, output, step => {
      cleanUps.push(step);
    });
    return { ...server, close };
  } catch (error) {
    await close();
    throw error;
  }
}

import { Command } from 'commander';
import { typedEmail } from '@railticket/contract';
import { startServer } from '../../src/app/server';
import { serveOptions } from '../../src/cli/serve.options';
import type { Settings } from '../../src/core/settings';
import { createClient } from './client';
import { lastPrintedCode } from './process';

function defaultSettings() {
  const command = new Command();
  serveOptions().forEach(option => command.addOption(option));
  return command.opts<Settings>();
}

/** The real server in this process: a free port, in memory and test controls unless told. */
export async function startTestServer(settings: Partial<Settings> = {}) {
  const printed: string[] = [];
  const logged: string[] = [];
  const server = await startServer(
    {
      ...defaultSettings(),
      port: 0,
      database: ':memory:',
      testControls: true,
      ...settings,
    },
    {
      print: line => printed.push(line),
      log: {
        write(line) {
          logged.push(line);
          if (line.includes('"A call failed"')) {
            process.stderr.write(line);
          }
        },
      },
    },
  );
  const client = createClient(server.url, email =>
    lastPrintedCode(printed, typedEmail.parse(email)),
  );
  /** Hangs up on every call under way, as the end of a process would. */
  function kill() {
    const closed = server.close();
    server.context.http.server.closeAllConnections();
    return closed;
  }
  return { ...server, ...client, printed, logged, kill };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { typedEmail } from '@railticket/contract';
import { packagePath } from '../../src/core/paths';
import { createClient } from './client';

const CLI = packagePath('scripts', 'railticket.mjs');
const COMMAND_TIMEOUT_MS = 25_000;

export function lastPrintedCode(lines: string[], email: string) {
  const start = `Sign-in code for ${email}: `;
  const line = lines.findLast(text => text.startsWith(start));
  if (!line) {
    throw new Error(`No sign-in code was printed for ${email}`);
  }
  return line.slice(start.length);
}

/** Starts `railticket ARGS` as a process of its own. */
export function spawnCli(
  args: string[],
  env: NodeJS.ProcessEnv = {},
  script = CLI,
) {
  const child = spawn(process.execPath, [script, ...args], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const printed: string[] = [];
  const logged: string[] = [];
  const lines = createInterface(child.stdout);
  lines.on('line', line => printed.push(line));
  createInterface(child.stderr).on('line', line => logged.push(line));
  const exited = once(child, 'close').then(([code]) => code as number | null);

  return {
    pid: child.pid!,
    printed,
    logged,
    exited,
    /** The first address that it prints. */
    address: () =>
      new Promise<string>((resolve, reject) => {
        lines.on('line', function look(line) {
          const [url] = /http:\/\/\S+/.exec(line) ?? [];
          if (url) {
            lines.off('line', look);
            resolve(url);
          }
        });
        exited.then(() => reject(new Error(logged.join('\n'))));
      }),
    /** Resolves with the exit code. */
    kill(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Runs a command to its end. One that does not end is killed, and its code is null. */
export async function runCli(args: string[], env?: NodeJS.ProcessEnv) {
  const { exited, printed, logged, kill } = spawnCli(args, env);
  const overdue = setTimeout(kill, COMMAND_TIMEOUT_MS, 'SIGKILL');
  const code = await exited;
  clearTimeout(overdue);
  return { code, stdout: printed.join('\n'), stderr: logged.join('\n') };
}

/** `railticket serve ARGS`, on a free port and in memory unless they say otherwise. */
export async function spawnServer(
  args: string[] = [],
  env?: NodeJS.ProcessEnv,
  script?: string,
) {
  const cli = spawnCli(
    ['serve', '--port', '0', '--database', ':memory:', ...args],
    env,
    script,
  );
  const client = createClient(await cli.address(), async email => {
    // The line was written before the reply, but comes through another pipe.
    await nextTurn();
    return lastPrintedCode(cli.printed, typedEmail.parse(email));
  });
  return { ...cli, ...client };
}
export type SpawnedServer = Awaited<ReturnType<typeof spawnServer>>;

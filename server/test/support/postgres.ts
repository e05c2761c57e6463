import { execFile, execFileSync } from 'node:child_process';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder with PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => Number(b) - Number(a))
    : [];
  return [
    ...versions.map(version => join(DEBIAN_VERSIONS, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find(dir => existsSync(join(dir, 'initdb')));
}

function freePort() {
  return new Promise<number>(resolve => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address() as AddressInfo;
      probe.close(() => resolve(port));
    });
  });
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0
    ? { uid: id('-u'), gid: id('-g') }
    : undefined;
}

/** A throwaway cluster. Its commits are durable unless `durable` is false. */
export async function startPostgres({ durable = true } = {}) {
  const binDir = findPostgres();
  if (!binDir) {
    throw new Error('PostgreSQL is not installed: no initdb was found');
  }
  const dir = mkdtempSync(join(tmpdir(), 'railticket-pg-'));
  const user = unprivilegedUser();
  if (user) {
    chownSync(dir, user.uid, user.gid);
  }
  const data = join(dir, 'data');
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(binDir, program), ['-D', data, ...args], {
      ...user,
      cwd: dir,
    });

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=200',
    `fsync=${durable}`,
  ].map(setting => `-c ${setting}`);
  const start = () =>
    run('pg_ctl', '-l', join(dir, 'log'), '-o', options.join(' '), 'start');
  const halt = () => run('pg_ctl', '-m', 'immediate', 'stop');

  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    binDir,
    /** Ends it as a crash would; `start` brings it back. */
    halt,
    start,
    async restart() {
      await halt();
      await start();
    },
    async stop() {
      if (existsSync(join(data, 'postmaster.pid'))) {
        await halt();
      }
      rmSync(dir, { recursive: true, force: true });
    },
  };
}

// Packs the project, installs the file in an empty folder, and buys a ticket from it.
import { equal, match } from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFonts } from '@railticket/contract';
import { buyTicket } from '../server/test/support/buy-ticket';
import { createClient } from '../server/test/support/client';
import { SQLITE_BINARY } from './install.mjs';
import { ROOT } from './sources.mjs';

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, stdio: 'inherit' });

function install(folder: string) {
  npm(ROOT, 'pack', '--loglevel=error', '--pack-destination', folder);
  const [tarball] = readdirSync(folder);
  // Compiling SQLite again takes minutes, so the same version gets this checkout's binary.
  const { version } = JSON.parse(
    readFileSync(
      join(ROOT, 'node_modules/better-sqlite3/package.json'),
      'utf8',
    ),
  );
  writeFileSync(
    join(folder, 'package.json'),
    JSON.stringify({ overrides: { 'better-sqlite3': version } }),
  );
  npm(
    folder,
    'install',
    '--ignore-scripts',
    '--prefer-offline',
    `./${tarball}`,
  );
  cpSync(join(ROOT, SQLITE_BINARY), join(folder, SQLITE_BINARY));
}

async function sellTicket(url: string) {
  const client = createClient(url);
  const rider = await client.signUp();
  const ticket = await buyTicket(rider, {
    from: '高知',
    to: '奈半利',
  });
  equal(ticket.status, 'active');
  equal(ticket.priceYen, 1410);
  const body = { codePoints: ['김'.codePointAt(0)!] };
  equal((await rider.call(findFonts, { body })).fonts.length, 1);
  match(
    String((await client.guest.send('GET', '/')).body),
    /<script type="module"/,
  );
}

async function serveAndSell(folder: string) {
  const server = spawn(
    'node_modules/.bin/railticket',
    ['serve', '--port', '0', '--test-controls'],
    {
      cwd: folder,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const closed = once(server, 'close');
  try {
    const [greeting] = await Promise.race([
      once(server.stdout, 'data'),
      closed,
    ]);
    const [url] = /http:\/\/\S+/.exec(String(greeting)) ?? [];
    if (!url) {
      throw new Error(`The installed server printed no address: ${greeting}`);
    }
    await sellTicket(url);
  } finally {
    server.kill();
    await closed;
  }
}

const folder = mkdtempSync(join(tmpdir(), 'railticket-package-'));
try {
  install(folder);
  await serveAndSell(folder);
} finally {
  rmSync(folder, { recursive: true });
}

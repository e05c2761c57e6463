// `node scripts/bundle-phone.mjs ios|android`: the JavaScript half of a release build.
// It needs no SDK, and catches imports and syntax that only a browser accepts.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DIST } from './builds.mjs';
import { say } from './run.mjs';
import { ROOT } from './sources.mjs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const platform = process.argv[2];
const apiUrl = process.env.RAILTICKET_API_URL ?? 'https://tickets.example';
const bundle = join(DIST, 'phones', `${platform}.js`);
const bytecode = join(DIST, 'phones', `${platform}.hbc`);
mkdirSync(join(DIST, 'phones'), { recursive: true });

execFileSync(
  process.execPath,
  [
    // Babel's trees outlive the default young generation.
    '--max-semi-space-size=128',
    join(ROOT, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
  ],
  {
    cwd: join(ROOT, 'app'),
    stdio: 'inherit',
    env: { ...process.env, RAILTICKET_API_URL: apiUrl },
  },
);
if (!readFileSync(bundle, 'utf8').includes(apiUrl)) {
  throw new Error(`The bundle lacks its server address, ${apiUrl}`);
}
execFileSync(
  join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC[process.platform]),
  // The optimiser would take six times as long, and runs after the code has been accepted.
  ['-emit-binary', '-O0', '-w', '-out', bytecode, bundle],
  { stdio: 'inherit' },
);
say(`Hermes compiled the ${platform} bundle`);

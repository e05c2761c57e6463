// The JavaScript half of both release builds, into dist/phones, where e2e/release
// runs it. It needs no SDK, and catches imports and syntax that only a browser accepts.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { loadConfig, mergeConfig, runBuild } from 'metro';
import settings from '../e2e/release/settings.json' with { type: 'json' };
import { DIST } from './builds.mjs';
import { say } from './run.mjs';
import { ROOT } from './sources.mjs';

const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);
const PHONES = join(DIST, 'phones');

Object.assign(process.env, settings, { NODE_ENV: 'production' });
process.chdir(join(ROOT, 'app'));
mkdirSync(PHONES, { recursive: true });

const config = mergeConfig(await loadConfig(), {
  // In this process, so that Babel warms up once and the platforms share its work.
  maxWorkers: 1,
  transformerPath: join(ROOT, 'scripts/bundle-transformer.cjs'),
  reporter: { update() {} },
});

for (const platform of ['android', 'ios']) {
  const out = join(PHONES, `${platform}.js`);
  await runBuild(config, {
    entry: 'index.js',
    platform,
    dev: false,
    // As Gradle and Xcode ask for it, since Hermes compiles it.
    minify: false,
    out,
  });
  execFileSync(
    HERMESC,
    // The optimiser would take six times as long, and runs after the code has been accepted.
    ['-emit-binary', '-O0', '-w', '-out', join(PHONES, `${platform}.hbc`), out],
    { stdio: 'inherit' },
  );
  say(`Hermes compiled the ${platform} bundle`);
}

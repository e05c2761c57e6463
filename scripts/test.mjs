// `npm test` runs everything; `npm run test:quick` leaves out the slow parts.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installDependencies, provideSqlite } from './install.mjs';
import { run, runAside, say } from './run.mjs';
import { PACKAGE, PHONE_BUNDLES, SOURCE_CHECKS, SUITES } from './suites.mjs';
import { provideTools } from './tools.mjs';

// Compilers make much short-lived garbage, which a larger nursery collects less often.
const CHECK_ENV = { NODE_OPTIONS: '--max-semi-space-size=128', ...process.env };

const isQuick = process.argv[2] === 'quick';
const results = [];

async function record(name, work) {
  const start = performance.now();
  const counts = await work();
  const seconds = Math.round((performance.now() - start) / 1000);
  results.push({ name, passed: 0, failed: 0, skipped: 0, seconds, ...counts });
}

const runCheck = ({ name, command }) =>
  record(name, async () => {
    const succeeded = await runAside(command, CHECK_ENV);
    return succeeded ? { passed: 1 } : { failed: 1 };
  });

async function runInTurn(checks) {
  for (const check of checks) {
    await runCheck(check);
  }
}

function runSuite(command, readCounts) {
  const dir = mkdtempSync(join(tmpdir(), 'railticket-report-'));
  const report = join(dir, 'report.json');
  const succeeded = run('sh', ['-c', command], { REPORT: report });
  const counts = existsSync(report)
    ? readCounts(JSON.parse(readFileSync(report, 'utf8')))
    : {};
  rmSync(dir, { recursive: true });
  // A runner can fail with no failed test, as when a file does not load.
  return { ...counts, failed: counts.failed || Number(!succeeded) };
}

function summarise(missingTools) {
  say('');
  for (const { name, failed, skipped, seconds } of results) {
    const skips = skipped ? `, ${skipped} SKIPPED` : '';
    say(`${failed ? 'FAILED' : 'ok    '} ${name} (${seconds} s${skips})`);
  }
  for (const tool of missingTools) {
    say(
      `\n!!! ${tool} is not installed, so THE TESTS THAT NEED IT DID NOT RUN.`,
    );
  }
  const total = kind => results.reduce((sum, result) => sum + result[kind], 0);
  const failed = total('failed') + (process.env.CI ? missingTools.length : 0);
  say(`\n${total('passed')} passed, ${failed} failed`);
  process.exitCode = failed ? 1 : 0;
}

installDependencies();
const sqlite = provideSqlite();
const missingTools = await provideTools();
say('== checks');
const bundles = isQuick || runCheck(PHONE_BUNDLES);
const queue = SOURCE_CHECKS.values();
await Promise.all([
  runInTurn(queue),
  sqlite.then(() => isQuick || runCheck(PACKAGE)).then(() => runInTurn(queue)),
]);
for (const suite of SUITES) {
  const command = isQuick ? suite.quickCommand : suite.command;
  if (command && !missingTools.includes(suite.needs)) {
    if (suite.needs === PHONE_BUNDLES) {
      await bundles;
    }
    say(`\n== ${suite.name}`);
    await record(suite.name, () => runSuite(command, suite.counts));
  }
}
summarise(missingTools);

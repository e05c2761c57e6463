// `npm test` runs everything; `npm run test:quick` leaves out the slow parts.
import { exec } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { installDependencies } from './install.mjs';
import { run, say } from './run.mjs';
import { ROOT } from './sources.mjs';
import { CHECKS, SUITES } from './suites.mjs';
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
  new Promise(resolve => {
    exec(
      command,
      { cwd: ROOT, env: CHECK_ENV, maxBuffer: Infinity },
      (error, stdout, stderr) => {
        say(
          error
            ? `FAILED ${name}: ${command}\n${stdout}${stderr}`
            : `ok ${name}`,
        );
        resolve(error ? { failed: 1 } : { passed: 1 });
      },
    );
  });

async function runChecks(checks) {
  const queue = checks.values();
  const work = async () => {
    for (const check of queue) {
      await record(check.name, () => runCheck(check));
    }
  };
  await Promise.all(Array.from({ length: availableParallelism() }, work));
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
const missingTools = await provideTools();
await runChecks(CHECKS.filter(check => check.quick || !isQuick));
for (const suite of SUITES) {
  const command = isQuick ? suite.quickCommand : suite.command;
  if (command && !missingTools.includes(suite.needs)) {
    say(`\n== ${suite.name}`);
    await record(suite.name, () => runSuite(command, suite.counts));
  }
}
summarise(missingTools);

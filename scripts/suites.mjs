/** Each passes or fails as a whole. They run two at a time, the slowest first. */
export const SOURCE_CHECKS = [
  {
    name: 'lint',
    command:
      'eslint . --max-warnings 0 --cache --cache-location node_modules/.cache/eslint',
  },
  { name: 'format', command: 'prettier --check . --cache --log-level warn' },
  {
    name: 'import direction',
    command: 'depcruise app/src app/web server/src packages',
  },
  ...[
    'app/tsconfig.test.json',
    'app/tsconfig.web.json',
    'app',
    'server',
    'packages',
    '.',
  ].map(project => ({
    name: `types: ${project}`,
    command: `tsc -p ${project} --singleThreaded`,
  })),
];

/** It rebuilds dist, so it ends before any suite starts. */
export const PACKAGE = {
  name: 'package',
  command: 'tsx scripts/check-package.ts',
};

/** It runs beside everything else, in the moments that the tests leave a core idle. */
export const PHONE_BUNDLES = {
  name: 'phone bundles, in the background',
  command: 'nice npm run bundle:phones',
};

const jestCounts = report => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
  skipped: report.numPendingTests + report.numTodoTests,
});

/** Test runners, one after another. Each writes its counts as JSON to the file in $REPORT. */
export const SUITES = [
  {
    name: 'rules and server',
    command: 'vitest run --reporter dot --reporter json --outputFile "$REPORT"',
    // Leaves out server/test, whose tests crash, restart and pair real processes.
    quickCommand:
      'vitest run packages server/src --reporter dot --reporter json --outputFile "$REPORT"',
    counts: jestCounts,
  },
  {
    name: 'app',
    command:
      'jest --config app/jest.config.js --maxWorkers 100% --json --outputFile "$REPORT"',
    quickCommand:
      'jest --config app/jest.config.js app/src --json --outputFile "$REPORT"',
    counts: jestCounts,
  },
  {
    name: 'browser',
    needs: 'chromium',
    command:
      'PLAYWRIGHT_JSON_OUTPUT_FILE="$REPORT" playwright test --reporter dot,json',
    counts: ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky,
      skipped: stats.skipped,
    }),
  },
  {
    name: 'release bundles',
    needs: PHONE_BUNDLES,
    command:
      'vitest run --config e2e/release/vitest.config.ts --reporter dot --reporter json --outputFile "$REPORT"',
    counts: jestCounts,
  },
];

// npm run simulate -- [--purchases N] [--seed N] [--database sqlite|postgres]
import { Command, Option } from 'commander';
import * as z from 'zod';
import { createDatabase, type DatabaseKind } from '../support/database';
import { startPostgres } from '../support/postgres';
import { simulate } from './simulation';

const wholeNumber = (text: string) => z.int().min(0).parse(Number(text));

const { database, ...plan } = new Command('simulate')
  .option('--purchases <count>', 'how many', wholeNumber, 100_000)
  .option('--seed <number>', 'which story', wholeNumber, 1)
  .addOption(
    new Option('--database <kind>')
      .choices(['sqlite', 'postgres'])
      .default('sqlite'),
  )
  .parse()
  .opts<{ purchases: number; seed: number; database: DatabaseKind }>();

const cluster =
  database === 'postgres' ? await startPostgres({ durable: false }) : undefined;
try {
  const { target, drop } = await createDatabase(database, cluster?.url);
  const { crashPoints, errors, ...report } = await simulate({
    ...plan,
    database: target,
  }).finally(drop);
  const summary = {
    ...plan,
    database,
    ...report,
    errors: errors.map(String),
    crashPoints: crashPoints.length,
  };
  process.stdout.write(`${JSON.stringify(summary, null, 2)}\n`);
  const findings = [report.broken, report.differences, errors].flat();
  process.exitCode = findings.length > 0 ? 1 : 0;
} finally {
  await cluster?.stop();
}

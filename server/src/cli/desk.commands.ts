import type { Command } from 'commander';
import { databaseOption } from './options';

export function addDeskCommands(program: Command) {
  const staff = program
    .command('staff')
    .description('Say who may use the staff desk');
  const staffCommands = () => import('./staff.command');
  staff
    .command('add <email>')
    .description('Let this address sign in to the desk')
    .addOption(databaseOption())
    .action(async (email, { database }) =>
      (await staffCommands()).add(email, database),
    );
  staff
    .command('remove <email>')
    .description('Take this address off the desk, and end its sign-ins')
    .addOption(databaseOption())
    .action(async (email, { database }) =>
      (await staffCommands()).remove(email, database),
    );
  staff
    .command('list')
    .description('Print the addresses that may sign in')
    .addOption(databaseOption())
    .action(async ({ database }) => (await staffCommands()).list(database));

  program
    .command('report')
    .description('Print the books')
    .command('sales')
    .description(
      "Print each company's part of every sale, refund and fee, as CSV",
    )
    .requiredOption('--from <date>', 'the first day, as 2027-04-01')
    .requiredOption('--to <date>', 'the last day, which is included')
    .addOption(databaseOption())
    .action(async options =>
      (await import('./report.command')).reportSales(options),
    );
}

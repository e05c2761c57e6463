import type { Command } from 'commander';
import { networkOption } from './options';

const ON_OPTION = [
  '--on <date>',
  'price a purchase on this day (default: today)',
] as const;

export function addNetworkCommands(program: Command) {
  const packs = program
    .command('network')
    .description('Work with a network pack');

  packs
    .command('check <dir>')
    .description('Print the faults of a pack, or its counts and doubts')
    .action(async dir =>
      (await import('./network-check.command')).checkNetwork(dir),
    );

  packs
    .command('fares <dir>')
    .description("Print every section's prices as CSV")
    .option(...ON_OPTION)
    .action(async (dir, { on }) =>
      (await import('./network-fares.command')).printFares(dir, on),
    );

  program
    .command('fare <from> <to>')
    .description(
      'Print the allowed routes and prices between two stations, by id, name or reading',
    )
    .addOption(networkOption())
    .option(...ON_OPTION)
    .action(async (from, to, { network, on }) =>
      (await import('./fare.command')).printFare(from, to, network, on),
    );
}

import type { Command } from 'commander';
import { networkOption } from './options';

const ON_OPTION = [
  '--on <date>',
  'price a purchase on this day (default: today)',
] as const;

export function addNetworkCommands(program: Command) {
  program
    .command('network')
    .description('Work with a network pack')
    .command('check <dir>')
    .description('Print the counts of a pack, or every fault that it has')
    .action(async dir =>
      (await import('./network-check.command')).checkNetwork(dir),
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

import { InvalidArgumentError, Option, type Command } from 'commander';
import {
  parseHttpUrl,
  parseNonEmpty,
  parsePort,
  providerSecretOption,
} from './options';

function parseSeconds(text: string) {
  if (!/^\d{1,5}$/.test(text)) {
    throw new InvalidArgumentError('Give a whole number of seconds.');
  }
  return Number(text);
}

export function addProviderCommands(program: Command) {
  program
    .command('check-provider')
    .description("Test a provider adapter's sandbox; exits 1 if a check fails")
    .argument('<url>', 'the adapter', parseHttpUrl)
    .addOption(providerSecretOption())
    .option('--ok-token <token>', 'a card that is charged', 'tok_ok')
    .option('--decline-token <token>', 'a card that is declined', 'tok_decline')
    .option('--approval-token <token>', 'a 3-D Secure card', 'tok_approval')
    .option(
      '--wait-seconds <number>',
      'time to deal with a page by hand',
      parseSeconds,
      300,
    )
    .action(async (url, options) =>
      (await import('./check-provider.command')).checkProviderCommand(
        url,
        options,
      ),
    );

  // No variables here: RAILTICKET_PORT in a shared environment is the server's.
  program
    .command('test-provider')
    .description('Run the test payment provider as a process of its own')
    .addOption(
      new Option('--port <number>', 'port to listen on; 0 picks a free one')
        .argParser(parsePort)
        .default(8081),
    )
    .option('--host <host>', 'address to listen on', parseNonEmpty, '127.0.0.1')
    .option(
      '--data <file>',
      'its ledger: a SQLite file, :memory: or a postgres:// URL',
      parseNonEmpty,
      'data/test-provider.db',
    )
    .addOption(
      new Option('--card-entry <where>', 'with page, it names no tokenUrl')
        .choices(['token', 'page'])
        .default('token'),
    )
    .option('--approve-every-card', 'ask for 3-D Secure on every card')
    .action(async options =>
      (await import('./test-provider.command')).testProviderCommand(options),
    );
}

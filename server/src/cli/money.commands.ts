import { Option, type Command } from 'commander';
import {
  databaseOption,
  keySecretOption,
  networkOption,
  parseNonEmpty,
  parseSecret,
  providerSecretOption,
  providerUrlOption,
  setting,
} from './options';

function addKeyCommands(keys: Command) {
  const load = () => import('./keys.command');
  const command = (name: string, description: string) =>
    keys
      .command(name, { isDefault: name === 'list' })
      .description(description)
      .addOption(databaseOption())
      .addOption(keySecretOption());

  command('list', 'List the keys, newest first').action(async options =>
    (await load()).listKeys(options),
  );
  command('rotate', 'Sign with a new key; older ones still verify').action(
    async options => (await load()).rotateKey(options),
  );
  command('withdraw <id>', 'Stop publishing an old key').action(
    async (id, options) => (await load()).withdrawKey(id, options),
  );
  command('reseal', 'Encrypt the keys under a new secret')
    .addOption(
      setting('--new-key-secret <secret>', 'the secret from now on')
        .argParser(parseSecret)
        .makeOptionMandatory(),
    )
    .action(async options => (await load()).resealKeys(options));
}

export function addMoneyCommands(program: Command) {
  program
    .command('reconcile')
    .description(
      "Compare with the provider's ledger and list the open cases; exits 1 if there is one",
    )
    .addOption(databaseOption())
    .addOption(providerUrlOption())
    .addOption(providerSecretOption())
    .action(async options =>
      (await import('./reconcile.command')).reconcileCommand(options),
    );

  program
    .command('close-case <id>')
    .description('Close a case that reconcile lists')
    .requiredOption('--note <text>', 'what was done about it', parseNonEmpty)
    .addOption(
      new Option(
        '--rest <how>',
        'for a refund that is with staff: send what is still due again, or record it as paid by other means',
      ).choices(['send', 'paid']),
    )
    .addOption(databaseOption())
    .addOption(providerUrlOption())
    .addOption(providerSecretOption())
    .action(async (id, options) =>
      (await import('./reconcile.command')).closeCaseCommand(id, options),
    );

  program
    .command('backup <file>')
    .description('Copy the database to a new file; safe while the service runs')
    .addOption(databaseOption())
    .action(async (file, options) =>
      (await import('./backup.command')).backupCommand(file, options),
    );

  program
    .command('restore <file>')
    .description(
      "Put a backup in place, rotate the signing key, and open a case for each difference from the provider's ledger",
    )
    .addOption(databaseOption())
    .addOption(keySecretOption())
    .addOption(providerUrlOption())
    .addOption(providerSecretOption())
    .action(async (file, options) =>
      (await import('./backup.command')).restoreCommand(file, options),
    );

  program
    .command('ticket <number...>')
    .description("Print a ticket's status, payment and refund")
    .addOption(databaseOption())
    .addOption(networkOption())
    .action(async (number, options) =>
      (await import('./ticket.command')).ticketCommand(number, options),
    );

  program
    .command('colour')
    .description("Print the coming month's colours of the day, for staff")
    .addOption(databaseOption())
    .addOption(networkOption())
    .addOption(keySecretOption())
    .action(async options =>
      (await import('./colour.command')).colourCommand(options),
    );

  addKeyCommands(
    program.command('keys').description('Manage the ticket signing keys'),
  );
}

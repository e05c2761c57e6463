import { Command } from 'commander';
import { version } from '../../../package.json';
import { addDeskCommands } from './desk.commands';
import { addMoneyCommands } from './money.commands';
import { addNetworkCommands } from './network.commands';
import { addProviderCommands } from './provider.commands';
import { serveOptions } from './serve.options';

// Each action imports its command, so that no command waits for another's libraries.
const program = new Command('railticket')
  .description('Tickets and commuter passes for a regional railway')
  .version(version);

const serve = program
  .command('serve')
  .description('Serve the API; migrates the database on start')
  .action(async (options, command: Command) =>
    (await import('./serve.command')).serve({
      ...options,
      networkIsDefault: command.getOptionValueSource('network') === 'default',
    }),
  );
serveOptions().forEach(option => serve.addOption(option));

addNetworkCommands(program);
addMoneyCommands(program);
addProviderCommands(program);
addDeskCommands(program);

program.parseAsync().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});

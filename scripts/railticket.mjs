// The command line of a checkout, rebuilt whenever its source has changed.
import { pathToFileURL } from 'node:url';
import { buildCli, CLI_FILE } from './builds.mjs';

await buildCli();
await import(pathToFileURL(CLI_FILE));

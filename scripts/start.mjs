import { buildWeb } from './builds.mjs';
import { installDependencies } from './install.mjs';

installDependencies();
await buildWeb();
process.argv.splice(2, 0, 'serve');
await import('./railticket.mjs');

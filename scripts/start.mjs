import { buildWeb } from './builds.mjs';
import { installDependencies, provideSqlite } from './install.mjs';

installDependencies();
await Promise.all([provideSqlite(), buildWeb()]);
// A free port, unless one is given, so that two demos can run side by side.
process.env.RAILTICKET_DESK_PORT ??= '0';
process.argv.splice(2, 0, 'serve');
await import('./railticket.mjs');

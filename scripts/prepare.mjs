// Builds what the package ships. npm runs it after an install and before a pack.
import { buildCli, buildWeb, removeCli } from './builds.mjs';

removeCli();
await buildCli();
await buildWeb();

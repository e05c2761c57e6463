import { buildCli, buildWeb } from './builds.mjs';

await buildCli();
await buildWeb();

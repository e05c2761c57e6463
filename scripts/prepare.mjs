// Builds what the package ships. npm runs it after an install and before a pack.
import { removeCli } from './builds.mjs';

removeCli();
await import('./build.mjs');

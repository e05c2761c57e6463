// The app in a browser with reload on save, against a server that is already running.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { VITE_CONFIG } from './builds.mjs';
import { ROOT } from './sources.mjs';

// Vite's own paths start with "@" or end in a file name; the API's do neither.
const API_PATHS = '^/[\\w-][^.?]*(\\?|$)';

const { port, api } = parseArgs({
  options: {
    port: { type: 'string', default: '5173' },
    api: { type: 'string', default: 'http://127.0.0.1:8080' },
  },
}).values;

const server = await createServer({
  configFile: VITE_CONFIG,
  cacheDir: join(ROOT, `node_modules/.vite/port-${port}`),
  server: {
    host: '127.0.0.1',
    port: Number(port),
    strictPort: true,
    proxy: { [API_PATHS]: { target: api } },
  },
});
await server.listen();
server.printUrls();

// Jest's main process runs every test's server, since a process for each would take ten times as long.
// A connection sends the settings and is sent its server's greeting. The server stops when it ends.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { TEST_SERVER, buildTestServer } from '../../scripts/test-server.mjs';

async function serve(socket) {
  const [settings] = await once(socket, 'data');
  // A worker that exits resets its connections.
  const ended = once(socket, 'end').catch(() => {});
  const { startTestServer } = await import(TEST_SERVER);
  const server = await startTestServer(JSON.parse(settings));
  socket.write(JSON.stringify(server.printed));
  await ended;
  await server.kill();
  socket.destroy();
}

export default async function hostStandIns() {
  // Workers inherit it. A phone a calendar day behind the railway shows up dates taken from the device.
  process.env.TZ = 'America/Los_Angeles';
  await buildTestServer();
  const host = createServer({ allowHalfOpen: true }, serve).unref();
  await once(host.listen(0, '127.0.0.1'), 'listening');
  process.env.STAND_IN_HOST_PORT = host.address().port;
}

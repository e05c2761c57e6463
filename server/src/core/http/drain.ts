import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/** Longer than the slowest call, shorter than a supervisor's usual 30 seconds. */
const DEADLINE_MS = 20_000;
const POLL_MS = 20;

/** Gives a function that stops listening, lets calls under way finish, then hangs up. */
export function prepareDrain(http: FastifyInstance) {
  const { server } = http;
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdle() {
    server.closeIdleConnections();
    // Browsers open spare connections, which Node counts as busy.
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  }

  return async () => {
    const poll = setInterval(closeIdle, POLL_MS);
    const deadline = setTimeout(
      () => server.closeAllConnections(),
      DEADLINE_MS,
    );
    await http.close();
    clearInterval(poll);
    clearTimeout(deadline);
  };
}

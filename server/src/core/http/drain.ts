import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { tooBusy } from './turns';

/** Shorter than the 10 seconds that Docker allows. */
const DEADLINE_MS = 8000;
const POLL_MS = 20;

/** Gives a function that refuses new calls, lets those under way finish, then hangs up. */
export function prepareDrain(http: FastifyInstance) {
  const { server } = http;
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  let isClosing = false;
  http.addHook('onRequest', (_request, _reply, done) =>
    done(isClosing ? tooBusy() : undefined),
  );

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
    isClosing = true;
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

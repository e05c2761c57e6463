import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A link to `target` for the running test, which can fall silent without closing. */
export async function startRelay(target: string) {
  const url = new URL(target);
  const { hostname, port } = url;
  const sockets: Socket[] = [];
  let isSilent = false;

  function hold(socket: Socket) {
    sockets.push(socket);
    return socket.on('error', () => {});
  }
  const relay = createServer({ noDelay: true }, near => {
    hold(near);
    if (!isSilent) {
      near.pipe(hold(connect(Number(port), hostname))).pipe(near);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    sockets.forEach(socket => socket.destroy());
  });

  const silenceOpenConnections = () =>
    sockets.forEach(socket => socket.unpipe().resume());
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: url.href,
    silenceOpenConnections,
    silence() {
      isSilent = true;
      silenceOpenConnections();
    },
    /** New connections work again. */
    mend() {
      isSilent = false;
    },
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A mail server on loopback for the running test. Its certificate is self-signed. */
export async function startSmtp(options: SMTPServerOptions = {}) {
  const received: (Email & { secure: boolean })[] = [];
  const smtp = new SMTPServer({
    logger: false,
    disableReverseLookup: true,
    // Otherwise it refuses doubled dots even in quotes, where RFC 5321 allows them.
    lenientAddressParsing: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss'
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    async onData(stream, { secure }, done) {
      received.push({
        ...(await PostalMime.parse(await buffer(stream))),
        secure,
      });
      done();
    },
    ...options,
  });
  // A client that refuses the certificate hangs up in the handshake.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>(closed => smtp.close(closed)));
  const { port } = smtp.server.address() as AddressInfo;
  const scheme = options.secure ? 'smtps' : 'smtp';
  return {
    received,
    urlAt: (host = '127.0.0.1') => `${scheme}://railway:p%40ss@${host}:${port}`,
  };
}

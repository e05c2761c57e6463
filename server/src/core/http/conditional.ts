import { hash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';

/** Only for successful reads: `@fastify/etag` would also answer a payment or a refusal with 304. */
export function answerConditionalReads(http: FastifyInstance) {
  http.addHook('onSend', ({ method, headers }, reply, payload, done) => {
    const isRead = method === 'GET' || method === 'HEAD';
    const isWhole = typeof payload === 'string' || Buffer.isBuffer(payload);
    if (!isRead || !isWhole || reply.statusCode !== 200) {
      return done();
    }
    const tag = `"${hash('sha1', payload, 'base64url')}"`;
    // Weak, since the same reply may or may not be compressed.
    reply.header('etag', `W/${tag}`);
    if (!headers['if-none-match']?.includes(tag)) {
      return done();
    }
    reply.code(304);
    done(null, '');
  });
}

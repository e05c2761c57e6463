import compress from '@fastify/compress';
import { SERVER_TIME_HEADER } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import * as z from 'zod';
import type { Clock } from '../clock';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { isPrivate } from './address.util';
import { askForUpdateBelow } from './app-version';
import { limitUnfinishedBodies } from './body-budget';
import { answerConditionalReads } from './conditional';
import {
  invalidFields,
  invalidShape,
  refuseUnreadable,
  sendRefusal,
  toRefusal,
} from './failure';

export const MAX_BODY_BYTES = 1_000_000;
const REQUEST_TIMEOUT_MS = 30_000;
/** Above the longest id of the contract, so that its own limit is the one reported. */
const MAX_PARAM_LENGTH = 2000;

/** Fastify's own `true` believes the whole list, whose front any client can write. */
const nearestPrivateProxy = (address: string, hop: number) =>
  hop === 0 && isPrivate(address);

export const trustProxyOf = ({ trustProxy }: Settings) =>
  trustProxy === true ? nearestPrivateProxy : trustProxy;

function commonHeaders({ publicUrl }: Settings) {
  return Object.entries({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    ...(publicUrl?.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000',
    }),
  });
}

/** Clients often send a JSON or form content type on a call that has no body. */
function acceptEmptyBodies(http: FastifyInstance) {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text ? parseJson(request, text, done) : done(null),
  );
  http.addContentTypeParser<string>(
    '*',
    { parseAs: 'string' },
    (_request, text, done) =>
      done(
        text
          ? invalidFields([{ path: '', message: 'Send application/json' }])
          : null,
      ),
  );
}

/** `?area=&days=3` gives no area, as a form with a blank field means it. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function useZod(http: FastifyInstance) {
  http.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
    let compiled: z.ZodType | undefined;
    return input => {
      const result = (compiled ??= z.compile(schema)).safeParse(
        httpPart === 'querystring' ? withoutBlanks(input) : input,
      );
      return result.success
        ? { value: result.data }
        : { error: invalidShape(result.error) };
    };
  });
  // Replies are typed by the contract, and the tests hold them against it.
  http.setSerializerCompiler(() => JSON.stringify);
}

/** Fastify with this API's manners: limits, headers, parsing and the shape of a failure. */
export async function createHttp(settings: Settings, clock: Clock, log: Log) {
  const headers = commonHeaders(settings);
  function addHeaders(reply: FastifyReply) {
    for (const [name, value] of headers) {
      reply.header(name, value);
    }
    reply.header(SERVER_TIME_HEADER, clock.now());
  }

  function fail(
    err: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ) {
    const refusal = toRefusal(err);
    addHeaders(reply);
    sendRefusal(reply, refusal);
    if (reply.statusCode >= 500 && !(err instanceof RefusalError)) {
      // The route's pattern, not the URL: a query holds what the rider typed.
      const call = `${request.method} ${request.routeOptions.url}`;
      log.error({ err, call }, 'A call failed');
    }
  }

  const http = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    trustProxy: trustProxyOf(settings),
    return503OnClosing: false,
    frameworkErrors: fail,
    clientErrorHandler: refuseUnreadable,
  });
  http.addHook('onRequest', (_request, reply, done) => {
    addHeaders(reply);
    done();
  });
  http.setErrorHandler(fail);
  http.setNotFoundHandler((_request, reply) =>
    sendRefusal(reply, new RefusalError('notFound')),
  );
  acceptEmptyBodies(http);
  limitUnfinishedBodies(http);
  useZod(http);
  if (settings.minAppVersion) {
    askForUpdateBelow(http, settings.minAppVersion);
  }
  answerConditionalReads(http);
  await http.register(compress, {
    globalDecompression: false,
    // Most replies are a few KB. Brotli makes those no smaller, and it and streams cost more to set up than to run.
    encodings: ['gzip'],
    syncThreshold: 16_384,
    zlibOptions: { memLevel: 6, chunkSize: 2048 },
  });
  return http;
}

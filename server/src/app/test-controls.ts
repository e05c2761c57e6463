import { setTimeout as sleep } from 'node:timers/promises';
import { typedEmail } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { toInstant, type SettableClock } from '../core/clock';
import type { Context } from '../core/context';
import { isLoopback } from '../core/http/address.util';
import type { Accounts } from '../modules/auth/auth.module';

const PREFIX = '/_test';
const PROXY_HEADERS = [
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
  'via',
];

const mailQuery = z.object({ email: typedEmail });
const clockBody = z.object({
  now: z.iso
    .datetime({ offset: true })
    .or(z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })),
});
const faultBody = z.object({
  path: z.string().startsWith('/'),
  mode: z.enum(['slow', 'fail', 'refuse', 'dropReply']),
  delayMs: z.int().min(0).max(600_000).default(3000),
  times: z.int().min(0).default(1),
});
type Fault = z.output<typeof faultBody>;

/** Loopback alone proves little: a proxy connects from there, and so does a rebound name. */
async function admitLocalOnly({ headers, hostname, raw }: FastifyRequest) {
  const isProxied =
    PROXY_HEADERS.some(name => name in headers) ||
    // The only trace of nginx's bare `proxy_pass`.
    raw.httpVersion === '1.0';
  if (isProxied || !isLoopback(hostname)) {
    throw new RefusalError('notFound');
  }
}

function injectFaults(http: FastifyInstance) {
  let faults: Fault[] = [];
  const dropped = new WeakSet<FastifyRequest>();

  async function act({ mode, delayMs }: Fault, request: FastifyRequest) {
    if (mode === 'slow') {
      await sleep(delayMs, undefined, { ref: false });
    } else if (mode === 'dropReply') {
      dropped.add(request);
    } else {
      throw new RefusalError(mode === 'fail' ? 'internal' : 'refused');
    }
  }

  // After the body is read, so that a slow call does its work though the caller gave up.
  http.addHook('preValidation', (request, _reply, done) => {
    const fault = faults.find(({ path }) => request.url.startsWith(path));
    if (!fault || request.url.startsWith(PREFIX)) {
      return done();
    }
    fault.times -= 1;
    faults = faults.filter(({ times }) => times > 0);
    act(fault, request).then(() => done(), done);
  });
  http.addHook('onSend', (request, _reply, _payload, done) => {
    if (dropped.has(request)) {
      request.socket.destroy();
    }
    done();
  });

  return (fault: Fault) => {
    faults =
      fault.times > 0
        ? [...faults, fault]
        : faults.filter(({ path }) => !path.startsWith(fault.path));
  };
}

export function mountTestControls(
  { http, dueWork }: Context,
  clock: SettableClock,
  accounts: Accounts,
) {
  const lastCodes = new Map<string, string>();
  accounts.onCodeSent((email, code) => lastCodes.set(email, code));
  const addFault = injectFaults(http);
  const local = (schema: object) => ({
    onRequest: admitLocalOnly,
    schema: { ...schema, hide: true },
  });

  http.get<{ Querystring: z.output<typeof mailQuery> }>(
    `${PREFIX}/mail`,
    local({ querystring: mailQuery }),
    async ({ query }) => {
      const code = lastCodes.get(query.email);
      if (!code) {
        throw new RefusalError('notFound');
      }
      return { code };
    },
  );
  http.post<{ Body: z.output<typeof clockBody> }>(
    `${PREFIX}/clock`,
    local({ body: clockBody }),
    async ({ body }) => {
      clock.set(Date.parse(body.now));
      await dueWork.run();
      return { now: toInstant(clock.now()) };
    },
  );
  http.post<{ Body: Fault }>(
    `${PREFIX}/faults`,
    local({ body: faultBody }),
    async ({ body }) => {
      addFault(body);
      return {};
    },
  );
}

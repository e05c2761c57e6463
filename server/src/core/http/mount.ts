import {
  cancelTicket,
  createQuote,
  createTicket,
  failure,
  getHealth,
  getPayment,
  getTicket,
  listCards,
  payTicket,
  releaseDisplay,
  type Call,
  type ReplyOf,
  type SessionEnd,
  type User,
} from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import type {
  FastifyInstance,
  FastifyRequest,
  onRequestHookHandler,
} from 'fastify';
import type * as z from 'zod';
import { sourceOf } from './address.util';
import {
  CALLS_PER_ACCOUNT_MINUTE,
  CALLS_PER_SOURCE_MINUTE,
  createRateLimit,
  noRateLimit,
} from './rate-limit';
import type { createTurns } from './turns';

const PAYMENT_CALLS = new Set<Call>([
  createQuote,
  listCards,
  createTicket,
  payTicket,
  getPayment,
  getTicket,
  cancelTicket,
]);

/** The phone that a call comes from. */
export interface CallerSession {
  id: string;
  userId: string;
  displays: boolean;
  introduced: boolean;
}

/** What a token stands for. A phone that was signed out is still known. */
export interface Caller {
  user?: User;
  session?: CallerSession;
  ended?: SessionEnd;
}

declare module 'fastify' {
  interface FastifyRequest {
    user: User | null;
    session: CallerSession | null;
  }
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface CallInput<C extends Call> {
  user: C['open'] extends true ? null : User;
  session: C['open'] extends true ? null : CallerSession;
  params: Parsed<C['params']>;
  query: Parsed<C['query']>;
  body: Parsed<C['body']>;
  request: FastifyRequest;
}

/** A reply that was serialised earlier. */
type JsonText = string & { readonly isJsonText: true };
export const jsonText = (text: string) => text as JsonText;

type Answer<C extends Call> = ReplyOf<C> | JsonText;

export type Mount = <C extends Call>(
  call: C,
  handler: (input: CallInput<C>) => Answer<C> | Promise<Answer<C>>,
) => void;

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

function schemaOf({ summary, open, params, query, body, reply }: Call) {
  return {
    summary,
    security: open ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { 200: reply, default: failure },
  };
}

interface Guards {
  userOf(token: string): Promise<Caller>;
  limited: boolean;
  awaitTurn: ReturnType<typeof createTurns>;
}

/** Gives the function that serves a call of the contract, and the guard of calls without a session. */
export function createMount(
  http: FastifyInstance,
  { userOf, limited, awaitTurn }: Guards,
) {
  const perMinute = (calls: number) =>
    limited ? createRateLimit(calls, 60) : noRateLimit;
  const limitAccount = perMinute(CALLS_PER_ACCOUNT_MINUTE);
  const limitSource = perMinute(CALLS_PER_SOURCE_MINUTE);
  http.decorateRequest('user', null);
  http.decorateRequest('session', null);

  async function admitGuest(request: FastifyRequest) {
    await limitSource(sourceOf(request.ip));
  }

  const admitUser = (call: Call) => async (request: FastifyRequest) => {
    const token = bearerToken(request);
    const { user, session, ended }: Caller = token ? await userOf(token) : {};
    // A phone that was signed out from elsewhere still has stamps to hand in.
    if (!user || !session || (ended && call !== releaseDisplay)) {
      await admitGuest(request);
      throw new RefusalError('unauthenticated', ended && { reason: ended });
    }
    request.user = user;
    request.session = session;
    await limitAccount(user.id);
  };

  function admissionTo(call: Call) {
    // Every phone and load balancer polls it, and a refusal would read as "offline".
    if (call === getHealth) {
      return [];
    }
    const rank = PAYMENT_CALLS.has(call) ? 'payment' : 'other';
    const queue: onRequestHookHandler = (_request, _reply, done) =>
      awaitTurn(rank, done);
    return [queue, call.open ? admitGuest : admitUser(call)];
  }

  const mount: Mount = <C extends Call>(
    call: C,
    handler: (input: CallInput<C>) => unknown,
  ) => {
    http.route({
      method: call.method,
      url: call.path,
      schema: schemaOf(call),
      onRequest: admissionTo(call),
      handler(request, reply) {
        const { user, session, params, query, body } = request;
        reply.type('application/json; charset=utf-8');
        const input = { user, session, params, query, body, request };
        return handler(input as CallInput<C>);
      },
    });
  };
  return { mount, admitGuest };
}

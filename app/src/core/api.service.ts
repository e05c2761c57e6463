import {
  APP_VERSION_HEADER,
  NETWORK_VERSION_HEADER,
  SERVER_TIME_HEADER,
  UPDATE_REQUIRED_HEADER,
  type Call,
  type ReplyOf,
} from '@railticket/contract';
import type * as z from 'zod';
import { APP_VERSION } from '../config/version';
import { ApiError } from './api-error.util';
import { readFailure, readReply } from './api-reply.util';
import { replyNotUnderstood, versionJudged } from './app-update.slice';
import { noteServerTime } from './clock.service';
import { askConditionally } from './conditional.service';
import { networkAnnounced } from './network.slice';
import { sessionRefused, sessionToken } from './session.service';
import { dispatch } from './store-access.service';

type Part<
  C extends Call,
  Name extends 'params' | 'query' | 'body',
> = C[Name] extends z.ZodType ? Record<Name, z.output<C[Name]>> : unknown;
type Input<C extends Call> = Part<C, 'params'> &
  Part<C, 'query'> &
  Part<C, 'body'>;
type InputIfAny<C extends Call> = unknown extends Input<C> ? [] : [Input<C>];

type Headers = Record<string, string | undefined>;

/** Every reply, also a refusal, says these three things. */
function noteHeaders(headers: Headers, sentMs: number) {
  const serverMs = Number(headers[SERVER_TIME_HEADER]);
  if (serverMs > 0) {
    noteServerTime(serverMs, sentMs);
  }
  dispatch(networkAnnounced(headers[NETWORK_VERSION_HEADER] ?? null));
  dispatch(versionJudged({ tooOld: UPDATE_REQUIRED_HEADER in headers }));
}

function understand<C extends Call>(call: C, data: unknown) {
  if (typeof data !== 'object') {
    // The body was cut short.
    throw new ApiError('unreachable');
  }
  const { value, whole } = readReply(call.reply, data);
  if (!whole) {
    dispatch(replyNotUnderstood());
  }
  if (value === undefined) {
    // Without a status, since the call did its work.
    throw new ApiError('updateRequired');
  }
  return value as ReplyOf<C>;
}

/** `send`, for a caller that needs the reply's headers too. */
export async function sendForHeaders<C extends Call>(
  call: C,
  ...[input]: InputIfAny<C>
) {
  const { params, query, body } = (input ?? {}) as {
    params?: Record<string, string>;
    query?: object;
    body?: object;
  };
  const token = call.open ? null : await sessionToken();
  const sentMs = Date.now();
  const response = await askConditionally({
    method: call.method,
    url: call.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params?.[name] ?? ''),
    ),
    params: query,
    data: body,
    headers: {
      [APP_VERSION_HEADER]: APP_VERSION,
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const { status, data } = response;
  const headers = response.headers as Headers;
  noteHeaders(headers, sentMs);

  const ownerChanged = !call.open && token !== (await sessionToken());
  if (ownerChanged) {
    // A reply that outlived its session must not reach the next account's cache.
    throw new ApiError('unreachable');
  }
  if (status < 300) {
    response.keep();
    return { reply: understand(call, data), headers };
  }
  const failure = readFailure(status, data);
  if (failure.status === 401 && !call.open) {
    sessionRefused(failure.details?.reason);
  }
  throw failure;
}

/** Makes one call of the contract. Fails with an `ApiError`, and never repeats by itself. */
export const send = async <C extends Call>(call: C, ...input: InputIfAny<C>) =>
  (await sendForHeaders(call, ...input)).reply;

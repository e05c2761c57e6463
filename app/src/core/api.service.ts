import {
  SERVER_TIME_HEADER,
  failure,
  type Call,
  type ReplyOf,
} from '@railticket/contract';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import type * as z from 'zod';
import { API_URL } from '../config/environment';
import { ApiError } from './api-error.util';
import { noteServerTime } from './clock.service';
import { sessionToken } from './session.service';
import { sessionExpired } from './session.slice';
import { dispatch } from './store-access.service';

const TIMEOUT_MS = 20_000;

const client = axios.create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
});

/** Any HTTP exchange; throws only when no answer comes. */
export async function exchange(request: AxiosRequestConfig) {
  try {
    return await client.request<unknown>(request);
  } catch (error) {
    if (error instanceof AxiosError && error.code === AxiosError.ETIMEDOUT) {
      throw new ApiError('timeout');
    }
    throw new ApiError(onlineManager.isOnline() ? 'unreachable' : 'offline');
  }
}

type Part<
  C extends Call,
  Name extends 'params' | 'query' | 'body',
> = C[Name] extends z.ZodType ? Record<Name, z.output<C[Name]>> : unknown;
type Input<C extends Call> = Part<C, 'params'> &
  Part<C, 'query'> &
  Part<C, 'body'>;

/** Makes one call of the contract. Fails with an `ApiError`, and never repeats by itself. */
export async function send<C extends Call>(
  call: C,
  ...[input]: unknown extends Input<C> ? [] : [Input<C>]
): Promise<ReplyOf<C>> {
  const { params, query, body } = (input ?? {}) as {
    params?: Record<string, string>;
    query?: object;
    body?: object;
  };
  const token = call.open ? null : await sessionToken();
  const sentMs = Date.now();
  const { status, headers, data } = await exchange({
    method: call.method,
    url: call.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params?.[name] ?? ''),
    ),
    params: query,
    data: body,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  const serverMs = Number(headers[SERVER_TIME_HEADER]);
  if (serverMs > 0) {
    noteServerTime(serverMs, sentMs);
  }
  const ownerChanged = !call.open && token !== (await sessionToken());
  if (ownerChanged) {
    // A reply that outlived its session must not reach the next account's cache.
    throw new ApiError('unreachable');
  }

  const reply = status < 300 ? call.reply.safeParse(data) : undefined;
  if (reply?.success) {
    return reply.data as ReplyOf<C>;
  }
  const refusal = failure.safeParse(data).data?.error;
  if (!refusal) {
    // A proxy or a Wi-Fi sign-in page answered in the server's place.
    throw new ApiError('unreachable');
  }
  if (status === 401 && !call.open) {
    dispatch(sessionExpired());
  }
  throw new ApiError(refusal.code, refusal.details, status);
}

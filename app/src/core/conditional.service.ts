import { getMe, listRenewals } from '@railticket/contract';
import type { AxiosRequestConfig } from 'axios';
import { askServer } from './connectivity.service';
import {
  type KeptReply,
  replyKept,
  selectKeptReply,
} from './kept-replies.slice';
import { dispatch, select } from './store-access.service';

const NOT_MODIFIED = 304;
/** Every open asks for these, and they seldom change. Signed tickets have one store, and are not among them. */
const STORED_PATHS: unknown[] = [getMe.path, listRenewals.path];
const MAX_IN_MEMORY = 30;

const inMemory = new Map<string, KeptReply>();

function remember(key: string, reply: KeptReply) {
  inMemory.delete(key);
  inMemory.set(key, reply);
  const [oldest] = inMemory.keys();
  if (inMemory.size > MAX_IN_MEMORY && oldest) {
    inMemory.delete(oldest);
  }
}

/**
 * Sends a GET with the ETag of its last reply, and answers a 304 with that reply's body.
 * The headers are always the new ones. Call `keep` once the reply is known to be this account's.
 */
export async function askConditionally(request: AxiosRequestConfig) {
  const key = JSON.stringify([request.method, request.url, request.params]);
  const last =
    inMemory.get(key) ?? select(state => selectKeptReply(state, key));
  const response = await askServer({
    ...request,
    headers: {
      ...request.headers,
      ...(last && { 'If-None-Match': last.etag }),
    },
  });
  const { status, data, headers } = response;
  const { etag } = headers;
  return {
    ...(last && status === NOT_MODIFIED
      ? { status: 200, data: last.data, headers }
      : { status, data, headers }),
    keep() {
      if (
        request.method !== 'GET' ||
        status !== 200 ||
        !etag ||
        typeof data !== 'object'
      ) {
        return;
      }
      if (STORED_PATHS.includes(request.url)) {
        dispatch(replyKept([key, { etag, data }]));
      } else {
        remember(key, { etag, data });
      }
    },
  };
}

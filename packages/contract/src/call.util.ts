import type { z } from 'zod';

/** One HTTP call. The server's routes, the app's client and OpenAPI all read it. */
export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Answers without a session. */
  open?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

export type ReplyOf<C extends Call> = z.output<C['reply']>;

/** Every reply carries the server's clock here, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'server-time';
export const APP_VERSION_HEADER = 'app-version';
/** On replies to an app that is too old to buy, with the least version that may. */
export const UPDATE_REQUIRED_HEADER = 'update-required';

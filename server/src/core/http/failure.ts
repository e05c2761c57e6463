import type { Socket } from 'node:net';
import {
  REFUSAL_STATUS,
  type Refusal,
  type RefusalCode,
} from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import type { FastifyError, FastifyReply } from 'fastify';
import type * as z from 'zod';
import { isDatabaseOutage } from '../database/database.error';
import { codeFor } from './app-version';
import { REFUSAL_MESSAGES } from './refusal-message.constant';

const MAX_FIELDS_REPORTED = 20;
/** PostgreSQL's answer to text with a NUL in it. */
const UNSTORABLE_TEXT = '22021';

export const invalidFields = (fields: { path: string; message: string }[]) =>
  new RefusalError('invalidRequest', { fields });

export const invalidShape = ({ issues }: z.ZodError) =>
  invalidFields(
    issues
      .slice(0, MAX_FIELDS_REPORTED)
      .map(({ path, message }) => ({ path: path.join('.'), message })),
  );

function codeOf(error: FastifyError): RefusalCode {
  if (isDatabaseOutage(error)) {
    return 'unavailable';
  }
  if (error.statusCode === REFUSAL_STATUS.bodyTooLarge) {
    return 'bodyTooLarge';
  }
  const senderAtFault =
    error.code === UNSTORABLE_TEXT || (error.statusCode ?? 500) < 500;
  return senderAtFault ? 'invalidRequest' : 'internal';
}

export const toRefusal = (error: FastifyError | RefusalError) =>
  error instanceof RefusalError ? error : new RefusalError(codeOf(error));

const bodyOf = ({ code, details }: Refusal) =>
  JSON.stringify({ error: { code, message: REFUSAL_MESSAGES[code], details } });

export function sendRefusal(reply: FastifyReply, refusal: RefusalError) {
  const { details } = refusal;
  const code = codeFor(reply.request, refusal.code);
  if (details?.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply
    .code(REFUSAL_STATUS[code])
    .type('application/json; charset=utf-8')
    .send(bodyOf({ code, details }));
}

/** For what never becomes a request, such as an address and headers of over 16 KB. */
export function refuseUnreadable({ message }: Error, socket: Socket) {
  const body = bodyOf(invalidFields([{ path: '', message }]));
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 400 Bad Request\r\nconnection: close\r\ncontent-type: application/json\r\ncontent-length: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}

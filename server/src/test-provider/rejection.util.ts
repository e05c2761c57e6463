import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { ChargeRow } from './ledger.repository';

export class Rejection extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    why: string,
  ) {
    super(why);
  }
}

export function found(row: ChargeRow | undefined) {
  if (!row) {
    throw new Rejection(404, 'chargeNotFound', 'No charge has this key');
  }
  return row;
}

export function sendFailure(
  error: Error,
  _request: FastifyRequest,
  reply: FastifyReply,
) {
  const rejection =
    error instanceof z.ZodError
      ? new Rejection(400, 'invalidRequest', z.prettifyError(error))
      : error;
  if (!(rejection instanceof Rejection)) {
    throw error;
  }
  const { statusCode, code, message } = rejection;
  reply.code(statusCode).send({ error: { code, message } });
}

import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Drivers hang rows, queries and addresses on their errors, so only these are kept. */
function describeError(error: NodeJS.ErrnoException) {
  const { name, code, message, stack } = error;
  return { name, code, message, stack };
}

export const createLog = (
  level: string,
  destination: DestinationStream = process.stderr,
): Log => pino({ level, serializers: { err: describeError } }, destination);

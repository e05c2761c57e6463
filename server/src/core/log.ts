import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Drivers hang rows, queries and addresses on their errors, so only these are kept. */
function describeError(error: NodeJS.ErrnoException) {
  const { name, code, message, stack } = error;
  return { name, code, message, stack };
}

const dropLine = () => {};

/** Unheard, a write to a full disk or a closed pipe ends the process. Later lines are tried anew. */
function forgivingStandardError() {
  process.stdout.on('error', dropLine);
  return process.stderr.on('error', dropLine);
}

export const createLog = (
  level: string,
  destination: DestinationStream = forgivingStandardError(),
): Log => pino({ level, serializers: { err: describeError } }, destination);

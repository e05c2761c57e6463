import type { EventEmitter } from 'node:events';
import { RefusalError } from '@railticket/rules';

/** Calls that have kept the queue from emptying for this long are overload, not a burst. */
export const BURST_MS = 2000;
/** How long a call may wait under overload. */
export const PATIENCE_MS = { payment: 5000, other: 200 };

/** A queue this short refuses nobody, so a node that stalls for a moment only answers late. */
export const SHORT_QUEUE = 256;
/** The longest that a call is kept from a backed-up database, which may be down, not busy. */
export const HOLD_MS = 500;
/** Node accepts one connection a turn, so up to this many turns in a row go to accepting alone. */
const ACCEPTING_TURNS = 32;

/** Calls that start together share one look-up of their sessions. This is two opens of the app. */
export const CALLS_PER_TURN = 10;

export type Rank = keyof typeof PATIENCE_MS;
type Answer = (refusal?: RefusalError) => void;

/** The wait varies, so that those who were refused together do not return together. */
export const tooBusy = () =>
  new RefusalError('unavailable', {
    retryAfterSeconds: 2 + Math.floor(Math.random() * 5),
  });

/**
 * Starts a few calls for each turn of the event loop, payments first. Calls then wait here, where
 * they can be ranked and refused, and not unseen in the sockets or the database's pool.
 */
export function createTurns(
  server: EventEmitter,
  isDatabaseBackedUp = () => false,
  now = () => performance.now(),
) {
  const queues: Record<Rank, { since: number; answer: Answer }[]> = {
    payment: [],
    other: [],
  };
  let busySince: number | undefined;
  let lastArrival = 0;
  let hasAccepted = false;
  let skipped = 0;
  server.on('connection', () => (hasAccepted = true));

  function refuseLate(rank: Rank, time: number) {
    const queue = queues[rank];
    while (
      queue.length > SHORT_QUEUE &&
      time - queue[0]!.since > PATIENCE_MS[rank]
    ) {
      queue.shift()!.answer(tooBusy());
    }
  }

  function turn() {
    skipped = hasAccepted && skipped < ACCEPTING_TURNS ? skipped + 1 : 0;
    hasAccepted = false;
    if (skipped > 0) {
      setImmediate(turn);
      return;
    }
    if (lastArrival - busySince! > BURST_MS) {
      refuseLate('payment', now());
      refuseLate('other', now());
    }
    const next = queues.payment.splice(0, CALLS_PER_TURN);
    const oldest = queues.other[0];
    const holds =
      oldest && isDatabaseBackedUp() && now() - oldest.since < HOLD_MS;
    if (!holds) {
      next.push(...queues.other.splice(0, CALLS_PER_TURN - next.length));
    }
    if (holds && next.length === 0) {
      setTimeout(turn);
    } else if (queues.payment.length + queues.other.length > 0) {
      setImmediate(turn);
    } else {
      busySince = undefined;
    }
    next.forEach(({ answer }) => answer());
  }

  return (rank: Rank, answer: Answer) => {
    const since = (lastArrival = now());
    queues[rank].push({ since, answer });
    if (busySince === undefined) {
      busySince = since;
      setImmediate(turn);
    }
  };
}

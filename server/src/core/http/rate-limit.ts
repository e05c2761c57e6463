import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { tooManyRequests } from '../cap';

export const CALLS_PER_ACCOUNT_MINUTE = 1200;
/** Only for calls without a session, and wide: a carrier puts many riders behind one address. */
export const CALLS_PER_SOURCE_MINUTE = 600;

/** Counts one call against `key`, and refuses it when that is one too many. */
type RateLimit = (key: string) => Promise<unknown> | undefined;

export const noRateLimit: RateLimit = () => undefined;

function refuse({ msBeforeNext }: RateLimiterRes) {
  throw tooManyRequests(msBeforeNext);
}

/** Kept in this node's memory: in the database it would cost more than most calls. */
export function createRateLimit(calls: number, seconds: number): RateLimit {
  const limiter = new RateLimiterMemory({
    points: calls,
    duration: seconds,
    keyPrefix: '',
  });
  return key => limiter.consume(key).catch(refuse);
}

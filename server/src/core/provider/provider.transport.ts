import {
  ConsecutiveBreaker,
  DelegateBackoff,
  circuitBreaker,
  handleType,
} from 'cockatiel';
import { Agent, type Dispatcher } from 'undici';

/** A charge and one look after it must both fit in the app's 20 seconds. */
const TIMEOUT_MS = 8000;
export const MAX_REPLY_BYTES = 64_000;
const MAX_LONG_REPLY_BYTES = 64_000_000;
const SHORTEST_PAUSE_MS = 1000;
/** One mistaken header must not stop sales for a day. */
const LONGEST_PAUSE_MS = 300_000;

/** The provider gave no usable answer, so what it did is unknown. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';
}

class Busy extends Error {
  readonly pauseMs: number;

  /** Retry-After is a number of seconds or a date. */
  constructor(status: number, retryAfter = '') {
    super(`status ${status}, so calls to it are paused`);
    const askedMs =
      Number(retryAfter) * 1000 || Date.parse(retryAfter) - Date.now() || 0;
    this.pauseMs = Math.min(
      Math.max(askedMs, SHORTEST_PAUSE_MS),
      LONGEST_PAUSE_MS,
    );
  }
}

export interface Address {
  /** A function, since a mounted provider has no address until the server listens. */
  url: () => string;
  secret?: string;
}

interface Errand<Reply> {
  method: Dispatcher.HttpMethod;
  path: string;
  body?: object;
  isLong?: boolean;
  read(status: number, text: string): Reply;
}

/** Calls a provider within limits of time and size, and not at all while it has asked for a pause. */
export function createTransport({ url, secret }: Address) {
  const agent = new Agent({ maxResponseSize: MAX_REPLY_BYTES });
  const longAgent = new Agent({ maxResponseSize: MAX_LONG_REPLY_BYTES });
  const breaker = circuitBreaker(handleType(Busy), {
    breaker: new ConsecutiveBreaker(1),
    halfOpenAfter: new DelegateBackoff(
      ({ result }) => (result as { error: Busy }).error.pauseMs,
    ),
  });
  const plainHeaders = secret ? { authorization: `Bearer ${secret}` } : {};
  const jsonHeaders = { ...plainHeaders, 'content-type': 'application/json' };
  let base: URL | undefined;

  async function call<Reply>(errand: Errand<Reply>) {
    const { method, path, body, isLong, read } = errand;
    const { origin, pathname } = (base ??= new URL(url().replace(/\/*$/, '/')));
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      return await breaker.execute(async () => {
        const reply = await (isLong ? longAgent : agent).request({
          origin,
          path: pathname + path,
          method,
          headers: body ? jsonHeaders : plainHeaders,
          body: body && JSON.stringify(body),
          signal: timeout.signal,
        });
        const { statusCode } = reply;
        const retryAfter = reply.headers['retry-after']?.toString();
        if (statusCode === 429 || (statusCode === 503 && retryAfter)) {
          await reply.body.dump();
          throw new Busy(statusCode, retryAfter);
        }
        return read(statusCode, await reply.body.text());
      });
    } catch (cause) {
      const reason = cause instanceof Error ? cause.message : String(cause);
      throw cause instanceof ProviderError
        ? cause
        : new ProviderError(
            `The payment provider at ${origin} gave no usable answer to ${method} /${path}: ${reason}`,
          );
    } finally {
      clearTimeout(timer);
    }
  }

  async function close() {
    await Promise.all([agent.destroy(), longAgent.destroy()]);
  }
  return { call, close };
}

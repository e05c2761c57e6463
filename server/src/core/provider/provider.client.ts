import { Agent, type Dispatcher } from 'undici';
import type * as z from 'zod';
import {
  charge,
  chargeNotFound,
  ledgerPage,
  providerInfo,
  type PaymentProvider,
} from './provider.schema';

/** A charge and one look after it must both fit in the app's 20 seconds. */
const TIMEOUT_MS = 8000;
const LEDGER_PAGE_SIZE = 5000;

/** The provider gave no usable answer, so what it did is unknown. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';
}

export class RefundRefused extends ProviderError {}

interface Address {
  /** A function, since a mounted provider has no address until the server listens. */
  url: () => string;
  secret?: string;
}

export function createProviderClient({ url, secret }: Address) {
  const agent = new Agent();
  const plainHeaders = secret ? { authorization: `Bearer ${secret}` } : {};
  const jsonHeaders = { ...plainHeaders, 'content-type': 'application/json' };
  let base: URL | undefined;

  async function call<Reply>(
    method: Dispatcher.HttpMethod,
    path: string,
    read: (status: number, text: string) => Reply,
    body?: object,
  ) {
    base ??= new URL(url().replace(/\/*$/, '/'));
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const reply = await agent.request({
        origin: base.origin,
        path: base.pathname + path,
        method,
        headers: body ? jsonHeaders : plainHeaders,
        body: body && JSON.stringify(body),
        signal: timeout.signal,
      });
      return read(reply.statusCode, await reply.body.text());
    } catch (cause) {
      const reason = cause instanceof Error ? cause.message : String(cause);
      throw new ProviderError(
        `The payment provider at ${base.origin} gave no usable answer to ${method} /${path}: ${reason}`,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  const success =
    <Reply>(schema: z.ZodType<Reply>) =>
    (status: number, text: string) => {
      if (status < 200 || status > 299) {
        throw new Error(`status ${status}`);
      }
      return schema.parse(JSON.parse(text));
    };
  const readCharge = success(charge);

  const provider: PaymentProvider = {
    describe: () => call('GET', 'info', success(providerInfo)),
    charge: (key, order) => call('PUT', `charges/${key}`, readCharge, order),
    find: key =>
      call('GET', `charges/${key}`, (status, text) =>
        status === 404 && chargeNotFound.safeParse(JSON.parse(text)).success
          ? undefined
          : readCharge(status, text),
      ),
    closeUnused: key => call('POST', `charges/${key}/close`, readCharge, {}),
    cancel: key => call('POST', `charges/${key}/cancel`, readCharge, {}),
    removeCard: token =>
      call('DELETE', `cards/${encodeURIComponent(token)}`, () => {}),
    refund: (key, refundKey, amountYen) =>
      call('PUT', `charges/${key}/refunds/${refundKey}`, readCharge, {
        amountYen,
      }),
    ledger: cursor =>
      call(
        'GET',
        `ledger?${new URLSearchParams({ limit: `${LEDGER_PAGE_SIZE}`, ...(cursor && { cursor }) })}`,
        success(ledgerPage),
      ),
  };
  return { ...provider, close: () => agent.destroy() };
}

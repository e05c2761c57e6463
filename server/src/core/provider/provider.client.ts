import * as z from 'zod';
import {
  charge,
  isFirstVersion,
  ledgerPage,
  providerInfo,
  rejection,
  type PaymentProvider,
  type ProviderInfo,
} from './provider.schema';
import {
  ProviderError,
  createTransport,
  type Address,
} from './provider.transport';

const LEDGER_PAGE_SIZE = 5000;

export { ProviderError };

/** The provider has said that it will never pay this refund. */
export class RefundRefused extends ProviderError {}

const success =
  <Reply>(schema: z.ZodType<Reply>) =>
  (status: number, text: string) => {
    if (status < 200 || status > 299) {
      throw new Error(`status ${status}`);
    }
    return schema.parse(JSON.parse(text || '{}'));
  };
const readCharge = success(charge);
const codeOf = (text: string) =>
  rejection.safeParse(JSON.parse(text)).data?.error.code;

export function createProviderClient(address: Address) {
  const { call, close } = createTransport(address);
  const post = (path: string) =>
    call({ method: 'POST', path, body: {}, read: readCharge });
  let info: ProviderInfo | undefined;

  const provider: PaymentProvider = {
    describe: async () =>
      (info ??= await call({
        method: 'GET',
        path: 'info',
        read: success(providerInfo),
      })),

    charge: (key, body) =>
      call({ method: 'PUT', path: `charges/${key}`, body, read: readCharge }),

    find: key =>
      call({
        method: 'GET',
        path: `charges/${key}`,
        read: (status, text) =>
          status === 404 && codeOf(text) === 'chargeNotFound'
            ? undefined
            : readCharge(status, text),
      }),

    closeUnused: key => post(`charges/${key}/close`),

    // Closing a used key only reports its charge, which is all that a first-version adapter can do.
    cancel: async key =>
      isFirstVersion(await provider.describe())
        ? provider.closeUnused(key)
        : post(`charges/${key}/cancel`),

    async removeCard(token) {
      if (!isFirstVersion(await provider.describe())) {
        await call({
          method: 'POST',
          path: 'cards/remove',
          body: { token },
          read: success(z.unknown()),
        });
      }
    },

    refund: (key, refundKey, amountYen) =>
      call({
        method: 'PUT',
        path: `charges/${key}/refunds/${refundKey}`,
        body: { amountYen },
        read(status, text) {
          if (status === 409 && codeOf(text) === 'refundRefused') {
            throw new RefundRefused('The provider refuses the refund');
          }
          return readCharge(status, text);
        },
      }),

    ledger: cursor =>
      call({
        method: 'GET',
        path: `ledger?${new URLSearchParams({ limit: `${LEDGER_PAGE_SIZE}`, ...(cursor && { cursor }) })}`,
        isLong: true,
        read: success(ledgerPage),
      }),
  };
  return { ...provider, close };
}

import { paymentMethod, tokenisedCard, yen } from '@railticket/contract';
import * as z from 'zod';

// The provider protocol; docs/payments.md describes it for adapter authors.

const webUrl = z.url({ protocol: /^https?$/ });

export const providerInfo = z.object({
  /** A test provider moves no money, and makes the server a demo. */
  test: z.boolean(),
  /** Where the app trades card details for a token. */
  tokenUrl: webUrl,
});
type ProviderInfo = z.infer<typeof providerInfo>;

export const chargeOrder = z.object({
  ticketId: z.string().min(1).max(200),
  amountYen: yen,
  method: paymentMethod,
  cardToken: z.string().max(200).optional(),
  /** Where the approval page sends the rider afterwards. */
  returnUrl: z.string().max(200).optional(),
  payerRef: z.string().max(200).optional(),
  email: z.string().max(320).optional(),
  saveCard: z.boolean().optional(),
});
export type ChargeOrder = z.infer<typeof chargeOrder>;

export const charge = z.object({
  ref: z.string().max(200),
  /** `succeeded` and `failed` are final. */
  state: z.enum(['pending', 'succeeded', 'failed']),
  amountYen: yen,
  refundedYen: yen,
  approvalUrl: webUrl.optional(),
  /** The charged card, with a token that can be charged again. */
  card: tokenisedCard
    .extend({ fingerprint: z.string().max(200).optional() })
    .optional(),
});
export type Charge = z.infer<typeof charge>;

export const refundOrder = z.object({ amountYen: yen.positive() });

const ledgerRow = z.object({
  ticketId: z.string(),
  amountYen: yen,
  refundedYen: yen,
});
export type LedgerRow = z.infer<typeof ledgerRow>;

export const ledgerPage = z.object({
  charges: z.array(ledgerRow),
  nextCursor: z.string().optional(),
});
export type LedgerPage = z.infer<typeof ledgerPage>;

/** A bare 404 may come from a proxy, so only this body means "no such charge". */
export const chargeNotFound = z.object({
  error: z.object({ code: z.literal('chargeNotFound') }),
});

/** Every call is safe to repeat. A rejection means "unknown", never "failed". */
export interface PaymentProvider {
  describe(): Promise<ProviderInfo>;
  charge(key: string, order: ChargeOrder): Promise<Charge>;
  find(key: string): Promise<Charge | undefined>;
  /** Makes an unused key a failed charge, so that no late request can use it. */
  closeUnused(key: string): Promise<Charge>;
  /** Resolves once the money is on its way back. */
  refund(key: string, refundKey: string, amountYen: number): Promise<Charge>;
  cancel(key: string): Promise<Charge>;
  removeCard(token: string): Promise<void>;
  ledger(cursor?: string): Promise<LedgerPage>;
}

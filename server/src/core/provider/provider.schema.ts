import { paymentMethod, tokenisedCard, yen } from '@railticket/contract';
import * as z from 'zod';

// The provider protocol; docs/provider.md describes it for adapter authors.

const webUrl = z.url({ protocol: /^https?$/ });

export const providerInfo = z.object({
  /** A test provider moves no money, and makes the server a demo. */
  test: z.boolean(),
  /** Where the app trades card details for a token. Without it, cards are entered on the provider's page. */
  tokenUrl: webUrl.optional(),
  protocol: z.int().optional(),
});
export type ProviderInfo = z.infer<typeof providerInfo>;

/** Such an adapter has no card page, and cannot cancel a charge or remove a card. */
export const isFirstVersion = ({ tokenUrl, protocol = 1 }: ProviderInfo) =>
  tokenUrl !== undefined && protocol < 2;

export const chargeOrder = z.object({
  ticketId: z.string().min(1).max(200),
  amountYen: yen,
  method: paymentMethod,
  /** A card charge without one is paid on the provider's own page. */
  cardToken: z.string().max(200).optional(),
  /** Where the approval page sends the rider afterwards. */
  returnUrl: z.string().max(200).optional(),
  /** The same for all of one account's charges. */
  payerRef: z.string().max(200).optional(),
  email: z.string().max(320).optional(),
  saveCard: z.boolean().optional(),
});
export type ChargeOrder = z.infer<typeof chargeOrder>;

export const charge = z.object({
  ref: z.string().max(200),
  /** `succeeded` and `failed` are final. */
  state: z.enum(['pending', 'succeeded', 'failed']),
  /** Tells a failed charge that was cancelled, as on the provider's page, from a decline. */
  cancelled: z.boolean().optional(),
  amountYen: yen,
  refundedYen: yen,
  approvalUrl: webUrl.optional(),
  /** The charged card, whose token can be charged again if it was to be saved. */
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

/** A bare status may come from a proxy, so only a code in this body is believed. */
export const rejection = z.object({ error: z.object({ code: z.string() }) });

/** Every call is safe to repeat. A rejection means "unknown", never "failed". */
export interface PaymentProvider {
  describe(): Promise<ProviderInfo>;
  charge(key: string, order: ChargeOrder): Promise<Charge>;
  find(key: string): Promise<Charge | undefined>;
  /** Makes an unused key a failed charge, so that no late request can use it. */
  closeUnused(key: string): Promise<Charge>;
  /** Resolves once the money is on its way back. */
  refund(key: string, refundKey: string, amountYen: number): Promise<Charge>;
  /** Fails a pending charge, so that its page can no longer be approved. It may still be pending afterwards. */
  cancel(key: string): Promise<Charge>;
  removeCard(token: string): Promise<void>;
  ledger(cursor?: string): Promise<LedgerPage>;
}

import type { PaymentProvider } from './provider.schema';

/** Every row of a provider's ledger, page after page. */
export async function* ledgerRows(provider: Pick<PaymentProvider, 'ledger'>) {
  let cursor;
  do {
    const page = await provider.ledger(cursor);
    yield* page.charges;
    cursor = page.nextCursor;
  } while (cursor);
}

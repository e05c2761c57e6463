import * as z from 'zod';
import { cardOfNumber, hasExpired } from './test-card.constant';

const typed = z
  .string()
  .transform(text => text.normalize('NFKC').replace(/[\s-]/g, ''));

function isFuture(expiry: string) {
  const [, month, year] =
    /^(0?[1-9]|1[0-2])\/?(?:20)?(\d\d)$/.exec(expiry) ?? [];
  return Boolean(month) && !hasExpired(Number(`20${year}`), Number(month));
}

/** The card page's fields, as a person types them. */
export const cardForm = z.object({
  number: typed.refine(cardOfNumber),
  expiry: typed.refine(isFuture),
  cvc: typed.pipe(z.string().regex(/^\d{3,4}$/)),
});

export type CardField = keyof z.infer<typeof cardForm>;

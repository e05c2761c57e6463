import * as z from 'zod';
import { tenthsOf } from './cell.schema';

const MAX_ROUTES = 50;
const MAX_ADVANCE_DAYS = 366;

const limitTenths = z
  .number()
  .transform(tenthsOf)
  .pipe(z.number('must be a distance in km with at most one decimal'));

const operatorNames = z.object({
  name: z.string().trim().min(1),
  nameEn: z.string().trim().min(1),
});

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

const advanceDays = z.int().min(0).max(MAX_ADVANCE_DAYS);

/** A blank is the same as leaving it out. */
const contact = (schema: z.ZodType<string, string>) =>
  z
    .string()
    .trim()
    .transform(typed => typed || undefined)
    .pipe(schema.optional())
    .optional();

const webAddress = contact(
  z.url({
    protocol: /^https?$/,
    error: 'must be an address that starts with https://',
  }),
);

const support = z.object({
  phone: contact(
    z
      .string()
      .normalize('NFKC')
      .overwrite(typed => typed.replace(/[‐−ー]/g, '-'))
      .regex(/^\+?[\d ()-]{3,25}$/, 'must be a number such as 087-000-0000'),
  ),
  email: contact(z.email('must be an email address')),
  termsUrl: webAddress,
  privacyUrl: webAddress,
  commerceUrl: webAddress,
});

export const settingsFile = z.object({
  sample: z.boolean().default(false),
  timeZone: z.string().refine(isTimeZone, 'must be a zone such as Asia/Tokyo'),
  operators: z.object({ main: operatorNames }).catchall(operatorNames),
  registrationNumber: z
    .string()
    .normalize('NFKC')
    .toUpperCase()
    .overwrite(typed => typed.replace(/[\s-]/g, ''))
    .regex(/^T\d{13}$/, 'must be T and 13 digits')
    .nullable()
    .default(null),
  maxDetourPercent: z.number().nonnegative(),
  maxRoutes: z.int().min(1).max(MAX_ROUTES),
  passLimitKm: z.object({ commuter: limitTenths, commuterPlus: limitTenths }),
  oneDayLimitKm: limitTenths,
  refundFeeYen: z.int().nonnegative(),
  advanceDays,
  passAdvanceDays: advanceDays.optional(),
  passChangeRefund: z.enum(['months', 'tenDays']).default('months'),
  taxPercent: z.int().min(0).max(100).default(10),
  support: support.prefault({}),
});

import * as z from 'zod';

/** Every failure the API names, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalidRequest: 400,
  unauthenticated: 401,
  codeInvalid: 401,
  notFound: 404,
  conflict: 409,
  bodyTooLarge: 413,
  tooManyRequests: 429,
  internal: 500,
  unavailable: 503,

  stationNotSaleable: 422,
  sameStation: 422,
  operatorStationRequired: 422,
  noAllowedRoute: 422,
  partnerOnlySection: 422,
  routeNotAllowed: 422,
  noExpressService: 422,
  noChildVersion: 422,
  notEligible: 422,
  noPrice: 422,
  priceChanged: 422,
  dateOutOfRange: 422,
  passLimitExceeded: 422,
  passIsPersonal: 422,
  holderNotChild: 422,
  schoolLevelMismatch: 422,
  profileRequired: 422,
  linkRequired: 422,
  ticketInUse: 422,
  notUsable: 422,
  notRefundable: 422,
  inviteInvalid: 422,
  tooManyStations: 422,
  birthDateLocked: 422,
  activePassExists: 422,
  paymentInProgress: 422,
  notOnSale: 422,
  notValidThatDay: 422,
  holderIsChild: 422,
  passOverlaps: 422,
  notDisplayPhone: 422,
  displayMoveLimit: 422,
  otherPhoneMayShow: 422,
  emailTaken: 422,
  updateRequired: 422,
  refused: 422,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;
export const refusalCode = z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]);

/** The facts a client needs to word a refusal; each code fills the ones it has. */
const refusalDetails = z
  .object({
    /** stationNotSaleable */
    stationId: z.string(),
    /** passLimitExceeded */
    operatingKm: z.number(),
    limitKm: z.number(),
    /** priceChanged: the server's price, and what a replaced pass returns where that has changed */
    priceYen: z.int(),
    returnedYen: z.int(),
    /** dateOutOfRange: the days on sale */
    firstDate: z.string(),
    lastDate: z.string(),
    /** notEligible */
    minAge: z.int(),
    maxAge: z.int(),
    /** A refused order: which selection, counted from 0 */
    index: z.int(),
    /** notOnSale, notValidThatDay: the condition that failed */
    reason: z.string(),
    /** notValidThatDay: the day. displayMoveLimit, otherPhoneMayShow: the first day that it is allowed */
    date: z.string(),
    /** codeInvalid: no code can be tried any more */
    needsNewCode: z.boolean(),
    /** tooManyStations */
    max: z.int(),
    /** tooManyRequests */
    retryAfterSeconds: z.int(),
    /** invalidRequest */
    fields: z.array(z.object({ path: z.string(), message: z.string() })),
  })
  .partial();
export type RefusalDetails = z.infer<typeof refusalDetails>;

export const refusal = z.object({
  code: refusalCode,
  details: refusalDetails.optional(),
});
export type Refusal = z.infer<typeof refusal>;

export const failure = z.object({
  error: refusal.extend({ message: z.string() }),
});

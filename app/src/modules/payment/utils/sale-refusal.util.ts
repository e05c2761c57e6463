import type { Refusal } from '@railticket/contract';
import { hasCode } from '../../../core/api-error.util';

const SALE_RULES = [
  'notFound',
  'stationNotSaleable',
  'sameStation',
  'operatorStationRequired',
  'noAllowedRoute',
  'partnerOnlySection',
  'routeNotAllowed',
  'noExpressService',
  'noChildVersion',
  'notEligible',
  'noPrice',
  'passLimitExceeded',
  'passIsPersonal',
  'holderNotChild',
  'schoolLevelMismatch',
  'profileRequired',
  'linkRequired',
  'dateOutOfRange',
  'notOnSale',
  'notValidThatDay',
  'holderIsChild',
  'passOverlaps',
  'notRefundable',
] as const;

/** The error as a refusal, where only another choice helps and trying again does not. */
export function saleRefusalOf(error: unknown): Refusal | undefined {
  const code = SALE_RULES.find(rule => hasCode(error, rule));
  return code && hasCode(error, code)
    ? { code, details: error.details }
    : undefined;
}

/** A query's last price, unless a sale rule has refused it since. */
export const stillOnSale = <Data>(query: { data?: Data; error: unknown }) =>
  saleRefusalOf(query.error) ? undefined : query.data;

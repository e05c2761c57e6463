import * as z from 'zod';
import type { Call } from './call.util';
import { calendarDate, named, packId, yen, zoneOffsets } from './common.schema';
import { refusalCode } from './refusal.schema';
import { passKind } from './selection.schema';

export const operator = z.enum(['main', 'partner']);
export type Operator = z.infer<typeof operator>;

/** What a sign shows of a station. */
export const stationLabel = named.extend({
  id: z.string(),
  kana: z.string(),
  numbers: z.array(z.string()),
  operator,
});
export type StationLabel = z.infer<typeof stationLabel>;

export const station = stationLabel.extend({
  saleable: z.boolean(),
  lat: z.number(),
  lon: z.number(),
  /** Why it cannot be chosen, alone or with `originId` as the other end. */
  blocked: refusalCode.optional(),
});
export type Station = z.infer<typeof station>;

const line = named.extend({
  id: z.string(),
  operator,
  stationIds: z.array(z.string()),
});
export type Line = z.infer<typeof line>;

export const area = named.extend({ id: z.string() });
export type Area = z.infer<typeof area>;

/** How to reach the railway, and the addresses of its own pages. */
const support = z
  .object({
    phone: z.string(),
    email: z.string(),
    termsUrl: z.string(),
    privacyUrl: z.string(),
    /** The notice under 特定商取引法. */
    commerceUrl: z.string(),
  })
  .partial();
export type Support = z.infer<typeof support>;

/** Every reply carries this. It changes when the answer of `GET /network` does. */
export const NETWORK_VERSION_HEADER = 'network-version';

export const networkInfo = z.object({
  /** The prices are samples. */
  sample: z.boolean(),
  /** The server sells with a test provider. */
  demo: z.boolean(),
  timeZone: z.string(),
  zone: zoneOffsets,
  /** By company key. */
  operators: z.object({ main: named, partner: named }).catchall(named),
  advanceDays: z.int(),
  passAdvanceDays: z.int(),
  /** The pass products that have prices. */
  passKinds: z.array(passKind),
  /** Whether the pack prices any express ticket, and any discount ticket. */
  sellsExpress: z.boolean(),
  sellsDiscounts: z.boolean(),
  passLimitKm: z.object({ commuter: z.number(), commuterPlus: z.number() }),
  refundFeeYen: yen,
  lines: z.array(line),
  areas: z.array(area),
  support,
  /** The first day of the next revision of the tariff. */
  nextRevisionOn: calendarDate.nullable(),
});
export type NetworkInfo = z.infer<typeof networkInfo>;

/** A stretch of a route on one line. Adjoining lines of one company that share a name are one leg. */
const routeLeg = z.object({
  line: named,
  operator,
  operatorName: named,
  from: stationLabel,
  to: stationLabel,
  operatingKm: z.number(),
  /** The route's `via` stations inside this leg, each with its distance from `from`. */
  via: z.array(z.object({ station: stationLabel, operatingKm: z.number() })),
});
export type RouteLeg = z.infer<typeof routeLeg>;

export const route = z.object({
  id: z.string(),
  originId: z.string(),
  destId: z.string(),
  viaStationIds: z.array(z.string()),
  operatingKm: z.number(),
  allowed: z.literal(true),
  origin: stationLabel,
  dest: stationLabel,
  /** The few stations that tell it from the section's other routes, in travel order. */
  via: z.array(stationLabel),
  legs: z.array(routeLeg),
  partnerKm: z.number(),
  /** How much of it an express ticket can be bought for. */
  express: z.enum(['whole', 'part', 'none']),
  /** One adult, one way; null beyond the fare table. */
  fareYen: yen.nullable(),
});
export type Route = z.infer<typeof route>;

export const getNetwork = {
  method: 'GET',
  path: '/network',
  summary: 'Read the lines, areas and limits of the railway',
  reply: networkInfo,
} as const satisfies Call;

export const searchStations = {
  method: 'GET',
  path: '/stations',
  summary: 'Search stations, best match first',
  query: z.object({
    q: z.string().max(100).optional(),
    originId: z.string().max(200).optional(),
    /** For a client that holds the list, and needs only what an origin rules out. */
    blockedOnly: z.stringbool().optional(),
  }),
  reply: z.object({ stations: z.array(station) }),
} as const satisfies Call;

export const listRoutes = {
  method: 'GET',
  path: '/routes',
  summary: 'List the allowed routes of a section, shortest first',
  query: z.object({ originId: packId, destId: packId }),
  reply: z.object({ routes: z.array(route) }),
} as const satisfies Call;

import type {
  Area,
  PartnerLine,
  PassKind,
  StationLabel,
} from '@railticket/contract';
import type {
  FareTable,
  PackDiscount,
  PackLine,
  PackStation,
  PackStop,
  PairFare,
  Settings,
  TicketKind,
} from './pack.type';

export interface NetworkStation extends PackStation {
  /** Its place among all stations in id order. */
  rank: number;
  label: StationLabel;
  stops: LineStop[];
  isExpressStop: boolean;
}

export interface LineStop extends Omit<PackStop, 'stationId'> {
  station: NetworkStation;
  line: NetworkLine;
  index: number;
  // Running totals from the line's start, so that a span costs one subtraction.
  linksWithoutExpress: number;
  linkHashSum: number;
}

export interface NetworkLine extends Omit<PackLine, 'stops'> {
  stops: LineStop[];
}

/** A ride along one line, in either direction. */
export interface Span {
  from: LineStop;
  to: LineStop;
}

/** A span between two nodes of a graph, with none in between. */
export interface Arc extends Span {
  tail: number;
  head: number;
  /** Operating km, then fare km, in one number. */
  cost: number;
  /** The rank of the station after `from`. Arcs of one tail that share it are parallel links. */
  nextRank: number;
  onOperator: boolean;
  /** Decides between parallel links of equal cost; lower is better. */
  drawback: number;
}

export interface Graph {
  /** By station rank; -1 for a station inside an arc. */
  nodeOf: readonly number[];
  /** By node. Every arc has a twin the other way. */
  arcsFrom: readonly (readonly Arc[])[];
  /** By node: the barred routings, as nodes, that name it. */
  barsAt: readonly (readonly (readonly number[])[] | undefined)[];
}

export interface NetworkDiscount extends Omit<
  PackDiscount,
  'areaIds' | 'section'
> {
  areas: Area[];
  section: { origin: NetworkStation; dest: NetworkStation } | null;
  /** The partner track that unlimited rides include, link by link. */
  partnerLinks: Span[];
  partnerLines: PartnerLine[];
}

export interface Track {
  stations: NetworkStation[];
  stationById: Map<string, NetworkStation>;
  lines: NetworkLine[];
  /** Only the stations where a path has a choice or meets a bar: for one section. */
  junctionGraph: Graph;
  /** Every station: for all the sections of one origin at once. Built on first use. */
  stationGraph(): Graph;
}

/** By one end's id, then the other's; every fare is in it both ways. */
export type PairFareIndex = Map<string, Map<string, PairFare>>;

/** The track and the tariff in force from `firstDay` until the next revision. */
export interface Network extends Track {
  firstDay: string | null;
  settings: Settings;
  areas: Area[];
  fareTables: Map<string, FareTable>;
  pairFares: Record<TicketKind, PairFareIndex>;
  /** The pass products that have prices. */
  passKinds: PassKind[];
  sellsExpress: boolean;
  discountById: Map<string, NetworkDiscount>;
}

export interface AllowedRoute {
  id: string;
  origin: NetworkStation;
  dest: NetworkStation;
  spans: readonly Span[];
  kmTenths: number;
}

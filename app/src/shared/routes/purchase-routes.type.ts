import type {
  DiscountProduct,
  Refusal,
  Route,
  Selection,
  StationLabel,
} from '@railticket/contract';
import type { PassWishes } from './pass-routes.type';

export type Party = Pick<Selection, 'travellers' | 'childCount'>;
export type SectionEnd = 'origin' | 'dest';
/** `expressPart` is an express ticket for only part of the route. */
export type TicketChoice = 'oneway' | 'express' | 'expressPart';

/** What later steps chose. Earlier screens hold it too, so going back loses nothing. */
export type Choices = {
  validFrom?: string;
  /** The chosen route, as its station ids from either end. */
  path?: string[];
  party?: Party;
  ticket?: TicketChoice;
  pass?: PassWishes;
  ownerUserId?: string;
};

export type SectionParams = Choices & {
  forPass?: boolean;
  origin?: StationLabel;
  dest?: StationLabel;
  /** Why an earlier ticket could not be bought again as it was. */
  refusal?: Refusal;
};

export type PurchaseRoutes = {
  BuySection: SectionParams | undefined;
  StationPicker: { end: SectionEnd; otherEndId?: string };
  BuyProduct: Choices & { route: Route; validFrom: string };
  DiscountSearch: undefined;
  DiscountTrip: Choices & { product: DiscountProduct };
};

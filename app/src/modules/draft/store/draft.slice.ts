import type {
  Party,
  PassKind,
  Refusal,
  SchoolLevel,
  Selection,
  StationLabel,
  TermMonths,
} from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** One order, on its way to Recipient and Payment. */
export interface Checkout {
  selections: [Selection, ...Selection[]];
  /** The rider, where that is not the payer. */
  ownerUserId?: string;
  replacesTicketId?: string;
}

/** What the rider has chosen of a pass so far. What they have not, the screen decides. */
export type PassWishes = {
  kind?: PassKind;
  termMonths?: TermMonths;
  use?: 'work' | 'school';
  level?: SchoolLevel;
  /** The level at which the rider confirmed the enrolment. */
  enrolledAt?: SchoolLevel;
  /** Where the rider came from the tickets: a start or a route chosen for the pass alone. */
  apart?: { validFrom?: string; routeId?: string };
  /** A renewal or a change: the holder is settled, so Payment follows the choices. */
  holderSettled?: boolean;
  /** The pass that is being changed. */
  replacesTicketId?: string;
};

/** What Product would have said of a purchase that Buy again takes straight to Payment. */
export interface Again {
  /** The rider's own tickets cover it. */
  alreadyHeld: boolean;
  /** What its option saves on ordinary tickets. */
  savedYen?: number;
  /** What another option would save on it. */
  savingYen?: number;
}

/** What the rider has chosen of a purchase so far. What they have not, each screen decides. */
export interface Draft {
  /** Section leads to the pass choices, not to tickets. */
  forPass?: boolean;
  origin?: StationLabel;
  dest?: StationLabel;
  routeId?: string;
  validFrom?: string;
  returnOn?: string;
  party?: Party;
  /** Without a choice, the fare alone. */
  tickets?: 'fare' | 'express' | 'both';
  /** The `key` of the trip option taken; without one, the plain tickets. */
  optionKey?: string;
  pass?: PassWishes;
  /** A discount product found by the search. */
  productId?: string;
  /** The rider, where that is not the payer. */
  ownerUserId?: string;
  /** Why an earlier purchase could not be repeated as it was. */
  refusal?: Refusal;
  again?: Again;
  checkout?: Checkout;
}

const initialState: Draft = {};

/** Lives in memory only: a purchase that was sent is kept by the payment module. */
export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftStarted: (_, { payload }: PayloadAction<Draft>) => payload,
    draftChanged(draft, { payload }: PayloadAction<Draft>) {
      Object.assign(draft, payload);
    },
  },
  selectors: {
    selectDraft: draft => draft,
    selectCheckout: draft => draft.checkout,
  },
});

export const { draftStarted, draftChanged } = draftSlice.actions;
export const { selectDraft, selectCheckout } = draftSlice.selectors;

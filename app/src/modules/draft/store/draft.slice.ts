import type {
  Party,
  Refusal,
  Selection,
  StationLabel,
} from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PassWishes } from '../../../shared/routes/pass-routes.type';

/** One order, on its way to Recipient and Payment. */
export interface Checkout {
  selections: [Selection, ...Selection[]];
  /** The rider, where that is not the payer. */
  ownerUserId?: string;
  replacesTicketId?: string;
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
  /** The rider's own tickets cover the trip that is being bought again. */
  alreadyHeld?: boolean;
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

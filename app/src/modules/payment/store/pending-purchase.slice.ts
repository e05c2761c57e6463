import {
  payTicket,
  quote,
  selection,
  uuid,
  type PaymentRequest,
  type Quote,
} from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { stored } from '../../../core/stored-slice.util';
import type { Checkout } from '../../../shared/routes/routes.type';

/** On disk before anything is sent, and until its result is known. */
export interface PendingPurchase {
  ticketId: string;
  checkout: Checkout;
  /** What the rider agreed to. */
  quote: Quote;
  payment: PaymentRequest;
}

const initialState: { purchase: PendingPurchase | null } = { purchase: null };

const slice = createSlice({
  name: 'pendingPurchase',
  initialState,
  reducers: {
    purchaseStarted(state, { payload }: PayloadAction<PendingPurchase>) {
      state.purchase = payload;
    },
    purchaseSettled(state, { payload: ticketId }: PayloadAction<string>) {
      if (state.purchase?.ticketId === ticketId) {
        state.purchase = null;
      }
    },
  },
  selectors: { selectPendingPurchase: state => state.purchase },
});

export const pendingPurchaseSlice = stored(slice, {
  fields: {
    purchase: z
      .object({
        ticketId: uuid,
        checkout: z.looseObject({ selection }),
        quote,
        payment: payTicket.body,
      })
      .nullable(),
  },
});

export const { purchaseStarted, purchaseSettled } =
  pendingPurchaseSlice.actions;
export const { selectPendingPurchase } = pendingPurchaseSlice.selectors;

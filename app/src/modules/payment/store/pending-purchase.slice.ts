import type { PaymentRequest, Quote } from '@railticket/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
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

export const pendingPurchaseSlice = createSlice({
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

export const { purchaseStarted, purchaseSettled } =
  pendingPurchaseSlice.actions;
export const { selectPendingPurchase } = pendingPurchaseSlice.selectors;

import type { Refusal } from '@railticket/contract';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ApiError } from '../../../core/api-error.util';
import { stored } from '../../../core/stored-slice.util';
import {
  outcome,
  purchase,
  toOrderOfOne,
  type Closing,
  type Ending,
  type Outcome,
  type Purchase,
} from './purchase.schema';

/**
 * idle → preparing → sending → checking ⇄ approving | waiting | unsent → idle,
 * and from any of the last four through cancelling.
 */
export type Stage =
  | 'idle'
  /** The card is on its way to the provider for a token. Nothing is bought yet. */
  | 'preparing'
  | 'sending'
  /** The result is unknown, so no retry is on offer. */
  | 'checking'
  /** The provider waits for the rider, on its own page. */
  | 'approving'
  /** The server waits for the provider. */
  | 'waiting'
  /** The server has seen no payment. A retry uses the same ids, in case one is still on its way. */
  | 'unsent'
  | 'cancelling';

export interface Progress {
  stage: Stage;
  approvalUrl?: string;
  /** Why the last call brought no news. */
  trouble?: { code: ApiError['code']; details?: Refusal['details'] };
}

interface State {
  purchase: Purchase | null;
  outcome: Outcome | null;
  /** In memory only: after a restart nothing is known. */
  progress: Progress;
}

const initialState: State = {
  purchase: null,
  outcome: null,
  progress: { stage: 'idle' },
};

const slice = createSlice({
  name: 'pendingPurchase',
  initialState,
  reducers: {
    progressMade(state, { payload }: PayloadAction<Progress>) {
      state.progress = payload;
    },
    callFailed(state, { payload }: PayloadAction<Progress['trouble']>) {
      state.progress.trouble = payload;
      if (state.progress.stage === 'sending') {
        state.progress.stage = 'checking';
      }
    },
    purchaseStarted: (_, { payload }: PayloadAction<Purchase>): State => ({
      purchase: payload,
      outcome: null,
      progress: { stage: 'sending' },
    }),
    purchaseNotStored: () => initialState,
    closingWanted(state, { payload }: PayloadAction<Closing>) {
      if (state.purchase) {
        state.purchase.closing ??= payload;
        state.progress = { stage: 'cancelling' };
      }
    },
    purchaseEnded(state, { payload: ending }: PayloadAction<Ending>) {
      if (state.purchase) {
        state.outcome = { purchase: state.purchase, ending, told: false };
        state.purchase = null;
        state.progress = { stage: 'idle' };
      }
    },
    outcomeTold(state) {
      if (state.outcome) {
        state.outcome.told = true;
      }
    },
  },
  selectors: {
    selectPendingPurchase: state => state.purchase,
    selectOutcome: state => state.outcome,
    selectUntoldOutcome: state => (state.outcome?.told ? null : state.outcome),
    /** The stored purchase has the last word, since a restart or another tab can change it. */
    selectProgress: createSelector(
      [(state: State) => state.purchase, (state: State) => state.progress],
      (pending, progress): Progress => {
        if (!pending) {
          return {
            stage: progress.stage === 'preparing' ? 'preparing' : 'idle',
          };
        }
        if (pending.closing) {
          return { ...progress, stage: 'cancelling' };
        }
        return progress.stage === 'idle' || progress.stage === 'preparing'
          ? { ...progress, stage: 'checking' }
          : progress;
      },
    ),
  },
});

export const pendingPurchaseSlice = stored(slice, {
  fields: { purchase: purchase.nullable(), outcome: outcome.nullable() },
  migrations: [toOrderOfOne],
});

export const {
  progressMade,
  callFailed,
  purchaseStarted,
  purchaseNotStored,
  closingWanted,
  purchaseEnded,
  outcomeTold,
} = slice.actions;
export const {
  selectPendingPurchase,
  selectOutcome,
  selectUntoldOutcome,
  selectProgress,
} = slice.selectors;

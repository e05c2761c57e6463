import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  /** The server takes no writes from this version. */
  required: false,
  /** A reply held something that this version cannot read. */
  advised: false,
};

/** In memory only, so that an update leaves no trace of it. */
export const appUpdateSlice = createSlice({
  name: 'appUpdate',
  initialState,
  reducers: {
    versionJudged(state, { payload }: PayloadAction<{ tooOld: boolean }>) {
      state.required = payload.tooOld;
    },
    replyNotUnderstood(state) {
      state.advised = true;
    },
  },
  selectors: {
    selectUpdateNeed({ required, advised }) {
      if (required) {
        return 'updateRequired' as const;
      }
      return advised ? ('updateAdvised' as const) : undefined;
    },
  },
});

export type UpdateNeed = ReturnType<typeof selectUpdateNeed>;

export const { versionJudged, replyNotUnderstood } = appUpdateSlice.actions;
export const { selectUpdateNeed } = appUpdateSlice.selectors;

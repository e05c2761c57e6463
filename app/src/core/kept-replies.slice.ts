import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { stored } from './stored-slice.util';

const keptReply = z.object({ etag: z.string(), data: z.unknown() });
export type KeptReply = z.infer<typeof keptReply>;

const slice = createSlice({
  name: 'keptReplies',
  initialState: { byRequest: {} as Record<string, KeptReply> },
  reducers: {
    replyKept(state, { payload }: PayloadAction<[string, KeptReply]>) {
      const [request, reply] = payload;
      state.byRequest[request] = reply;
    },
  },
  selectors: {
    selectKeptReply: (state, request: string) => state.byRequest[request],
  },
});

/** Replies that the next start of the app asks about by their ETag. */
export const keptRepliesSlice = stored(slice, {
  fields: { byRequest: z.record(z.string(), keptReply) },
});

export const { replyKept } = slice.actions;
export const { selectKeptReply } = slice.selectors;

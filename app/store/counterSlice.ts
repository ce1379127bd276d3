import {
  createSlice,
  original,
  type PayloadAction,
  prepareAutoBatched,
} from '@reduxjs/toolkit';

import { applyChanges, type Change, changesTo } from '@domain/changes';
import { ARCHIVED, NO_RECORDS, type Records } from '@domain/records';

export interface LoadFailure {
  why: 'failed' | 'damaged' | 'newer';
  detail: string;
}

export interface CounterState {
  /** Counts the times that all records were loaded, restored or erased. */
  epoch: number;
  loadFailure: LoadFailure | null;
  records: Records;
  saveCount: number;
  /** Goes up when the archive changes, so that lists of it read again. */
  archiveRevision: number;
}

const initialState: CounterState = {
  epoch: 0,
  loadFailure: null,
  records: NO_RECORDS,
  saveCount: 0,
  archiveRevision: 0,
};

/** A mirror of storage: each action reports something that has already happened there. */
export const counterSlice = createSlice({
  name: 'counter',
  initialState,
  reducers: {
    loaded: (state, { payload }: PayloadAction<Records>) => ({
      epoch: state.epoch + 1,
      loadFailure: null,
      records: payload,
      saveCount: state.saveCount,
      archiveRevision: state.archiveRevision + 1,
    }),
    loadFailed(state, { payload }: PayloadAction<LoadFailure>) {
      state.loadFailure = payload;
    },
    saved: {
      // Subscribers are notified on the next frame, so a screen that
      // navigates away after its save does not render again first.
      prepare: prepareAutoBatched<Change[]>(),
      reducer(draft, { payload }: PayloadAction<Change[]>) {
        const state = original(draft) as CounterState;
        return {
          ...state,
          records: applyChanges(state.records, payload),
          saveCount: state.saveCount + 1,
          archiveRevision:
            state.archiveRevision +
            Number(payload.some(changesTo(...ARCHIVED))),
        };
      },
    },
  },
});

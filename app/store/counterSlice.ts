import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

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
    saved(draft, { payload }: PayloadAction<Change[]>) {
      const state = original(draft) as CounterState;
      return {
        ...state,
        records: applyChanges(state.records, payload),
        saveCount: state.saveCount + 1,
        archiveRevision:
          state.archiveRevision + Number(payload.some(changesTo(...ARCHIVED))),
      };
    },
  },
});

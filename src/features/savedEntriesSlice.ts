import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Unfinished input that must survive a restart, by member and name. See `useSavedEntry`. */
const initialState: Record<string, unknown> = {};

export const savedEntriesSlice = createSlice({
  name: 'savedEntries',
  initialState,
  reducers: {
    saveEntry(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state[payload.key] = payload.value;
    },
    clearEntry(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
});

export const { saveEntry, clearEntry } = savedEntriesSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../services/generated';
import type { ColorScheme } from '../theme';

/** Choices that belong to the phone, whoever is signed in. */
export interface Preferences {
  language: Language;
  colorScheme: ColorScheme | 'system';
}

const initialState: Preferences = { language: 'en', colorScheme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;

import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // With no `language`, the device's applies.
  initialState: { language: null, appearance: 'system' },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectPreferences: (state) => state,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isInForeground: true },
  reducers: {
    connectivityChanged(state, { payload }) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }) {
      state.isInForeground = payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsInForeground: (state) => state.isInForeground,
  },
});

export const { connectivityChanged, foregroundChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsInForeground } = deviceSlice.selectors;

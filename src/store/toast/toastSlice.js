import { createSlice, nanoid } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null },
  reducers: {
    toastShown: {
      prepare: ({ text, isError = false }) => ({ payload: { id: nanoid(), text, isError } }),
      reducer: (state, { payload }) => ({ current: payload }),
    },
    toastDismissed: () => ({ current: null }),
  },
  selectors: {
    selectToast: (state) => state.current,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';

/** The composer text of each thread, by the thread's collection path. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftsLoaded: (state, { payload: drafts }) => Object.fromEntries(drafts.map(({ id, text }) => [id, text])),
    draftChanged(state, { payload: { id, text } }) {
      if (text) {
        state[id] = text;
      } else {
        delete state[id];
      }
    },
  },
  selectors: {
    selectDraft: (state, draftId) => state[draftId] ?? '',
  },
});

export const { draftsLoaded, draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;

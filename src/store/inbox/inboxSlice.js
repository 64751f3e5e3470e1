import { createSlice } from '@reduxjs/toolkit';

export const DEFAULT_INBOX_FILTERS = { channelType: 'all', status: 'open', sort: 'newest' };

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState: {
    view: { tab: 'mine', ...DEFAULT_INBOX_FILTERS },
    // Rows that stay in Unassigned after a refused take over, so that the user sees who has them.
    retainedIds: [],
  },
  reducers: {
    inboxViewChanged: (state, { payload }) => ({ view: { ...state.view, ...payload }, retainedIds: [] }),
    inboxLeft(state) {
      state.retainedIds = [];
    },
    conversationRetained(state, { payload: conversationId }) {
      if (state.view.tab === 'unassigned' && !state.retainedIds.includes(conversationId)) {
        state.retainedIds.push(conversationId);
      }
    },
    conversationReleased(state, { payload: conversationId }) {
      state.retainedIds = state.retainedIds.filter((id) => id !== conversationId);
    },
  },
  selectors: {
    selectInboxView: (state) => state.view,
    selectRetainedIds: (state) => state.retainedIds,
  },
});

export const { inboxViewChanged, inboxLeft, conversationRetained, conversationReleased } = inboxSlice.actions;
export const { selectInboxView, selectRetainedIds } = inboxSlice.selectors;

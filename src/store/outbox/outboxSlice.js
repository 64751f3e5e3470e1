import { createSlice } from '@reduxjs/toolkit';

/** A read-only copy of the outbox service's entries, in sending order. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [] },
  reducers: {
    outboxChanged: (state, { payload: entries }) => ({ entries }),
  },
  selectors: {
    selectOutboxEntries: (state) => state.entries,
    selectQueueEntries: (state, queueKey) => state.entries.filter((entry) => entry.queueKey === queueKey),
  },
});

export const { outboxChanged } = outboxSlice.actions;
export const { selectOutboxEntries, selectQueueEntries } = outboxSlice.selectors;

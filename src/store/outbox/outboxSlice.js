import { createSlice } from '@reduxjs/toolkit';

export const UPLOAD_COMPLETE = 100;

/** A read-only copy of the outbox service's entries, in sending order, and the progress of their uploads. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [], uploadPercentagesById: {} },
  reducers: {
    outboxChanged(state, { payload: entries }) {
      const percentages = Object.entries(state.uploadPercentagesById).filter(([entryId]) =>
        entries.some(({ id }) => id === entryId),
      );
      return { entries, uploadPercentagesById: Object.fromEntries(percentages) };
    },
    uploadProgressed(state, { payload: { entryId, percentage } }) {
      state.uploadPercentagesById[entryId] = percentage;
    },
  },
  selectors: {
    selectOutboxEntries: (state) => state.entries,
    selectQueueEntries: (state, queueKey) => state.entries.filter((entry) => entry.queueKey === queueKey),
    selectUploadPercentage: (state, entryId) => state.uploadPercentagesById[entryId] ?? 0,
  },
});

export const { outboxChanged, uploadProgressed } = outboxSlice.actions;
export const { selectOutboxEntries, selectQueueEntries, selectUploadPercentage } = outboxSlice.selectors;

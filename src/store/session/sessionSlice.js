import { hasMinimumRole } from '@dostika/domain/roles';
import { createSelector, createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT_STATE = { userId: null, workspaceId: null, role: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT_STATE,
  reducers: {
    sessionStarted: (state, { payload }) => ({ ...SIGNED_OUT_STATE, ...payload }),
    sessionEnded: (state, { payload }) => ({ ...SIGNED_OUT_STATE, endReason: payload.endReason }),
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectWorkspaceId: (state) => state.workspaceId,
    selectSessionUser: createSelector([(state) => state.userId, (state) => state.role], (id, role) => ({ id, role })),
    selectHasRole: (state, minimumRole) => hasMinimumRole(state.role, minimumRole),
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectUserId, selectWorkspaceId, selectSessionUser, selectHasRole, selectSessionEndReason } =
  sessionSlice.selectors;

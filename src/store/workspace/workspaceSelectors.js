import { DEFAULT_SLA_TARGET_MINUTES } from '@dostika/domain/administrationSchemas';
import { CHANNEL_TYPES } from '@dostika/domain/channelPolicies';
import { createSelector } from '@reduxjs/toolkit';

import { WORKSPACES_PATH } from '../../services/firebase/firestoreReferences';
import { selectCollection, selectDocument } from '../documents/documentSelectors';
import { selectUserId, selectWorkspaceId } from '../session/sessionSlice';

const AVAILABILITY_RANKS = { available: 0, busy: 1, offline: 2 };

function sortByName(documents) {
  return documents.sort((first, second) => first.name.localeCompare(second.name));
}

export function selectWorkspace(state) {
  return selectDocument(state, WORKSPACES_PATH, selectWorkspaceId(state));
}

/** Returns the result of getDeploymentCapabilities, or undefined before the first one. */
export function selectCapabilities(state) {
  return selectDocument(state, 'deployment', 'capabilities');
}

export function selectHasAi(state) {
  return selectCapabilities(state)?.hasAi === true;
}

export function selectSlaTargetMinutes(state) {
  return selectWorkspace(state)?.slaTargetMinutes ?? DEFAULT_SLA_TARGET_MINUTES;
}

export function selectUsersById(state) {
  return selectCollection(state, 'users');
}

export function selectCurrentUser(state) {
  return selectUsersById(state)[selectUserId(state)];
}

export function selectUserName(state, userId) {
  return selectUsersById(state)[userId]?.name;
}

export const selectActiveUsers = createSelector([selectUsersById], (usersById) =>
  sortByName(Object.values(usersById).filter(({ status }) => status === 'active')),
);

export const selectUsersByAvailability = createSelector([selectActiveUsers], (users) =>
  [...users].sort((first, second) => AVAILABILITY_RANKS[first.availability] - AVAILABILITY_RANKS[second.availability]),
);

export const selectTeams = createSelector([(state) => selectCollection(state, 'teams')], (teamsById) =>
  sortByName(Object.values(teamsById)),
);

export const selectChannelTypes = createSelector([(state) => selectCollection(state, 'channels')], (channelsById) =>
  CHANNEL_TYPES.filter((channelType) => Object.values(channelsById).some(({ type }) => type === channelType)),
);

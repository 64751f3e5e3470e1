import { runOperation } from '../operations/runOperation';

export function fetchInvitations() {
  return runOperation('listInvitations');
}

/** The role changes last, because changing one's own role ends the session. */
export function saveUser(user, { name, extension, role }) {
  return async (dispatch) => {
    await dispatch(runOperation('updateUser', { userId: user.id, name, extension }));
    if (role !== user.role) {
      await dispatch(runOperation('changeUserRole', { userId: user.id, role }));
    }
  };
}

export function fetchTimeZones(language) {
  return runOperation('listTimeZones', { language });
}

export function getCallRef(workspaceRef, callId) {
  return workspaceRef.collection('calls').doc(callId);
}

/** Holds the ICE settings and the hash of the PBX's event secret. */
export function getPbxSecretsRef(workspaceRef) {
  return workspaceRef.collection('pbxSecrets').doc('current');
}

export function getSipPasswordRef(workspaceRef, userId) {
  return workspaceRef.collection('sipPasswords').doc(userId);
}

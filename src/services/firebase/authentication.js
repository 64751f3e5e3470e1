import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { throwRequestError } from '../RequestError';

export async function authenticateWithPassword({ auth }, { email, password }) {
  await signInWithEmailAndPassword(auth, email, password).catch(throwRequestError);
}

/** Returns the session `{ userId, workspaceId, role, sessionVersion }`. */
export async function authenticateWithToken({ auth }, customToken) {
  const { user } = await signInWithCustomToken(auth, customToken).catch(throwRequestError);
  const { claims } = await user.getIdTokenResult();
  return {
    userId: user.uid,
    workspaceId: claims.workspaceId,
    role: claims.role,
    sessionVersion: claims.sessionVersion,
  };
}

export async function sendResetEmail({ auth }, { email, language }) {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    // The result must not reveal whether the address has an account.
    if (error.code !== 'auth/user-not-found') {
      throwRequestError(error);
    }
  }
}

export function subscribeToUserId({ auth }, listener) {
  return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
}

export function clearAuthentication({ auth }) {
  return signOut(auth);
}

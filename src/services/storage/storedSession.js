import { readJson, writeJson } from './jsonStorage';

// Firebase Authentication reports its user only after a network request. This copy lets the app start without one.
const STORAGE_KEY = 'session';

export function readStoredSession(storage) {
  return readJson(storage, STORAGE_KEY);
}

export function writeStoredSession(storage, session) {
  return writeJson(storage, STORAGE_KEY, session);
}

export function removeStoredSession(storage) {
  return storage.removeItem(STORAGE_KEY);
}

import { readJson, writeJson } from '../../services/storage/jsonStorage';
import { preferencesChanged, selectPreferences } from './preferencesSlice';

const STORAGE_KEY = 'preferences';

export function loadPreferences() {
  return async (dispatch, getState, { keyValueStorage }) => {
    dispatch(preferencesChanged(await readJson(keyValueStorage, STORAGE_KEY)));
  };
}

/** Stores the change before applying it, because a new layout direction reloads the app. */
export function savePreferences(changes) {
  return async (dispatch, getState, { keyValueStorage }) => {
    await writeJson(keyValueStorage, STORAGE_KEY, { ...selectPreferences(getState()), ...changes });
    dispatch(preferencesChanged(changes));
  };
}

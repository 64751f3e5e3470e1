import { createRecordStorage } from '../../services/storage/userStorage';
import { selectUserId } from '../session/sessionSlice';
import { draftChanged, draftsLoaded, selectDraft } from './draftsSlice';

const RECORD_KIND = 'draft';

export function loadDrafts(userId) {
  return async (dispatch, getState, { keyValueStorage }) => {
    dispatch(draftsLoaded(await createRecordStorage(keyValueStorage, userId, RECORD_KIND).readRecords()));
  };
}

export function saveDraft(id, typedText) {
  return async (dispatch, getState, { keyValueStorage }) => {
    const userId = selectUserId(getState());
    const text = typedText.trim() === '' ? '' : typedText;
    // A composer saves when it unmounts, which also happens at sign-out.
    if (userId === null || text === selectDraft(getState(), id)) {
      return;
    }
    const recordStorage = createRecordStorage(keyValueStorage, userId, RECORD_KIND);
    dispatch(draftChanged({ id, text }));
    await (text ? recordStorage.writeRecord({ id, text }) : recordStorage.removeRecord(id));
  };
}

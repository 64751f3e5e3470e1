import { listKeys, readAllJson, writeJson } from './jsonStorage';

const USER_KEY_PREFIX = 'user/';

/** One user's records of one kind, each under its own key, so that a write never touches another record. */
export function createRecordStorage(storage, userId, recordKind) {
  const keyPrefix = `${USER_KEY_PREFIX}${userId}/${recordKind}/`;
  return {
    readRecords: () => readAllJson(storage, keyPrefix),
    writeRecord: (record) => writeJson(storage, keyPrefix + record.id, record),
    removeRecord: (id) => storage.removeItem(keyPrefix + id),
  };
}

export async function eraseUserRecords(storage, { exceptUserId } = {}) {
  const keys = await listKeys(storage, USER_KEY_PREFIX);
  const erasedKeys = keys.filter((key) => key.split('/')[1] !== exceptUserId);
  if (erasedKeys.length > 0) {
    await storage.multiRemove(erasedKeys);
  }
}

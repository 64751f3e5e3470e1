import { reportError } from '../reportError';

// One unreadable value must not keep the others from loading. The error omits the value, which may be a message.
function parseStoredValue(key, json) {
  try {
    return JSON.parse(json);
  } catch {
    reportError(new Error(`The stored value of key ${key} is not valid JSON`));
    return null;
  }
}

/** Returns null for a missing or unreadable value. */
export async function readJson(storage, key) {
  return parseStoredValue(key, await storage.getItem(key));
}

export function writeJson(storage, key, value) {
  return storage.setItem(key, JSON.stringify(value));
}

export async function listKeys(storage, keyPrefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function readAllJson(storage, keyPrefix) {
  const pairs = await storage.multiGet(await listKeys(storage, keyPrefix));
  return pairs.map(([key, json]) => parseStoredValue(key, json)).filter((value) => value !== null);
}

import { planStorageWrites } from "./planStorageWrites";
import { createStorageKeys } from "./storageKeys";

function setAtPath(target, [key, ...remainingPath], value) {
  if (remainingPath.length > 0) {
    target[key] ??= {};
    setAtPath(target[key], remainingPath, value);
  } else if (value === undefined) {
    delete target[key];
  } else {
    target[key] = value;
  }
}

/** One user's records, outbox and cursors in storage. It never overwrites a key that is not loaded yet. */
export function createUserStorage(storage, userId) {
  const { isUserKey, formatKey, parseKey } = createStorageKeys(userId);
  // Holds the same objects as the store, so that a change is found by identity.
  const storedState = {};
  let unloadedKeys = new Set();

  /** Returns the parsed form of each of the user's keys, and marks them all as not loaded. */
  async function listLocations() {
    const keys = (await storage.getAllKeys()).filter(isUserKey);
    unloadedKeys = new Set(keys);
    return keys.map(parseKey);
  }

  async function readValue(key) {
    return JSON.parse(await storage.getItem(key));
  }

  /** Call this in the tick that puts `value` into the store. If it is not put there, the next save removes it. */
  function markLoaded({ key, path }, value) {
    unloadedKeys.delete(key);
    setAtPath(storedState, path, value);
  }

  async function saveState(state) {
    const changes = planStorageWrites(storedState, state).filter(
      ({ path }) => !unloadedKeys.has(formatKey(path)),
    );
    for (const { path, value } of changes) {
      const key = formatKey(path);
      await (value === undefined ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)));
      setAtPath(storedState, path, value);
    }
  }

  return { listLocations, readValue, markLoaded, saveState };
}

const FORMAT_VERSION = 1;

/**
 * One user's storage keys. After the prefix, a key is the value's path in the store: "outbox/{itemId}",
 * "cursors/{dogId}/{collection}" or "records/{dogId}/{collection}/{partitionKey}". An item id also
 * starts with its dogId.
 */
export function createStorageKeys(userId) {
  const prefix = `wagday/v${FORMAT_VERSION}/${userId}/`;
  return {
    isUserKey: (key) => key.startsWith(prefix),
    formatKey: (path) => prefix + path.join("/"),
    parseKey(key) {
      const [slice, ...segments] = key.slice(prefix.length).split("/");
      const [dogId, collection, partitionKey] = segments;
      const path = slice === "outbox" ? [slice, segments.join("/")] : [slice, ...segments];
      return { key, path, slice, dogId, collection, partitionKey };
    },
  };
}

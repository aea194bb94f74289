/** AsyncStorage in memory. Set remainingWriteCount to make every write after that many fail. */
export function createMemoryStorage(initialItems = []) {
  const items = new Map(initialItems);
  const storage = {
    items,
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => applyWrite(() => items.set(key, value)),
    removeItem: async (key) => applyWrite(() => items.delete(key)),
  };

  function applyWrite(changeItems) {
    if (storage.remainingWriteCount <= 0) throw new Error("database or disk is full");
    storage.remainingWriteCount -= 1;
    changeItems();
  }

  return storage;
}

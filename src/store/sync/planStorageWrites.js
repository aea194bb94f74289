/** Lists the values that differ at `depth` levels down. A removed value is undefined. */
function diffValues(previousNode, nextNode, depth, path) {
  if (depth === 0) return [{ path, previousValue: previousNode, value: nextNode }];
  const changedKeys = Object.keys(nextNode ?? {}).filter((key) => nextNode[key] !== previousNode?.[key]);
  const removedKeys = Object.keys(previousNode ?? {}).filter((key) => nextNode?.[key] === undefined);
  return [...changedKeys, ...removedKeys].flatMap((key) =>
    diffValues(previousNode?.[key], nextNode?.[key], depth - 1, [...path, key]),
  );
}

const isRemoval = (change) => change.value === undefined;
const isWrite = (change) => change.value !== undefined;
const isDogDeletion = (change) => change.value?.op === "deleteDog";

function countAddedRecords({ previousValue = {}, value }) {
  return Object.keys(value).length - Object.keys(previousValue).length;
}

/**
 * Returns the { path, value } changes that turn storedState into state, ordered so that the app can stop
 * after any one of them:
 * - a dog's deletion is stored before any of its records is removed;
 * - a cursor is stored only while every record before it is stored;
 * - an outbox item is stored before its record, and removed after it;
 * - a record reaches its new month before it leaves its old one.
 */
export function planStorageWrites(storedState, state) {
  const outboxChanges = diffValues(storedState.outbox, state.outbox, 1, ["outbox"]);
  const cursorChanges = diffValues(storedState.cursors, state.cursors, 2, ["cursors"]);
  const partitionChanges = diffValues(storedState.records, state.records, 3, ["records"]);
  return [
    ...outboxChanges.filter(isDogDeletion),
    ...cursorChanges.filter(isRemoval),
    ...partitionChanges.filter(isRemoval),
    ...outboxChanges.filter((change) => isWrite(change) && !isDogDeletion(change)),
    ...partitionChanges
      .filter(isWrite)
      .sort((first, second) => countAddedRecords(second) - countAddedRecords(first)),
    ...cursorChanges.filter(isWrite),
    ...outboxChanges.filter(isRemoval),
  ];
}

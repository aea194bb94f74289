import { MINUTE_MS, SECOND_MS } from "@/features/time/timeUnits";

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export function getRecordItemId(dogId, collection, recordId) {
  return `${dogId}/${collection}/${recordId}`;
}

/** op is "createDog" or "deleteDog", each of which calls the Cloud Function of that name. */
export function getDogOperationItemId(dogId, op) {
  return `${dogId}/${op}`;
}

/** Returns the path of an item's record, and `op` for a dog operation or else null. */
export function parseItemId(itemId) {
  const [dogId, collectionOrOp, recordId] = itemId.split("/");
  return recordId
    ? { op: null, dogId, collection: collectionOrOp, recordId }
    : { op: collectionOrOp, dogId, collection: "dogs", recordId: dogId };
}

function createItem({ id, op, dogId, collection, record }) {
  return { id, op, dogId, collection, recordId: record.id, payload: record, tries: 0, isRefused: false };
}

export function createRecordItem({ dogId, collection, record }) {
  const id = getRecordItemId(dogId, collection, record.id);
  return createItem({ id, op: record.deleted ? "delete" : "upsert", dogId, collection, record });
}

export function createDogOperationItem(op, dog) {
  return createItem({
    id: getDogOperationItemId(dog.id, op),
    op,
    dogId: dog.id,
    collection: "dogs",
    record: dog,
  });
}

export function isDogOperation(item) {
  return item.op === "createDog" || item.op === "deleteDog";
}

export function getRetryDelayMs(failureCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

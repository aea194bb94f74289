/**
 * The synced collections. partitionField names the instant whose UTC month partitions a collection that
 * grows without bound. authorField names the field that holds the id of the user who created a record.
 */
export const COLLECTIONS = {
  dogs: { partitionField: null, authorField: "ownerId" },
  members: { partitionField: null, authorField: "userId" },
  entries: { partitionField: "startAt", authorField: "authorId" },
  timerStops: { partitionField: "timerStartAt", authorField: "authorId" },
  doses: { partitionField: "dueAt", authorField: "byUserId" },
  medications: { partitionField: null, authorField: "authorId" },
  vaccinations: { partitionField: null, authorField: "authorId" },
  records: { partitionField: null, authorField: "authorId" },
  appointments: { partitionField: null, authorField: "authorId" },
  cgc: { partitionField: null, authorField: "authorId" },
  photo: { partitionField: null, authorField: "authorId" },
};

export const DOG_SUBCOLLECTIONS = Object.keys(COLLECTIONS).filter((collection) => collection !== "dogs");

/** The key of the only partition of a collection that has no partitionField. */
export const SINGLE_PARTITION_KEY = "all";

/** Returns the UTC month of the instant `at` as "yyyy-MM". */
export function getMonthKey(at) {
  return new Date(at).toISOString().slice(0, 7);
}

export function addMonthsToKey(monthKey, monthCount) {
  const monthIndex = Number(monthKey.slice(0, 4)) * 12 + Number(monthKey.slice(5)) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, "0")}`;
}

export function getPartitionKey(collection, record) {
  const { partitionField } = COLLECTIONS[collection];
  return partitionField ? getMonthKey(record[partitionField]) : SINGLE_PARTITION_KEY;
}

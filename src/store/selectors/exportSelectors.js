import { DOG_SUBCOLLECTIONS } from "@/features/records/collections";
import { createTrendPeriods } from "@/features/trends/createTrendPeriods";
import { selectDog, selectDogPhoto } from "./dogSelectors";
import { selectMarkMonths } from "./doseSelectors";
import { selectEntriesInRange, selectEntryMonths } from "./entrySelectors";
import { getLiveRecords, selectPartitions, selectRecords } from "./recordSelectors";

/** Returns { [collection]: record[] } without tombstones. Entries have their resolved ends. */
export function selectAllRecords(state, dogId) {
  const listRecords = (collection) =>
    collection === "entries"
      ? selectEntryMonths(state, dogId).flatMap((month) => month.entries)
      : Object.values(selectPartitions(state, dogId, collection)).flatMap((partition) =>
          getLiveRecords(partition),
        );
  return Object.fromEntries(DOG_SUBCOLLECTIONS.map((collection) => [collection, listRecords(collection)]));
}

/** The records behind the summary PDF. `days` covers the chosen range and the one before it. */
export function selectSummarySource(state, dogId, days) {
  return {
    dog: selectDog(state, dogId),
    photo: selectDogPhoto(state, dogId),
    vaccinations: selectRecords(state, dogId, "vaccinations"),
    medications: selectRecords(state, dogId, "medications"),
    markMonths: selectMarkMonths(state, dogId),
    records: selectRecords(state, dogId, "records"),
    appointments: selectRecords(state, dogId, "appointments"),
    periods: createTrendPeriods({
      entries: selectEntriesInRange(state, dogId, days[0].startAt, days.at(-1).endAt),
      days,
    }),
  };
}

import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { indexEntries } from "@/features/entries/indexEntries";
import { indexDoseMarks } from "@/features/medications/doseMarks";
import { getLiveRecords, selectPartitions } from "./recordSelectors";

const selectDosePartitions = createSelector(
  [(state, dogId) => selectPartitions(state, dogId, "doses")],
  (partitions) =>
    Object.keys(partitions)
      .sort()
      .map((monthKey) => partitions[monthKey]),
);

const getMarkMonth = weakMapMemoize((partition) => indexDoseMarks(getLiveRecords(partition)));

const getLogMonth = weakMapMemoize((partition) => {
  const givenMarks = getLiveRecords(partition).filter((mark) => mark.status === "given");
  return indexEntries(
    givenMarks.map((mark) => ({ id: mark.id, type: "dose", startAt: mark.at, endAt: null, mark })),
  );
});

/** (state, dogId): the markMonths that the medication functions take. */
export const selectMarkMonths = createSelector([selectDosePartitions], (partitions) =>
  partitions.map((partition) => getMarkMonth(partition)),
);

/** (state, dogId): the doses given, indexed like entries of type "dose" so that Log can list them. */
export const selectDoseLogMonths = createSelector([selectDosePartitions], (partitions) =>
  partitions.map((partition) => getLogMonth(partition)),
);

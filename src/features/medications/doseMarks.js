// `markMonths` is a list of indexDoseMarks results, oldest first.
import { greatest, group, max, min } from "d3-array";

export function indexDoseMarks(marks) {
  return {
    firstDueAt: min(marks, (mark) => mark.dueAt),
    lastDueAt: max(marks, (mark) => mark.dueAt),
    marksByMedicationId: group(marks, (mark) => mark.medicationId),
  };
}

const getMonthMarks = (month, medicationId) => month.marksByMedicationId.get(medicationId) ?? [];

export function listMarks(markMonths, medicationId, fromAt, toAt) {
  return markMonths
    .filter((month) => month.lastDueAt >= fromAt && month.firstDueAt < toAt)
    .flatMap((month) =>
      getMonthMarks(month, medicationId).filter((mark) => mark.dueAt >= fromAt && mark.dueAt < toAt),
    );
}

export function findLastGivenMark(markMonths, medicationId) {
  const listGivenMarks = (month) =>
    getMonthMarks(month, medicationId).filter((mark) => mark.status === "given");
  const lastMonth = markMonths.findLast((month) => listGivenMarks(month).length > 0);
  return lastMonth ? greatest(listGivenMarks(lastMonth), (mark) => mark.at) : null;
}

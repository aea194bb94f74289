import { buildSummaryHtml } from "@/features/export/buildSummaryHtml";
import { formatExportFileName, listCsvParts, listJsonParts } from "@/features/export/exportParts";
import { getDaysEndingOn } from "@/features/time/calendar";
import { selectAllRecords, selectSummarySource } from "@/store/selectors/exportSelectors";
import { selectUser } from "@/store/selectors/sessionSelectors";

const MAX_BLOCKING_MS = 30;

/** Joins the parts, and lets the screen draw and respond whenever 30 ms of work have passed. */
async function joinParts(parts, onProgress) {
  const texts = [];
  let lastYieldTime = performance.now();
  for (const getText of parts) {
    texts.push(getText());
    if (performance.now() - lastYieldTime < MAX_BLOCKING_MS) continue;
    onProgress(texts.length / parts.length);
    await new Promise((resolve) => setTimeout(resolve));
    lastYieldTime = performance.now();
  }
  onProgress(1);
  return texts.join("");
}

/** format is "csv" for the entries or "json" for every record. onProgress receives 0 to 1. */
export function shareExport({ dog, format, calendar: { today, timeZone }, onProgress }) {
  return async (dispatch, getState, { shareTextFile }) => {
    const records = selectAllRecords(getState(), dog.id);
    const namesByUserId = Object.fromEntries(
      [...records.members, selectUser(getState())].map((user) => [user.id, user.displayName]),
    );
    const parts =
      format === "csv"
        ? listCsvParts(records.entries, { timeZone, namesByUserId })
        : listJsonParts(dog, records);
    await shareTextFile({
      fileName: formatExportFileName(dog, today.date, format),
      text: await joinParts(parts, onProgress),
    });
  };
}

export function shareSummary({ dog, dayCount, calendar, weightUnit }) {
  return async (dispatch, getState, { sharePdf, getNow }) => {
    const { today, timeZone } = calendar;
    const source = selectSummarySource(
      getState(),
      dog.id,
      getDaysEndingOn(today.date, 2 * dayCount, timeZone),
    );
    await sharePdf({
      fileName: formatExportFileName(dog, today.date, "pdf"),
      html: buildSummaryHtml({ ...source, ...calendar, weightUnit, now: getNow() }),
    });
  };
}

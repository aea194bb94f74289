// An export is a list of parts, each a function that returns the next piece of the file. The caller can
// report progress and let the screen respond between parts.
import { range } from "d3-array";
import Papa from "papaparse";
import { formatLocalTimestamp } from "@/features/time/calendar";
import { SECOND_MS } from "@/features/time/timeUnits";

const RECORDS_PER_PART = 500;
const EXPORT_FORMAT_VERSION = 1;
// Without it, Excel reads UTF-8 as a legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
// Papa's default pattern misses a formula that contains a line break.
const CSV_OPTIONS = { escapeFormulae: /^\s*[=+\-@]|^[\t\r]/ };

const CSV_COLUMNS = {
  startAt: ({ startAt }, { timeZone }) => formatLocalTimestamp(startAt, timeZone),
  endAt: ({ endAt }, { timeZone }) => endAt && formatLocalTimestamp(endAt, timeZone),
  timeZone: (entry, { timeZone }) => timeZone,
  type: (entry) => entry.type,
  durationSeconds: ({ startAt, endAt }) => endAt && Math.round((endAt - startAt) / SECOND_MS),
  location: (entry) => entry.location,
  accidentKind: (entry) => entry.accidentKind,
  areaName: (entry) => entry.areaName,
  command: (entry) => entry.command,
  score: (entry) => entry.score,
  note: (entry) => entry.note,
  loggedBy: ({ authorId }, { namesByUserId }) => namesByUserId[authorId] ?? "Former member",
};

function splitIntoChunks(records) {
  return range(0, records.length, RECORDS_PER_PART).map((index) =>
    records.slice(index, index + RECORDS_PER_PART),
  );
}

/** context: { timeZone, namesByUserId }. */
export function listCsvParts(entries, context) {
  const cellGetters = Object.values(CSV_COLUMNS);
  const formatRows = (rows) => `${Papa.unparse(rows, CSV_OPTIONS)}\r\n`;
  const getCells = (entry) => cellGetters.map((getCell) => getCell(entry, context));
  return [
    () => BYTE_ORDER_MARK + formatRows([Object.keys(CSV_COLUMNS)]),
    ...splitIntoChunks(entries).map((chunk) => () => formatRows(chunk.map(getCells))),
  ];
}

export function listJsonParts(dog, recordsByCollection) {
  const formatChunk = (chunk, index) =>
    (index > 0 ? "," : "") + chunk.map((record) => `\n${JSON.stringify(record)}`).join(",");
  const listCollectionParts = ([collection, records]) => [
    () => `,\n"${collection}":[`,
    ...splitIntoChunks(records).map((chunk, index) => () => formatChunk(chunk, index)),
    () => "]",
  ];
  return [
    () => `{"formatVersion":${EXPORT_FORMAT_VERSION},\n"dog":${JSON.stringify(dog)}`,
    ...Object.entries(recordsByCollection).flatMap(listCollectionParts),
    () => "}\n",
  ];
}

/** "Wagday-Biscuit-2027-01-08.csv", without the characters that a path or URI would read as syntax. */
export function formatExportFileName(dog, date, extension) {
  const safeName = dog.name.replace(/[\s\\/:*?"<>|#%.[\]{}^`]+/g, " ").trim();
  return `Wagday ${safeName} ${date}.${extension}`.replace(/ +/g, "-");
}

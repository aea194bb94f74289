import { range } from "d3-array";
import Papa from "papaparse";
import { formatExportFileName } from "@/features/export/exportParts";
import { getDay } from "@/features/time/calendar";
import { HOUR_MS } from "@/features/time/timeUnits";
import { shareExport, shareSummary } from "@/store/thunks/exportThunks";
import { NOW } from "../../fakes/createTestClient";
import {
  buildAppointment,
  buildMark,
  buildMedication,
  buildVaccination,
} from "../../fakes/medicationBuilders";
import { buildDog, buildEntry, buildRecord } from "../../fakes/recordBuilders";
import { formatter } from "../../fakes/testFormatter";
import { launchSyncedClient } from "../store/support";

const CALENDAR = { today: getDay("2027-01-08", "UTC"), timeZone: "UTC", formatter };
const MARKUP = `<img src=x onerror="alert(1)">`;

/** Runs the thunk on a household's state, and returns what it shares. */
async function getSharedFile(thunk, options) {
  const { client } = await launchSyncedClient(options);
  const shareFile = jest.fn();
  await thunk(client.dispatch, client.store.getState, {
    ...client.services,
    shareTextFile: shareFile,
    sharePdf: shareFile,
  });
  return shareFile.mock.lastCall[0];
}

async function exportText(format, records, calendar = CALENDAR) {
  return (
    await getSharedFile(shareExport({ dog: buildDog(), format, calendar, onProgress: () => {} }), { records })
  ).text;
}

const exportCsvRows = async (records, calendar) =>
  Papa.parse(await exportText("csv", records, calendar), { header: true, skipEmptyLines: true }).data;
const exportNote = async (note) =>
  (await exportCsvRows({ entries: [buildEntry("note", NOW, { note })] }))[0].note;
const getSummaryHtml = async (options) =>
  (
    await getSharedFile(
      shareSummary({ dog: buildDog(), dayCount: 7, calendar: CALENDAR, weightUnit: "kg" }),
      options,
    )
  ).html;

describe("CSV", () => {
  test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nsecond line"])(
    "the note %j is not a formula",
    async (note) => {
      expect(await exportNote(note)).toBe(`'${note}`);
    },
  );

  test("accents, emoji, quotes, commas and line breaks survive", async () => {
    const note = 'Café 🐶, "sit"\nagain';
    expect(await exportNote(note)).toBe(note);
  });

  test("the file starts with a byte order mark", async () => {
    expect(await exportText("csv", {})).toMatch(/^\uFEFFstartAt,/);
  });

  test("times are in the phone's zone", async () => {
    const rows = await exportCsvRows(
      { entries: [buildEntry("pee", NOW)] },
      { ...CALENDAR, timeZone: "America/New_York" },
    );
    expect(rows).toMatchObject([{ startAt: "2027-01-08 06:06:00", timeZone: "America/New_York" }]);
  });

  test("a timer that another member stopped has its duration", async () => {
    const timerStops = [buildRecord({ type: "crate", timerStartAt: NOW - HOUR_MS, stoppedAt: NOW })];
    expect(await exportCsvRows({ entries: [buildEntry("crate", NOW - HOUR_MS)], timerStops })).toMatchObject([
      { durationSeconds: "3600" },
    ]);
  });
});

test("JSON holds every live record, across parts", async () => {
  const records = {
    entries: range(1200).map((index) => buildEntry("pee", NOW + index)),
    vaccinations: [buildVaccination("DHPP", "2027-01-01", null)],
  };
  const text = await exportText("json", { ...records, records: [buildRecord({ deleted: true })] });
  expect(JSON.parse(text)).toMatchObject({
    formatVersion: 1,
    dog: { name: "Biscuit" },
    ...records,
    records: [],
  });
});

test("a file name has no path characters", () => {
  expect(formatExportFileName({ name: "../Zoë / B?" }, "2027-01-08", "csv")).toBe(
    "Wagday-Zoë-B-2027-01-08.csv",
  );
});

describe("the summary", () => {
  test("shows HTML in any field literally", async () => {
    const records = {
      vaccinations: [{ ...buildVaccination(MARKUP, "2027-01-01", null), note: MARKUP }],
      medications: [buildMedication({ name: MARKUP, dose: MARKUP, times: ["08:00"] })],
      records: [buildRecord({ date: "2027-01-01", title: MARKUP, notes: MARKUP })],
      appointments: [buildAppointment(NOW, { reason: MARKUP, clinic: MARKUP })],
      photo: [buildRecord({ id: "current", jpegBase64: `">${MARKUP}` })],
    };
    const html = await getSummaryHtml({ dogFields: { name: MARKUP, breed: MARKUP }, records });
    expect(html).toContain("&lt;img src=x");
    expect(html).not.toContain("<img src=x");
  });

  test("lists a current medication's recent doses with absolute dates", async () => {
    const medication = buildMedication({ times: ["08:00"] });
    const html = await getSummaryHtml({
      records: { medications: [medication], doses: [buildMark(medication, "2027-01-08T08:00")] },
    });
    expect(html).toContain("Given 8 Jan 2027, 08:00");
  });

  test("says that it is not medical advice", async () => {
    expect(await getSummaryHtml()).toContain("It gives no medical advice.");
  });
});

import { readFile } from "node:fs/promises";
import { range } from "d3-array";
import { addCalendarDays } from "@/features/time/calendar";
import { buildVaccination } from "../fakes/medicationBuilders";
import { buildRecord } from "../fakes/recordBuilders";
import { test } from "./support";

/** In a browser, Share PDF downloads the page's HTML. Chromium then prints it, as a phone's web view does. */
async function printSummary(phone, name) {
  const download = phone.page.waitForEvent("download");
  await phone.openTab("Health");
  for (const buttonName of ["Summary for the vet", "Share PDF"]) await phone.tapButton(buttonName);
  const page = await phone.page.context().newPage();
  await page.setContent(await readFile(await (await download).path(), "utf8"));
  await page.pdf({ path: `screenshots/${name}.pdf` });
}

test("a short summary", async ({ openDemo }) => {
  await printSummary(await openDemo(), "summary-short");
});

test("a long summary", async ({ openToday }) => {
  const getDate = (index) => addCalendarDays("2027-01-01", -40 * index);
  const records = {
    vaccinations: range(25).map((index) =>
      buildVaccination(`Vaccine ${index % 5}`, getDate(index), getDate(index - 9)),
    ),
    records: range(14).map((index) =>
      buildRecord({
        date: getDate(index),
        title: "Café visit <b>not bold</b>",
        notes: "Ate something in the park & was “off”.\n".repeat(1 + (index % 4) * 3),
      }),
    ),
  };
  await printSummary((await openToday({ records })).phone, "summary-long");
});

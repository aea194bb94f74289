import { readServerRecords } from "../fakes/emulatorFixtures";
import { buildMedication } from "../fakes/medicationBuilders";
import { parseUtc } from "../fakes/recordBuilders";
import { expect, test } from "./support/fixtures";

test("acceptance 7: after the times are edited, the given row stays and future rows have the new times", async ({
  openToday,
}) => {
  const medication = buildMedication({ times: ["08:00", "20:00"], enteredAt: parseUtc("2027-01-08T07:00") });
  const { phone, dog } = await openToday({ records: { medications: [medication] } });
  await phone.tapButton(/^Ear drops/);
  await phone.tapButton("Given Ear drops, 08:00");
  await phone.tapButton("Mark given");

  await phone.tapButton("Edit");
  await phone.pickValue("Time 1", "09:00");
  await phone.pickValue("Time 2", "21:00");
  await phone.tapButton("Save");

  await expect(phone.getButton(/^(Tomorrow )?\d\d:\d\d/)).toHaveText([
    /08:00.*Given/,
    /21:00/,
    /Tomorrow09:00/,
    /Tomorrow21:00/,
  ]);
  await expect
    .poll(() => readServerRecords(dog.id, "medications"))
    .toMatchObject([{ times: ["09:00", "21:00"] }]);
});

test("acceptance 8: an appointment an hour ahead notifies 30 minutes before it", async ({ openToday }) => {
  const { phone } = await openToday();
  await phone.openTab("Health");
  await phone.selectOption("Appointments");
  await phone.tapButton("Add appointment");
  await phone.fillField("Reason", "Booster");
  await phone.pickValue("When", "2027-01-08T12:06");
  await phone.selectOption("30 min before");
  await phone.tapButton("Save");
  await phone.tapButton("Allow");

  await phone.pauseClock(parseUtc("2027-01-08T11:35:58"));
  await expect(phone.getTestId("notification")).toHaveCount(0);
  await phone.page.clock.runFor(3000);
  await expect(phone.getTestId("notification")).toContainText("Biscuit’s vet visit is in 30 min");
});

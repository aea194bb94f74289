import { expect, test } from "./support/fixtures";

test("acceptance 5: three outside pees and one accident give a success rate of 75%", async ({
  openToday,
}) => {
  const { phone } = await openToday();
  for (const label of ["Pee", "Pee", "Pee", "Accident"]) {
    await phone.tapQuickLog(label);
    await phone.advanceClock(1000);
  }
  await phone.openTab("Trends");
  await phone.selectOption("7 days");
  await expect(phone.getTestId("success-rate")).toContainText("75%");
});

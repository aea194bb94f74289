import { act, screen } from "@testing-library/react-native";
import { DAY_MS } from "@/features/time/timeUnits";
import { selectRecords } from "@/store/selectors/recordSelectors";
import { createFakeNotifier } from "../fakes/createFakeNotifier";
import { createHouseholdServer } from "../fakes/createFakeServer";
import { NOW } from "../fakes/createTestClient";
import { buildAppointment, buildMark, buildMedication, buildVaccination } from "../fakes/medicationBuilders";
import { buildDog, buildEntry, CAREGIVER, DOG_ID, OWNER, parseUtc } from "../fakes/recordBuilders";
import { fillField, openTab, pickValue, pressButton, queryButton, renderApp, selectOption } from "./support";

const DROPS = buildMedication({ times: ["08:00"], enteredAt: parseUtc("2027-01-08T07:00") });
const TWICE_GIVEN_RECORDS = {
  medications: [DROPS],
  doses: [
    buildMark(DROPS, "2027-01-08T08:00"),
    buildMark(DROPS, "2027-01-08T08:00", { byUserId: CAREGIVER.id, at: parseUtc("2027-01-08T08:10") }),
  ],
};
const VACCINATION_RECORDS = {
  vaccinations: [buildVaccination("DHPP, first dose", "2026-12-10", "2027-01-07")],
};

async function openHealth(options) {
  const app = await renderApp(options);
  await openTab("Health");
  return app;
}

describe("doses", () => {
  test.each([
    ["13:06", true],
    ["13:07", false],
  ])("at 11:06, Today offers Mark given for a %s dose: %s", async (time, isExpected) => {
    await renderApp({ records: { medications: [buildMedication({ times: [time], enteredAt: NOW })] } });
    expect(queryButton("Mark given Ear drops") !== null).toBe(isExpected);
  });

  test("a double tap on Mark given does not mark the next medication too", async () => {
    const medications = ["Drops", "Tablet"].map((name) =>
      buildMedication({ name, times: ["12:00"], enteredAt: NOW }),
    );
    const { server } = await renderApp({ records: { medications } });
    await pressButton(/^Mark given/);
    await pressButton(/^Mark given/);
    expect(server.listRecords("doses")).toHaveLength(1);
  });

  test("a missed dose is marked with the time it was really given", async () => {
    const { server } = await renderApp({ records: { medications: [DROPS] } });
    await pressButton("Mark given Ear drops");
    await pickValue("Time given", "2027-01-08T08:15");
    await pressButton("Mark given");
    expect(server.listRecords("doses")).toMatchObject([
      { status: "given", at: parseUtc("2027-01-08T08:15") },
    ]);
  });

  test("On time marks a missed dose at its due time", async () => {
    const { server } = await renderApp({ records: { medications: [DROPS] } });
    await pressButton("Mark given Ear drops");
    await selectOption("On time");
    await pressButton("Mark given");
    expect(server.listRecords("doses")).toMatchObject([{ at: parseUtc("2027-01-08T08:00") }]);
  });

  test("Given on a dose that is hours away says so before marking it", async () => {
    await openHealth({ records: { medications: [buildMedication({ times: ["20:00"], enteredAt: NOW })] } });
    await pressButton("Given Ear drops, 20:00");
    expect(screen.getByText("This dose isn’t due for another 8h 54m.")).toBeOnTheScreen();
  });

  test("a dose that two members marked names both", async () => {
    await openHealth({ records: TWICE_GIVEN_RECORDS });
    expect(screen.getByText("Given at 08:00 by you Given at 08:10 by Sam")).toBeOnTheScreen();
  });

  test("Today warns of a dose that two members marked", async () => {
    await renderApp({ records: TWICE_GIVEN_RECORDS });
    expect(screen.getByText("Twice?")).toBeOnTheScreen();
  });

  test("a dose stays given when one of two members undoes their mark", async () => {
    await openHealth({ records: TWICE_GIVEN_RECORDS });
    for (const name of [/Given at 08:00/, "Undo", "Done"]) await pressButton(name);
    expect(screen.getByText("Given at 08:10 by Sam")).toBeOnTheScreen();
  });

  test.each([
    [OWNER, true],
    [CAREGIVER, false],
  ])("only the owner can clear another member's mark (%#)", async (user, isExpected) => {
    await openHealth({ user, records: TWICE_GIVEN_RECORDS });
    await pressButton(/Given at 08:00/);
    expect(queryButton("Clear") !== null).toBe(isExpected);
  });

  test("a given dose appears in Log", async () => {
    await renderApp({ records: { medications: [DROPS], doses: [buildMark(DROPS, "2027-01-08T08:00")] } });
    await openTab("Log");
    expect(screen.getByTestId("timeline-entry")).toHaveTextContent(/08:00.*Ear drops/);
  });
});

describe("medications", () => {
  test("the form saves an interval schedule from its next dose", async () => {
    const { client } = await openHealth();
    await pressButton(/Medications/);
    await pressButton("Add medication");
    await fillField("Name", "Tablet");
    await fillField("Dose", "1 chew");
    await selectOption("Every few hours");
    await fillField("Every", " 8 ");
    await pickValue("Next dose", "2027-01-08T14:00");
    await pressButton("Save");
    expect(client.select(selectRecords, DOG_ID, "medications")).toMatchObject([
      { everyHours: 8, firstDoseAt: parseUtc("2027-01-08T14:00"), active: true },
    ]);
  });

  test("resuming an interval schedule asks for the next dose", async () => {
    await openHealth({
      records: {
        medications: [
          buildMedication({ scheduleKind: "everyDays", everyDays: 2, firstDoseAt: NOW, active: false }),
        ],
      },
    });
    for (const name of [/Medications/, /Ear drops/, "Resume"]) await pressButton(name);
    expect(queryButton("Next dose: Today, 11:15")).toBeOnTheScreen();
  });
});

describe("records", () => {
  test("recording the next shot settles an overdue one", async () => {
    await openHealth({ records: VACCINATION_RECORDS });
    expect(screen.getByText("Overdue")).toBeOnTheScreen();
    for (const name of [/DHPP/, "Record the next shot", "Save"]) await pressButton(name);
    expect([screen.queryByText("Overdue"), screen.queryAllByText(/^DHPP/).length]).toEqual([null, 2]);
  });

  test("marking an appointment done can be undone", async () => {
    await openHealth({ records: { appointments: [buildAppointment(NOW - DAY_MS)] } });
    await selectOption("Appointments");
    for (const name of ["Mark Booster done", "Undo"]) await pressButton(name);
    expect(screen.getByText("Did these happen?")).toBeOnTheScreen();
  });

  test("Health names the dog for a user who has two", async () => {
    const server = createHouseholdServer();
    server.putDog(buildDog({ id: "dog-juno", name: "Juno" }), [OWNER]);
    await openHealth({ server });
    expect(screen.getByText("Biscuit")).toBeOnTheScreen();
  });

  test("the vet's summary counts pad visits for a dog that uses a pad", async () => {
    const sharePdf = jest.fn();
    await openHealth({
      dogFields: { defaultPottyLocation: "inside" },
      records: { entries: [buildEntry("pee", NOW, { location: "inside" })] },
      services: { sharePdf },
    });
    for (const name of ["Summary for the vet", "Share PDF"]) await pressButton(name);
    expect(sharePdf.mock.lastCall[0].html).toContain("On target, counting the pad");
  });

  test("a caregiver opens a record read-only", async () => {
    await openHealth({ user: CAREGIVER, records: VACCINATION_RECORDS });
    await pressButton(/DHPP/);
    expect(screen.getByText("Only the owner can change this.")).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  const renderWithoutPermission = () =>
    renderApp({
      records: { appointments: [buildAppointment(NOW + DAY_MS)] },
      services: { notifier: createFakeNotifier({ permission: "denied" }) },
    });

  test("the Next strip shows an appointment without notification permission", async () => {
    await renderWithoutPermission();
    expect(screen.getByText("Tomorrow, 11:06")).toBeOnTheScreen();
  });

  test("Settings offers to enable denied notifications", async () => {
    const { services } = await renderWithoutPermission();
    await pressButton("Settings");
    await pressButton("Open settings");
    expect(services.openAppSettings).toHaveBeenCalled();
  });

  test("a tapped dose notification switches to its dog and opens that dose", async () => {
    const server = createHouseholdServer();
    server.putDog(buildDog({ id: "dog-juno", name: "Juno" }), [OWNER]);
    server.putRecord({
      dogId: "dog-juno",
      collection: "medications",
      record: { ...DROPS, dogId: "dog-juno" },
    });
    const { notifier } = (await renderApp({ server })).services;
    await act(() => notifier.tapNotification([...notifier.scheduled.keys()][0]));
    expect(screen.getByText("2 drops · due tomorrow at 08:00")).toBeOnTheScreen();
  });

  test("the notification that launched the app opens its record", async () => {
    const appointment = buildAppointment(NOW + DAY_MS);
    const subscribeToTaps = (onTap) => {
      onTap(`appointment/${DOG_ID}/${appointment.id}/`);
    };
    await renderApp({
      records: { appointments: [appointment] },
      services: { notifier: { ...createFakeNotifier(), subscribeToTaps } },
    });
    expect(screen.getByDisplayValue("Booster")).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { NOW } from "../fakes/createTestClient";
import { buildAppointment, buildMedication } from "../fakes/medicationBuilders";
import { DOG_ID, parseUtc } from "../fakes/recordBuilders";
import { pressButton, queryButton, renderApp } from "./support";

const MEDICATION = buildMedication({ times: ["08:00"], enteredAt: parseUtc("2027-01-08T07:00") });
const APPOINTMENT = buildAppointment(NOW);

const queryModals = () => screen.container.queryAll((element) => element.type === "Modal");

async function openDoseSheet() {
  const app = await renderApp({ records: { medications: [MEDICATION], appointments: [APPOINTMENT] } });
  await pressButton("Mark given Ear drops");
  return app;
}

test("a picker opened from a sheet presents no second Modal", async () => {
  await openDoseSheet();
  await pressButton(/^Time given/);
  expect(screen.getByTestId("picker")).toBeOnTheScreen();
  expect(queryModals()).toHaveLength(1);
});

test("the system's back action closes a sheet", async () => {
  await openDoseSheet();
  await fireEvent(queryModals()[0], "requestClose");
  expect(queryButton("Skip")).toBeNull();
});

test("a sheet does not cover the screen that a notification opens", async () => {
  const { services } = await openDoseSheet();
  await act(() => services.notifier.tapNotification(`appointment/${DOG_ID}/${APPOINTMENT.id}/`));
  expect(queryModals()).toHaveLength(0);
});

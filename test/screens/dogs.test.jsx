import { screen } from "@testing-library/react-native";
import { ServiceError } from "@/features/errors/ServiceError";
import { selectDogPhoto, selectSelectedDog } from "@/store/selectors/dogSelectors";
import { createFakeServer } from "../fakes/createFakeServer";
import { fillField, pickValue, pressButton, renderApp, selectOption } from "./support";

async function openNewDogForm(services) {
  const { client } = await renderApp({ server: createFakeServer(), services });
  await pressButton("Add dog");
  await fillField("Name", " Juno ");
  return client;
}

test("saving a new dog opens its Today", async () => {
  await openNewDogForm();
  await pickValue("Birth date", "2026-10-01T00:15");
  await pressButton("Save");
  expect(screen.getByLabelText("Juno, 14 weeks. Switch dog")).toBeOnTheScreen();
});

test("a weight in pounds is stored in kilograms", async () => {
  const client = await openNewDogForm();
  await fillField("Weight", "10,0");
  await selectOption("lb");
  await pressButton("Save");
  expect(client.select(selectSelectedDog).weightKg).toBeCloseTo(4.536);
});

test("a picked photo is saved with the dog", async () => {
  const client = await openNewDogForm({ pickPhoto: async () => "cGhvdG8=" });
  await pressButton("Library");
  await pressButton("Save");
  expect(client.select(selectDogPhoto, client.select(selectSelectedDog).id)).toBe("cGhvdG8=");
});

test("a camera refusal says why the camera is needed", async () => {
  await openNewDogForm({ pickPhoto: () => Promise.reject(new ServiceError("camera-denied", "Denied")) });
  await pressButton("Camera");
  expect(screen.getByText(/needs the camera/)).toBeOnTheScreen();
});

test("the potty routine saves the interval and the default location", async () => {
  const { client } = await renderApp();
  await pressButton("Settings");
  await pressButton(/Potty routine/);
  await selectOption("90 min");
  await selectOption("Inside, on a pad");
  await pressButton("Save");
  expect(client.select(selectSelectedDog)).toMatchObject({
    pottyIntervalMin: 90,
    defaultPottyLocation: "inside",
  });
});

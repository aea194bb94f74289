import { range } from "d3-array";
import { DAY_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { selectDog, selectDogs } from "@/store/selectors/dogSelectors";
import { selectLostDogNames, selectOutboxItems } from "@/store/selectors/syncSelectors";
import { signInWithPassword } from "@/store/thunks/accountThunks";
import { createDog, deleteDog, updateDog } from "@/store/thunks/dogThunks";
import { logEntry, updateEntry } from "@/store/thunks/entryThunks";
import { leaveDog, removeMember } from "@/store/thunks/memberThunks";
import { signOut } from "@/store/thunks/sessionThunks";
import { TEST_PASSWORD } from "../../../dev/seed/testLogins";
import { NOW, waitUntil } from "../../fakes/createTestClient";
import { createUser, readServerDocument, readServerRecords } from "../../fakes/emulatorFixtures";
import { buildEntry } from "../../fakes/recordBuilders";
import { launchClient, launchHousehold, loseNextAcknowledgement, syncClients } from "./support";

/** Leaves the client with pushes only, so that no listener can resolve a conflict first. */
async function disableListeners(client) {
  const subscribe = () => () => {};
  Object.assign(client.services.database, { subscribeToDogs: subscribe, subscribeToRecords: subscribe });
  await client.relaunch();
}

test("a stale edit that the rules refuse gives way to the newer copy", async () => {
  const { dog, ownerClient, caregiverClient, bothClients } = await launchHousehold();
  const entry = caregiverClient.dispatch(logEntry({ dogId: dog.id, type: "note" }));
  await syncClients(bothClients, dog.id);
  await disableListeners(caregiverClient);
  ownerClient.now += MINUTE_MS;
  ownerClient.dispatch(updateEntry(entry, { note: "Newer" }));
  await ownerClient.waitUntilSynced();

  caregiverClient.dispatch(updateEntry(entry, { note: "Stale" }));
  await caregiverClient.waitUntilSynced();
  expect(caregiverClient.getEntries(dog.id)).toMatchObject([{ note: "Newer" }]);
});

test("a write whose acknowledgement is lost is stored once and stops pending", async () => {
  const { dog, ownerClient } = await launchHousehold();
  await disableListeners(ownerClient);
  loseNextAcknowledgement(ownerClient);
  const entry = ownerClient.dispatch(logEntry({ dogId: dog.id, type: "pee" }));
  await waitUntil(() => ownerClient.select(selectOutboxItems)[0].tries === 1);
  await syncClients([ownerClient], dog.id);
  expect(await readServerRecords(dog.id, "entries")).toEqual([entry]);
});

test("a dog that is added, renamed and logged for over ten offline days syncs on reconnect", async () => {
  const client = await launchClient(await createUser("Alex"));
  client.setOnline(false);
  client.now = Date.now() - 10 * DAY_MS;
  const dog = client.dispatch(createDog({ name: "Puppy" }));
  client.dispatch(updateDog(dog.id, { name: "Pip" }));
  for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) {
    client.dispatch(logEntry({ dogId: dog.id, type: "pee" }));
    client.now += DAY_MS;
    await client.relaunch();
  }
  await syncClients([client], dog.id);
  expect(await readServerDocument(`dogs/${dog.id}`)).toMatchObject({ name: "Pip" });
  expect(await readServerRecords(dog.id, "entries")).toHaveLength(10);
});

test("the edited note of a 30-day-old entry reaches the other member", async () => {
  const { dog, ownerClient, caregiverClient, bothClients } = await launchHousehold({
    records: { entries: [buildEntry("pee", NOW - 30 * DAY_MS)] },
  });
  ownerClient.dispatch(updateEntry(ownerClient.getEntries(dog.id)[0], { note: "Edited" }));
  await syncClients(bothClients, dog.id);
  expect(caregiverClient.getEntries(dog.id)).toMatchObject([{ note: "Edited" }]);
});

test("a new entry reaches a phone whose first download was large", async () => {
  const entries = range(1100).map((index) => buildEntry("pee", NOW, { updatedAt: (index + 1) * DAY_MS }));
  const { dog, ownerClient, caregiverClient, bothClients } = await launchHousehold({ records: { entries } });
  ownerClient.dispatch(logEntry({ dogId: dog.id, type: "meal" }));
  await syncClients(bothClients, dog.id);
  expect(caregiverClient.getEntries(dog.id)).toHaveLength(1101);
});

test("a removed caregiver's refused write wipes the dog", async () => {
  const { dog, caregiver, ownerClient, caregiverClient } = await launchHousehold();
  await disableListeners(caregiverClient);
  await ownerClient.dispatch(removeMember(dog.id, caregiver.id));
  caregiverClient.dispatch(logEntry({ dogId: dog.id, type: "pee" }));
  await caregiverClient.waitUntilSynced();
  expect(caregiverClient.store.getState().records).toEqual({});
});

test("a dog deleted offline is wiped from the caregiver's phone after the owner's restart and reconnect", async () => {
  const { dog, ownerClient, caregiverClient } = await launchHousehold();
  ownerClient.setOnline(false);
  ownerClient.dispatch(deleteDog(dog.id));
  await ownerClient.relaunch();
  ownerClient.setOnline(true);
  await waitUntil(() => !caregiverClient.select(selectDog, dog.id));
  expect(caregiverClient.select(selectLostDogNames)).toEqual(["Biscuit"]);
});

test("leaving wipes the dog", async () => {
  const { dog, caregiverClient } = await launchHousehold();
  await caregiverClient.dispatch(leaveDog(dog.id));
  expect(caregiverClient.select(selectDogs)).toEqual([]);
});

test("leaving shows no removal notice", async () => {
  const { dog, caregiverClient } = await launchHousehold();
  await caregiverClient.dispatch(leaveDog(dog.id));
  expect(caregiverClient.select(selectLostDogNames)).toEqual([]);
});

describe("a second user on the same phone", () => {
  async function switchUserWithUnsyncedPee() {
    const { dog, ownerClient: client } = await launchHousehold();
    client.setOnline(false);
    client.dispatch(logEntry({ dogId: dog.id, type: "pee" }));
    await client.dispatch(signOut());
    client.setOnline(true);
    const { email } = await createUser("Robin");
    await client.dispatch(signInWithPassword({ email, password: TEST_PASSWORD }));
    await client.waitUntilSynced();
    return { dog, client };
  }

  test("sees nothing of the first user's", async () => {
    const { client } = await switchUserWithUnsyncedPee();
    expect(client.store.getState().records).toEqual({});
  });

  test("sends nothing of the first user's", async () => {
    const { dog } = await switchUserWithUnsyncedPee();
    expect(await readServerRecords(dog.id, "entries")).toEqual([]);
  });
});

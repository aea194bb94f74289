import isEqual from "fast-deep-equal";
import { selectPartitions } from "@/store/selectors/recordSelectors";
import { connectToEmulators } from "../../fakes/connectToEmulators";
import { createTestClient, waitUntil } from "../../fakes/createTestClient";
import { createHousehold, readServerRecords } from "../../fakes/emulatorFixtures";
import { gateDatabase } from "./gateDatabase";

const clients = [];

afterEach(() => Promise.all(clients.splice(0).map((client) => client.stop())));

/** Launches the real store, sync engine and Firebase SDK as `user`. */
export async function launchClient(user) {
  const services = await connectToEmulators(user);
  const remoteServices = { ...services, database: gateDatabase(services.database) };
  const client = createTestClient({ user, remoteServices });
  clients.push(client);
  await client.launch();
  await client.waitUntilSynced();
  return client;
}

export async function launchHousehold(options) {
  const household = await createHousehold(options);
  const [ownerClient, caregiverClient] = await Promise.all([
    launchClient(household.owner),
    launchClient(household.caregiver),
  ]);
  return { ...household, ownerClient, caregiverClient, bothClients: [ownerClient, caregiverClient] };
}

function getLocalRecordsById(client, dogId, collection) {
  return Object.assign({}, ...Object.values(client.select(selectPartitions, dogId, collection)));
}

export async function readServerRecordsById(dogId, collection) {
  return Object.fromEntries(
    (await readServerRecords(dogId, collection)).map((record) => [record.id, record]),
  );
}

/** Reconnects the clients and waits until each holds exactly the server's records of the collections. */
export async function syncClients(syncingClients, dogId, collections = ["entries", "timerStops"]) {
  syncingClients.forEach((client) => client.setOnline(true));
  await Promise.all(syncingClients.map((client) => client.waitUntilSynced()));
  for (const collection of collections) {
    const serverRecords = await readServerRecordsById(dogId, collection);
    await waitUntil(() =>
      syncingClients.every((client) =>
        isEqual(getLocalRecordsById(client, dogId, collection), serverRecords),
      ),
    );
  }
}

/** Makes the client's next push reach the server and then fail, as when its acknowledgement is lost. */
export function loseNextAcknowledgement({ services: { database } }) {
  const { pushRecord } = database;
  database.pushRecord = async (write) => {
    database.pushRecord = pushRecord;
    await pushRecord(write);
    throw Object.assign(new Error("The acknowledgement was lost"), { code: "unavailable" });
  };
}

import { createHouseholdServer } from "../../fakes/createFakeServer";
import { createTestClient } from "../../fakes/createTestClient";
import { OWNER } from "../../fakes/recordBuilders";

const clients = [];

afterEach(() => Promise.all(clients.splice(0).map((client) => client.stop())));

export function launchClient({ server, user = OWNER, ...options }) {
  const client = createTestClient({ user, remoteServices: server.connectUser(user), ...options });
  clients.push(client);
  return client.launch();
}

/** Launches a client that has downloaded a fake server's household. */
export async function launchSyncedClient({ dogFields, records, ...options } = {}) {
  const server = createHouseholdServer({ dogFields, records });
  const client = await launchClient({ server, ...options });
  await client.waitUntilSynced();
  await client.flushWrites();
  return { client, server };
}

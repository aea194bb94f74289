import { setTimeout as waitMs } from "node:timers/promises";
import { range } from "d3-array";
import { randomLcg } from "d3-random";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/features/time/timeUnits";
import { selectCanEditEntry } from "@/store/selectors/entrySelectors";
import { selectLostDogNames, selectOutboxItems } from "@/store/selectors/syncSelectors";
import { logEntry, updateEntry } from "@/store/thunks/entryThunks";
import { stopTimer } from "@/store/thunks/timerThunks";
import { waitUntilListenersOpen } from "./gateDatabase";
import {
  launchClient,
  launchHousehold,
  loseNextAcknowledgement,
  readServerRecordsById,
  syncClients,
} from "./support";

const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 2);
const STEP_COUNT = 200;

function createSteps(dogId, pickItem) {
  function editEntry(client, getChanges) {
    const entry = pickItem(
      client.getEntries(dogId).filter((candidate) => client.select(selectCanEditEntry, candidate)),
    );
    if (entry) client.dispatch(updateEntry(entry, getChanges(entry)));
  }

  return [
    (client) => client.dispatch(logEntry({ dogId, type: pickItem(["pee", "meal", "note"]) })),
    (client) => client.dispatch(logEntry({ dogId, type: "crate" })),
    (client) => client.dispatch(stopTimer({ dogId, type: "crate" })),
    (client) => editEntry(client, () => ({ note: `Edited at ${client.now}` })),
    (client) => editEntry(client, (entry) => ({ startAt: entry.startAt - 35 * DAY_MS })),
    (client) => editEntry(client, () => ({ deleted: pickItem([true, false, false]) })),
    (client) => client.setOnline(false),
    (client) => client.setOnline(true),
    (client) => loseNextAcknowledgement(client),
    (client) => client.relaunch().then(waitUntilListenersOpen),
  ];
}

test.each(range(RUN_COUNT))(
  "three clients converge on the newest write of every entry (seed %i)",
  async (seed) => {
    const random = randomLcg(Math.abs(Math.sin(seed + 1)));
    const pickItem = (items) => items[Math.floor(random() * items.length)];
    const { dog, owner, bothClients } = await launchHousehold();
    const clients = [...bothClients, await launchClient(owner)];
    clients.forEach((client, index) => (client.now += (index - 1) * HOUR_MS));
    const steps = createSteps(dog.id, pickItem);
    const expectedEntries = {};

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const client = pickItem(clients);
      client.now += MINUTE_MS;
      const stepPromise = pickItem(steps)(client);
      for (const { collection, recordId, payload } of client.select(selectOutboxItems)) {
        if (collection === "entries")
          expectedEntries[recordId] = {
            updatedAt: Math.max(payload.updatedAt, expectedEntries[recordId]?.updatedAt ?? 0),
          };
      }
      await stepPromise;
      await waitMs(random() * 30);
    }

    await syncClients(clients, dog.id);
    expect(await readServerRecordsById(dog.id, "entries")).toMatchObject(expectedEntries);
    expect(clients.flatMap((client) => client.select(selectLostDogNames))).toEqual([]);
  },
);

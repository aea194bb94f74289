import { DOG_SUBCOLLECTIONS } from "@/features/records/collections";
import { selectIsDogOperationPending } from "@/store/selectors/syncSelectors";
import { dogListReceived } from "@/store/slices/sessionSlice";
import { wipeDog } from "@/store/thunks/dogThunks";
import { mergeRemoteRecords } from "@/store/thunks/syncThunks";
import { startCollectionListener } from "./startCollectionListener";
import { startListener } from "./startListener";
import { subscribeToChanges } from "./subscribeToChanges";

/** The dogs that this phone holds records of, without those that the server has not created yet. */
function selectSyncedDogIds(state) {
  return Object.keys(state.records).filter(
    (dogId) => !selectIsDogOperationPending(state, dogId, "createDog"),
  );
}

/** Listens to the user's dog list, and to every collection of each dog. */
export function startPulling({ store, services: { database }, userId }) {
  const listenersByDogId = new Map();
  let isStopped = false;

  async function wipeIfRemoved(dogId) {
    const isMember = await database.hasMembership({ dogId, userId });
    const isStillStored = !isStopped && dogId in store.getState().records;
    if (!isMember && isStillStored) store.dispatch(wipeDog(dogId, "accessLost"));
  }

  async function handleDogList({ records: dogs }) {
    for (const dog of dogs) {
      if (selectIsDogOperationPending(store.getState(), dog.id, "deleteDog")) continue;
      store.dispatch(mergeRemoteRecords({ dogId: dog.id, collection: "dogs", records: [dog] }));
    }
    store.dispatch(dogListReceived());
    const missingDogIds = selectSyncedDogIds(store.getState()).filter(
      (dogId) => !dogs.some((dog) => dog.id === dogId),
    );
    await Promise.all(missingDogIds.map(wipeIfRemoved));
  }

  function updateDogListeners() {
    const dogIds = selectSyncedDogIds(store.getState());
    for (const [dogId, listeners] of listenersByDogId) {
      if (dogIds.includes(dogId)) continue;
      listeners.forEach((listener) => listener.stop());
      listenersByDogId.delete(dogId);
    }
    for (const dogId of dogIds.filter((id) => !listenersByDogId.has(id))) {
      const listeners = DOG_SUBCOLLECTIONS.map((collection) =>
        startCollectionListener({
          store,
          database,
          dogId,
          collection,
          handleDenial: () => wipeIfRemoved(dogId),
        }),
      );
      listenersByDogId.set(dogId, listeners);
    }
  }

  const dogListListener = startListener({
    subscribe: (observer) => database.subscribeToDogs({ userId }, observer),
    handleData: handleDogList,
  });
  const getAllListeners = () => [dogListListener, ...listenersByDogId.values()].flat();
  const unsubscribe = subscribeToChanges(
    store,
    (state) => [selectSyncedDogIds(state).join()],
    updateDogListeners,
  );
  updateDogListeners();

  return {
    retryNow: () => getAllListeners().forEach((listener) => listener.retryNow()),
    stop() {
      isStopped = true;
      unsubscribe();
      getAllListeners().forEach((listener) => listener.stop());
    },
  };
}

import { dogCreated, dogWiped } from "@/store/actions";
import { selectDog } from "@/store/selectors/dogSelectors";
import { selectUserId } from "@/store/selectors/sessionSelectors";
import { saveRecord } from "./recordThunks";

const DEFAULT_PROFILE = {
  birthDate: null,
  breed: null,
  sex: "unknown",
  weightKg: null,
  pottyIntervalMin: 120,
  defaultPottyLocation: "outside",
  careNotes: null,
};

/** Adds the dog on this phone and queues its creation on the server. Returns the dog. */
export function createDog(profile) {
  return (dispatch, getState, { createId, getNow }) => {
    const ownerId = selectUserId(getState());
    const now = getNow();
    const dog = {
      ...DEFAULT_PROFILE,
      ...profile,
      id: createId(),
      ownerId,
      memberIds: [ownerId],
      createdAt: now,
      updatedAt: now,
      deleted: false,
    };
    dispatch(dogCreated(dog));
    return dog;
  };
}

export function updateDog(dogId, changes) {
  return saveRecord({ dogId, collection: "dogs", fields: { ...changes, id: dogId } });
}

/** reason is one of the dogWiped action's reasons. */
export function wipeDog(dogId, reason) {
  return (dispatch, getState) => {
    dispatch(dogWiped({ dogId, dog: selectDog(getState(), dogId), reason }));
  };
}

/** Removes the dog from this phone and queues its deletion on the server. */
export function deleteDog(dogId) {
  return wipeDog(dogId, "deleted");
}

/** A null jpegBase64 removes the photo. */
export function saveDogPhoto(dogId, jpegBase64) {
  return saveRecord({ dogId, collection: "photo", fields: { id: "current", jpegBase64 } });
}

import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { SINGLE_PARTITION_KEY } from "@/features/records/collections";
import { getLiveRecords, selectRecord, selectRecords } from "./recordSelectors";
import { selectSelectedDogId, selectUserId } from "./sessionSelectors";

export function selectDog(state, dogId) {
  return selectRecord(state, dogId, "dogs", dogId);
}

export function selectSelectedDog(state) {
  return selectDog(state, selectSelectedDogId(state));
}

/** Returns the user's dogs, oldest profile first. The array keeps its identity until a profile changes. */
export const selectDogs = createSelector(
  [(state) => state.records],
  (records) =>
    Object.values(records)
      .flatMap((collections) => getLiveRecords(collections.dogs?.[SINGLE_PARTITION_KEY]))
      .sort((first, second) => first.createdAt - second.createdAt),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectIsOwner(state, dogId) {
  return selectDog(state, dogId)?.ownerId === selectUserId(state);
}

/** Returns "You", the member's display name, or "Former member". */
export function selectMemberName(state, dogId, userId) {
  if (userId === selectUserId(state)) return "You";
  return selectRecord(state, dogId, "members", userId)?.displayName ?? "Former member";
}

/** Returns the dog's photo as base64 JPEG, or null. */
export function selectDogPhoto(state, dogId) {
  return selectRecord(state, dogId, "photo", "current")?.jpegBase64 ?? null;
}

/** (state, dogId): the members other than the owner. */
export const selectCaregivers = createSelector(
  [(state, dogId) => selectRecords(state, dogId, "members")],
  (members) => members.filter((member) => member.role === "caregiver"),
);

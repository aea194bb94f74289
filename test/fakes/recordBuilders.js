import { createEntryFields, getDefaultLocation } from "@/features/entries/createEntryFields";

export const DOG_ID = "dog-biscuit";
export const OWNER = { id: "user-owner", email: "owner@example.com", displayName: "Alex" };
export const CAREGIVER = { id: "user-caregiver", email: "caregiver@example.com", displayName: "Sam" };

let recordCount = 0;

/** Parses "2027-01-08T10:00" as a UTC instant. */
export function parseUtc(dateTime) {
  return Date.parse(`${dateTime}Z`);
}

export function buildDog(fields) {
  return {
    id: DOG_ID,
    name: "Biscuit",
    birthDate: null,
    breed: null,
    sex: "unknown",
    weightKg: null,
    pottyIntervalMin: 120,
    defaultPottyLocation: "outside",
    careNotes: null,
    ownerId: OWNER.id,
    memberIds: [OWNER.id, CAREGIVER.id],
    createdAt: 1,
    updatedAt: 1,
    deleted: false,
    ...fields,
  };
}

export function buildMember({ id, displayName }, role, dogId = DOG_ID) {
  return { id, dogId, userId: id, role, displayName, joinedAt: 1, updatedAt: 1 };
}

/** Adds the fields that every record under a dog has. */
export function buildRecord(fields) {
  recordCount += 1;
  return {
    id: `record-${recordCount}`,
    dogId: DOG_ID,
    authorId: OWNER.id,
    updatedAt: 1,
    deleted: false,
    ...fields,
  };
}

export function buildEntry(type, startAt, fields) {
  return buildRecord(
    createEntryFields({ type, startAt, location: getDefaultLocation(type, "outside"), ...fields }),
  );
}

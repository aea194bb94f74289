import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { RECORD_KINDS } from "./recordKinds";

const OPERATION_LABELS = { createDog: "New dog", deleteDog: "Dog deleted" };

/** Returns { label, icon, color } for an unsynced change. */
export function describeOutboxItem({ op, collection, payload }) {
  const kind = collection === "entries" ? ENTRY_TYPES[payload.type] : RECORD_KINDS[collection];
  return { ...kind, label: OPERATION_LABELS[op] ?? (op === "delete" ? `${kind.label} deleted` : kind.label) };
}

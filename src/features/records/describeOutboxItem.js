import { ENTRY_TYPES, LOG_TYPES } from "@/features/entries/entryTypes";

const RECORD_KINDS = {
  dogs: { label: "Profile", icon: "dog", color: "poop" },
  photo: { label: "Photo", icon: "camera", color: "poop" },
  timerStops: { label: "Timer stop", icon: "stop", color: "crate" },
  doses: { ...LOG_TYPES.dose, label: "Dose" },
  medications: LOG_TYPES.dose,
  vaccinations: { label: "Vaccination", icon: "needle", color: "vaccination" },
  records: { label: "Medical record", icon: "clipboard-pulse-outline", color: "primary" },
  appointments: { label: "Appointment", icon: "stethoscope", color: "appointment" },
  cgc: { label: "Good citizen progress", icon: "medal", color: "primary" },
};
const OPERATION_LABELS = { createDog: "New dog", deleteDog: "Dog deleted" };

/** Returns { label, icon, color } for an unsynced change. */
export function describeOutboxItem({ op, collection, payload }) {
  const kind = collection === "entries" ? ENTRY_TYPES[payload.type] : RECORD_KINDS[collection];
  return { ...kind, label: OPERATION_LABELS[op] ?? (op === "delete" ? `${kind.label} deleted` : kind.label) };
}

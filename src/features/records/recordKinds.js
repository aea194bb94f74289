import { LOG_TYPES } from "@/features/entries/entryTypes";

/** The label, icon and theme colour of each collection other than entries. */
export const RECORD_KINDS = {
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

import { least, sort } from "d3-array";
import { number, object } from "yup";
import { createIntegerSchema } from "@/features/forms/numberSchemas";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/features/forms/textSchemas";
import { formatDuration } from "@/features/time/formatDuration";
import { MINUTE_MS, MINUTES_PER_DAY } from "@/features/time/timeUnits";
import { formatCount } from "@/utils/text";

export const APPOINTMENT_STATUS_LABELS = { upcoming: "Upcoming", done: "Done", cancelled: "Cancelled" };

export function isAhead(appointment, now) {
  return appointment.status === "upcoming" && appointment.at >= now;
}

export function findNextAppointment(appointments, now) {
  return (
    least(
      appointments.filter((appointment) => isAhead(appointment, now)),
      (appointment) => appointment.at,
    ) ?? null
  );
}

/** `unconfirmed` are those whose time has passed while their status is still upcoming. */
export function groupAppointments(appointments, now) {
  const sortedAppointments = sort(appointments, (appointment) => appointment.at);
  return {
    unconfirmed: sortedAppointments.filter(({ status, at }) => status === "upcoming" && at < now),
    upcoming: sortedAppointments.filter((appointment) => isAhead(appointment, now)),
    past: sortedAppointments.filter(({ status }) => status !== "upcoming").reverse(),
  };
}

/** "30 min", "2 hours" or "1 day". */
export function formatReminderOffset(minuteCount) {
  if (minuteCount % MINUTES_PER_DAY === 0) return formatCount(minuteCount / MINUTES_PER_DAY, "day");
  return minuteCount % 60 === 0
    ? formatCount(minuteCount / 60, "hour")
    : formatDuration(minuteCount * MINUTE_MS);
}

export function describeReminderOffset(minuteCount) {
  return minuteCount === 0 ? "At the time" : `${formatReminderOffset(minuteCount)} before`;
}

export const appointmentSchema = object({
  reason: createRequiredTextSchema(120, "Say what the visit is for."),
  at: number().required("Pick the date and time."),
  clinic: createOptionalTextSchema(80),
  remindMinBefore: createIntegerSchema(0, 2880),
});

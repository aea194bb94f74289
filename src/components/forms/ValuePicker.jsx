import { getInstant, getLocalDate, getLocalTime } from "@/features/time/calendar";
import { MINUTE_MS } from "@/features/time/timeUnits";
import { useCalendar, useNow } from "@/hooks/useClock";
import { PickerDialog } from "./PickerDialog";

const CONVERTERS = {
  date: {
    convertToInstant: (date, { timeZone }) => getInstant(date, "12:00", timeZone),
    convertToValue: (at, { timeZone }) => getLocalDate(at, timeZone),
  },
  time: {
    // Any date without a daylight-saving transition serves, so that every time of day exists.
    convertToInstant: (time, { timeZone }) => getInstant("2025-01-15", time, timeZone),
    convertToValue: (at, { timeZone }) => getLocalTime(at, timeZone),
  },
  datetime: {
    convertToInstant: (at) => at,
    convertToValue: (at) => Math.floor(at / MINUTE_MS) * MINUTE_MS,
  },
};

/**
 * The system's picker for the app's value types: "yyyy-MM-dd" in mode "date", "HH:mm" in mode "time", and
 * epoch milliseconds in mode "datetime". minDate and maxDate are "yyyy-MM-dd". It closes after a pick.
 */
export function ValuePicker({ title, mode, value, minDate, maxDate, onPick, onClose }) {
  const calendar = useCalendar();
  const now = useNow();
  const { convertToInstant, convertToValue } = CONVERTERS[mode];
  const minAt = minDate ? getInstant(minDate, "00:00", calendar.timeZone) : -Infinity;
  const maxAt = maxDate ? getInstant(maxDate, "23:59", calendar.timeZone) : Infinity;
  const initialAt = value ? convertToInstant(value, calendar) : now;

  function handleConfirm(pickedDate) {
    onClose();
    onPick(convertToValue(pickedDate.getTime(), calendar));
  }

  return (
    <PickerDialog
      title={title}
      mode={mode}
      initialValue={new Date(Math.min(Math.max(initialAt, minAt), maxAt))}
      minimumDate={minDate ? new Date(minAt) : undefined}
      maximumDate={maxDate ? new Date(maxAt) : undefined}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

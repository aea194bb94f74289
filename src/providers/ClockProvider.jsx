import { useContext, useMemo } from "react";
import { getDay, getLocalDate } from "@/features/time/calendar";
import { createFormatter } from "@/features/time/createFormatter";
import { SECOND_MS } from "@/features/time/timeUnits";
import { CalendarContext, NowContext, ServicesContext } from "./contexts";
import { useClockTick } from "./useClockTick";

const TICK_INTERVAL_MS = 20 * SECOND_MS;

export function ClockProvider({ children }) {
  const { getLocaleSettings } = useContext(ServicesContext);
  const now = useClockTick({ intervalMs: TICK_INTERVAL_MS });
  // Read on each tick, because the time zone and clock format can change while the app runs.
  const { timeZone, is24HourClock, isMonthFirst, decimalSeparator, weightUnit } = getLocaleSettings();
  const todayDate = getLocalDate(now, timeZone);

  const calendar = useMemo(
    () => ({
      timeZone,
      today: getDay(todayDate, timeZone),
      localeWeightUnit: weightUnit,
      formatter: createFormatter({ timeZone, todayDate, is24HourClock, isMonthFirst, decimalSeparator }),
    }),
    [timeZone, todayDate, is24HourClock, isMonthFirst, decimalSeparator, weightUnit],
  );

  return (
    <CalendarContext value={calendar}>
      <NowContext value={now}>{children}</NowContext>
    </CalendarContext>
  );
}

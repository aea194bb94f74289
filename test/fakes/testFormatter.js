import { createFormatter } from "@/features/time/createFormatter";

export const LOCALE_SETTINGS = {
  timeZone: "UTC",
  is24HourClock: true,
  isMonthFirst: false,
  decimalSeparator: ".",
  weightUnit: "kg",
};

export const formatter = createFormatter({ ...LOCALE_SETTINGS, todayDate: "2027-01-08" });

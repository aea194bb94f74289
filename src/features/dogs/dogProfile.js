import { differenceInMonths } from "date-fns/differenceInMonths";
import { parseISO } from "date-fns/parseISO";
import { countDaysBetween } from "@/features/time/calendar";
import { createOptions } from "@/utils/createOptions";
import { formatCount } from "@/utils/text";

export const SEX_LABELS = { female: "Female", male: "Male", unknown: "Unknown" };
export const WEIGHT_UNIT_OPTIONS = createOptions({ kg: "kg", lb: "lb" });
const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };

export function convertToKg(weight, unit) {
  return weight * KG_PER_UNIT[unit];
}

export function convertFromKg(weightKg, unit) {
  return weightKg / KG_PER_UNIT[unit];
}

export function formatWeight(weightKg, unit, formatter) {
  return weightKg && `${formatter.formatNumber(convertFromKg(weightKg, unit))} ${unit}`;
}

/** Days for the first two weeks, weeks up to six months, months up to two years, then years. */
export function formatAge(birthDate, todayDate) {
  if (!birthDate) return null;
  const dayCount = Math.max(0, countDaysBetween(birthDate, todayDate));
  const monthCount = differenceInMonths(parseISO(todayDate), parseISO(birthDate));
  if (dayCount < 14) return formatCount(dayCount, "day");
  if (monthCount < 6) return formatCount(Math.floor(dayCount / 7), "week");
  if (monthCount < 24) return formatCount(monthCount, "month");
  return formatCount(Math.floor(monthCount / 12), "year");
}

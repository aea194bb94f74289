import { getCalendars, getLocales } from "expo-localization";

/** Formats 22 November in the locale and reports whether the month comes first. */
function isMonthFirstLocale(languageTag) {
  const dateText = new Intl.DateTimeFormat(languageTag, { month: "numeric", day: "numeric" }).format(
    new Date(2000, 10, 22),
  );
  return dateText.indexOf("11") < dateText.indexOf("22");
}

export function getLocaleSettings() {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    timeZone: calendar.timeZone,
    is24HourClock: calendar.uses24hourClock,
    isMonthFirst: isMonthFirstLocale(locale.languageTag),
    decimalSeparator: locale.decimalSeparator ?? ".",
    weightUnit: locale.measurementSystem === "us" ? "lb" : "kg",
  };
}

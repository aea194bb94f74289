const MAX_DAY_LABEL_COUNT = 5;

/** Returns [{ index, text }] for a row of days: each weekday for one week, and a few dates for more. */
export function getDayLabels(days, formatter) {
  if (days.length <= 7)
    return days.map((day, index) => ({ index, text: formatter.formatDate(day.date, "weekday") }));
  const step = days.length / MAX_DAY_LABEL_COUNT;
  return Array.from({ length: MAX_DAY_LABEL_COUNT }, (_, labelIndex) => {
    const index = Math.floor((labelIndex + 0.5) * step);
    return { index, text: formatter.formatDate(days[index].date) };
  });
}

import { View } from "react-native";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { addCalendarDays, countDaysBetween } from "@/features/time/calendar";
import { useCalendar } from "@/hooks/useClock";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

const DAY_COUNT = 7;

/** The last seven days. An earlier selection moves to the middle, so that its neighbours are one tap away. */
export function WeekStrip({ selectedDate, onSelectDate }) {
  const styles = useStyles();
  const { today, formatter } = useCalendar();
  const isRecent = countDaysBetween(selectedDate, today.date) < DAY_COUNT - 1;
  const lastDate = isRecent ? today.date : addCalendarDays(selectedDate, 3);
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    addCalendarDays(lastDate, index + 1 - DAY_COUNT),
  );

  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        const color = isSelected ? "onPrimary" : "text";
        return (
          <AppPressable
            key={date}
            role="radio"
            aria-label={formatter.formatDate(date, "long")}
            aria-checked={isSelected}
            onPress={() => onSelectDate(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText variant="caption" color={color} isCompact>
              {formatter.formatDate(date, "weekday")}
            </AppText>
            <AppText variant="cardTitle" color={color} isCompact>
              {formatter.formatDate(date, "dayOfMonth")}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexDirection: "row", gap: 4 },
  day: {
    flex: 1,
    minHeight: 50,
    borderRadius: RADIUS.largeButton,
    alignItems: "center",
    justifyContent: "center",
  },
  selectedDay: { backgroundColor: colors.primary },
}));

import { useNavigation } from "@react-navigation/native";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { describeActivePattern, describeTriggerPattern } from "@/features/insights/describeInsights";
import { useCalendar, useNow } from "@/hooks/useClock";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { ROUTES } from "@/navigation/routeNames";
import { selectTodayHint } from "@/store/selectors/insightSelectors";

function describeWindow({ startAt, endAt, isNight }, formatter) {
  return `${isNight ? "At night, often" : "Often goes"} ${formatter.formatTime(startAt)} to ${formatter.formatTime(endAt)}`;
}

/** The learned window, or the pattern that applies right now. */
export function HabitHint({ dogId }) {
  const navigation = useNavigation();
  const now = useNow();
  const calendar = useCalendar();
  const hint = useFocusedSelector((state) => selectTodayHint(state, dogId, calendar, now));
  if (!hint) return null;

  function openEvidence() {
    if (hint.pattern) navigation.navigate(ROUTES.evidence, describeTriggerPattern(hint.pattern));
    else navigation.navigate(ROUTES.trends, { section: "habits" });
  }

  return (
    <AppPressable isWide hitSlop={{ top: 14, bottom: 14 }} onPress={openEvidence}>
      <AppText
        variant={hint.pattern ? "control" : "secondary"}
        color={hint.pattern ? "primary" : "textSecondary"}
      >
        {hint.pattern ? describeActivePattern(hint.pattern) : describeWindow(hint.window, calendar.formatter)}
      </AppText>
    </AppPressable>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useMemo } from "react";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { describeActivePattern, describeTriggerPattern } from "@/features/insights/describeInsights";
import { findTriggerPatterns } from "@/features/insights/findTriggerPatterns";
import { getTodayHint } from "@/features/insights/getTodayHint";
import { HISTORY_DAY_COUNT } from "@/features/insights/predictNextPee";
import { useCalendar, useNow } from "@/hooks/useClock";
import { useRecentEntries } from "@/hooks/useRecentEntries";
import { ROUTES } from "@/navigation/routeNames";

function describeWindow({ startAt, endAt, isNight }, formatter) {
  return `${isNight ? "At night, often" : "Often goes"} ${formatter.formatTime(startAt)} to ${formatter.formatTime(endAt)}`;
}

/** The learned window, or the pattern that applies right now. */
export function HabitHint({ dogId }) {
  const navigation = useNavigation();
  const now = useNow();
  const { timeZone, formatter } = useCalendar();
  // Deferred, so that a quick log's toast is on screen before the patterns are recomputed.
  const entries = useDeferredValue(useRecentEntries(dogId, HISTORY_DAY_COUNT).entries);
  const patterns = useMemo(() => findTriggerPatterns({ entries, timeZone }), [entries, timeZone]);
  const hint = useMemo(
    () => getTodayHint({ entries, patterns, now, timeZone }),
    [entries, now, patterns, timeZone],
  );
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
        {hint.pattern ? describeActivePattern(hint.pattern) : describeWindow(hint.window, formatter)}
      </AppText>
    </AppPressable>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { Card } from "@/components/ui/Card";
import { StatStrip } from "@/components/ui/StatStrip";
import { formatTimeSince } from "@/features/time/formatDuration";
import { useNow } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";
import { selectLatestEntry } from "@/store/selectors/entrySelectors";
import { selectLastPottyAt } from "@/store/selectors/pottySelectors";
import { selectCurrentTimer } from "@/store/selectors/timerSelectors";

export function LastStrip({ dogId }) {
  const navigation = useNavigation();
  const now = useNow();
  const lastPottyAt = useSelector((state) => selectLastPottyAt(state, dogId));
  const meal = useSelector((state) => selectLatestEntry(state, dogId, "meal"));
  const walk = useSelector((state) => selectCurrentTimer(state, dogId, "walk"));
  const crate = useSelector((state) => selectCurrentTimer(state, dogId, "crate"));
  const openLog = (type) => navigation.navigate(ROUTES.log, { type });
  const openTimer = (type) => navigation.navigate(ROUTES.timer, { type });
  const formatSinceEnd = (timer, runningText) =>
    timer?.endAt === null ? runningText : formatTimeSince(timer?.endAt, now);

  return (
    <Card>
      <StatStrip
        stats={[
          { label: "Last potty", value: formatTimeSince(lastPottyAt, now), onPress: () => openLog(null) },
          { label: "Last meal", value: formatTimeSince(meal?.startAt, now), onPress: () => openLog("meal") },
          { label: "Last walk", value: formatSinceEnd(walk, "Walking"), onPress: () => openTimer("walk") },
          {
            label: "Crate exit",
            value: formatSinceEnd(crate, "In crate"),
            onPress: () => openTimer("crate"),
          },
        ]}
      />
    </Card>
  );
}

import { StatStrip } from "@/components/ui/StatStrip";
import { summarizeDay } from "@/features/entries/summarizeDay";
import { formatDuration } from "@/features/time/formatDuration";
import { useNow } from "@/hooks/useClock";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { selectEntriesInRange } from "@/store/selectors/entrySelectors";

export function DayTotals({ dog, day }) {
  const now = useNow();
  const entries = useFocusedSelector((state) => selectEntriesInRange(state, dog.id, day.startAt, day.endAt));
  const { outsideCount, insideCount, accidentCount, mealCount, walkMs, crateMs } = summarizeDay({
    entries,
    day,
    now,
  });
  return (
    <StatStrip
      stats={[
        dog.defaultPottyLocation === "inside"
          ? { label: "On target", value: outsideCount + insideCount }
          : { label: "Outside", value: outsideCount },
        { label: "Accidents", value: accidentCount },
        { label: "Walked", value: formatDuration(walkMs) },
        crateMs > 0
          ? { label: "Crate", value: formatDuration(crateMs) }
          : { label: "Meals", value: mealCount },
      ]}
    />
  );
}

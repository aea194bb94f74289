import { useMemo, useState } from "react";
import { DownloadProgressCard } from "@/components/sync/DownloadProgressCard";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { ChipGroup } from "@/components/ui/Chip";
import { Screen } from "@/components/ui/Screen";
import { PageHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import {
  createTrendPeriods,
  MIN_LOGGED_DAY_COUNT,
  RANGE_OPTIONS,
} from "@/features/trends/createTrendPeriods";
import { useDog, useIsDogLoading } from "@/hooks/useDog";
import { useRecentEntries } from "@/hooks/useRecentEntries";
import { useIsLargeText } from "@/hooks/useWindowLayout";
import { createOptions } from "@/utils/createOptions";
import { ActivitySection } from "./ActivitySection";
import { HabitsSection } from "./HabitsSection";
import { NotEnoughData } from "./NotEnoughData";
import { PottySection } from "./PottySection";
import { TrainingSection } from "./TrainingSection";

const SECTIONS = {
  potty: PottySection,
  habits: HabitsSection,
  activity: ActivitySection,
  training: TrainingSection,
};
const SECTION_OPTIONS = createOptions({
  potty: "Potty",
  habits: "Habits",
  activity: "Activity",
  training: "Training",
});

function TrendsContent({ dog, section, dayCount }) {
  const { days, entries } = useRecentEntries(dog.id, 2 * dayCount);
  const periods = useMemo(() => createTrendPeriods({ entries, days }), [days, entries]);
  const { loggedDayCount } = periods.current;
  const Section = SECTIONS[section];
  // Potty shows its success rate whatever the amount of data.
  if (section !== "potty" && loggedDayCount < MIN_LOGGED_DAY_COUNT)
    return <NotEnoughData loggedDayCount={loggedDayCount} />;
  return <Section dog={dog} periods={periods} />;
}

/** params: { section? }. */
export function TrendsScreen({ navigation, route }) {
  const dog = useDog();
  const [dayCount, setDayCount] = useState(RANGE_OPTIONS[0].value);
  const isLoading = useIsDogLoading();
  const section = route.params?.section ?? "potty";
  const isLargeText = useIsLargeText();
  const rangePicker = (
    <SegmentedControl label="Range" options={RANGE_OPTIONS} value={dayCount} onChange={setDayCount} />
  );

  return (
    <Screen
      header={
        <PageHeader title="Trends" isAboutDog>
          {!isLargeText && rangePicker}
        </PageHeader>
      }
    >
      {isLargeText && rangePicker}
      <ChipGroup
        options={SECTION_OPTIONS}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      <SyncNotice />
      {isLoading ? (
        <DownloadProgressCard dog={dog} />
      ) : (
        <TrendsContent dog={dog} section={section} dayCount={dayCount} />
      )}
    </Screen>
  );
}

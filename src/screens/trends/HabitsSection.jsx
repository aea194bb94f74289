import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { EntryTypeDisc } from "@/components/entries/EntryTypeDisc";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { getHabitTrends } from "@/features/trends/getHabitTrends";
import { useCalendar } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";
import { IntervalSuggestionCard } from "./IntervalSuggestionCard";
import { RhythmCard } from "./RhythmCard";

const USUAL_TIME_KINDS = {
  wake: { type: "sleep", label: "Wakes up", icon: "weather-sunset-up", color: "pee" },
  meal: { type: "meal", ...ENTRY_TYPES.meal },
  poop: { type: "poop", ...ENTRY_TYPES.poop },
  walk: { type: "walk", ...ENTRY_TYPES.walk },
  bedtime: { type: "sleep", ...ENTRY_TYPES.sleep, label: "Bedtime" },
};

export function HabitsSection({ dog, periods }) {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { insights, typicalDay } = useMemo(() => getHabitTrends(periods, calendar), [calendar, periods]);
  const openEvidence = (insight) => navigation.navigate(ROUTES.evidence, insight);

  function renderUsualTime({ kind, minute, matchCount, sampleCount, entryIds }) {
    const { type, label, icon, color } = USUAL_TIME_KINDS[kind];
    const timeText = calendar.formatter.formatMinuteOfDay(minute);
    const evidence = `${matchCount} of ${sampleCount} days`;
    return (
      <ListRow
        key={kind + minute}
        icon={icon}
        iconColor={color}
        title={label}
        subtitle={evidence}
        accessory={
          <AppText variant="row" isTabular>
            {timeText}
          </AppText>
        }
        onPress={() => openEvidence({ type, title: `${label} around ${timeText}`, evidence, entryIds })}
      />
    );
  }

  return (
    <>
      <RhythmCard dogName={dog.name} periods={periods} />
      <RowGroup label="What the log shows">
        {insights.map((insight) => (
          <ListRow
            key={insight.title}
            leading={<EntryTypeDisc type={insight.type} />}
            title={insight.title}
            subtitle={insight.evidence}
            onPress={() => openEvidence(insight)}
          />
        ))}
        {insights.length === 0 && (
          <ListRow
            icon="magnify"
            iconColor="note"
            title="No clear pattern yet"
            subtitle="A habit shows once it has happened 5 times and stands out from chance. Logging sleep, meals and play helps."
          />
        )}
      </RowGroup>
      <IntervalSuggestionCard dog={dog} />
      <RowGroup label="A typical day">
        {typicalDay.map(renderUsualTime)}
        {typicalDay.length === 0 && (
          <ListRow
            icon="clock-outline"
            iconColor="note"
            title="No regular times yet"
            subtitle="Waking, meals, poops, walks and bedtime show here after 5 days at about the same time."
          />
        )}
      </RowGroup>
    </>
  );
}

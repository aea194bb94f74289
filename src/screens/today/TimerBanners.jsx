import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { ElapsedText } from "@/components/entries/ElapsedText";
import { EntryTypeDisc } from "@/components/entries/EntryTypeDisc";
import { AppPressable } from "@/components/ui/AppPressable";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChipRow } from "@/components/ui/Chip";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { getRunningLabel } from "@/features/entries/describeEntry";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { useQuickLog } from "@/hooks/logging/useQuickLog";
import { useVisibleTimers } from "@/hooks/logging/useVisibleTimers";
import { useFormatter } from "@/hooks/useClock";
import { useMemberName } from "@/hooks/useDog";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { ROUTES } from "@/navigation/routeNames";

const MAX_BANNER_COUNT = 2;
const MAX_TITLE_NAME_LENGTH = 16;

function TimerBanner({ timer, onOpen }) {
  const formatter = useFormatter();
  const authorName = useMemberName(timer.dogId, timer.authorId);
  const { stopType } = useQuickLog(timer.dogId);
  const { label, color } = ENTRY_TYPES[timer.type];
  const isRunning = timer.endAt === null;
  const runningLabel = getRunningLabel(timer);
  const isNameInTitle = runningLabel.length <= MAX_TITLE_NAME_LENGTH;
  useKeepScreenAwake(useIsFocused() && isRunning && timer.type === "foodWait");

  return (
    <Animated.View testID="timer-banner" entering={FadeInUp.duration(200)}>
      <RowGroup>
        <ListRow
          leading={<EntryTypeDisc type={timer.type} isFilled={isRunning} />}
          title={
            <>
              {isRunning && isNameInTitle ? runningLabel : label} ·{" "}
              <ElapsedText timer={timer} variant="row" />
            </>
          }
          subtitle={
            isRunning
              ? `Since ${formatter.formatTime(timer.startAt)} · ${authorName}`
              : `Stopped at ${formatter.formatTime(timer.endAt)}`
          }
          detail={!isNameInTitle && runningLabel}
          onPress={onOpen}
          controls={
            <Button
              label="Stop"
              aria-label={`Stop ${label} timer`}
              icon="stop"
              color={color}
              isSmall
              isDisabled={!isRunning}
              onPress={() => stopType(timer.type)}
            />
          }
        />
      </RowGroup>
    </Animated.View>
  );
}

function TimerChip({ timer, onOpen }) {
  return (
    <AppPressable aria-label={`${ENTRY_TYPES[timer.type].label} timer`} onPress={onOpen}>
      <Card style={styles.chip}>
        <EntryTypeDisc type={timer.type} size={32} isFilled={timer.endAt === null} />
        <ElapsedText timer={timer} variant="row" isCompact />
      </Card>
    </AppPressable>
  );
}

export function TimerBanners({ dogId }) {
  const navigation = useNavigation();
  const timers = useVisibleTimers(dogId);
  const isCollapsed = timers.length > MAX_BANNER_COUNT;
  const Timer = isCollapsed ? TimerChip : TimerBanner;
  const elements = timers.map((timer) => (
    <Timer
      key={timer.type}
      timer={timer}
      onOpen={() => navigation.navigate(ROUTES.timer, { type: timer.type })}
    />
  ));
  return isCollapsed ? <ChipRow isScrollable>{elements}</ChipRow> : elements;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    padding: 5,
    paddingRight: 14,
    gap: 8,
    borderRadius: 999,
    boxShadow: "none",
  },
});

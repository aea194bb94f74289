import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { useQuickLog } from "@/hooks/logging/useQuickLog";
import { useIsShortScreen } from "@/hooks/useWindowLayout";
import { ROUTES } from "@/navigation/routeNames";
import { selectRunningTimers } from "@/store/selectors/entrySelectors";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { QuickLogButton } from "./QuickLogButton";

const GRID_ROWS = [
  ["pee", "poop", "accident", "meal"],
  ["walk", "play", "crate", "area"],
  ["sleep", "foodWait", "training", "note"],
];

export function QuickLogGrid({ dogId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const { logType, stopType } = useQuickLog(dogId);
  const runningTimers = useSelector((state) => selectRunningTimers(state, dogId), shallowEqual);

  function renderButton(type) {
    const runningTimer = runningTimers.find((timer) => timer.type === type);
    return (
      <QuickLogButton
        key={type}
        type={type}
        isRunning={Boolean(runningTimer)}
        isCompact={isShortScreen}
        onPress={() => (runningTimer ? stopType(type) : logType(type))}
        onLongPress={() =>
          navigation.navigate(ROUTES.entry, {
            type,
            entryId: runningTimer?.id,
            shouldFocusNote: type === "note",
          })
        }
      />
    );
  }

  return (
    <View testID="quick-log" style={styles.grid}>
      {GRID_ROWS.map((types) => (
        <View key={types[0]} style={styles.row}>
          {types.map(renderButton)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: {
    paddingHorizontal: 12,
    paddingTop: 10,
    paddingBottom: 4,
    borderTopLeftRadius: RADIUS.heroCard,
    borderTopRightRadius: RADIUS.heroCard,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 14px ${colors.shadow}`,
  },
  row: { flexDirection: "row" },
}));

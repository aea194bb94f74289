import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { WEIGHT_UNIT_OPTIONS } from "@/features/dogs/dogProfile";
import { useWeightUnit } from "@/hooks/useWeightUnit";
import { ROUTES } from "@/navigation/routeNames";
import { selectPreferences } from "@/store/selectors/sessionSelectors";
import { selectIsOnline, selectPendingCount } from "@/store/selectors/syncSelectors";
import { preferencesChanged } from "@/store/slices/preferencesSlice";
import { createOptions } from "@/utils/createOptions";
import { formatCount, joinDetails } from "@/utils/text";

const APPEARANCE_OPTIONS = createOptions({ system: "Auto", light: "Light", dark: "Dark" });

export function AppSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const preferences = useSelector(selectPreferences);
  const weightUnit = useWeightUnit();
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(selectPendingCount);
  const createChangeHandler = (name) => (value) => dispatch(preferencesChanged({ [name]: value }));

  return (
    <RowGroup label="This phone">
      <ListRow
        icon="bell-outline"
        iconColor="medication"
        title="Reminders"
        subtitle="Doses, vet visits and potty time"
        onPress={() => navigation.navigate(ROUTES.reminders)}
      />
      <ListRow
        icon="theme-light-dark"
        iconColor="sleep"
        title="Appearance"
        controls={
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={preferences.appearance}
            onChange={createChangeHandler("appearance")}
          />
        }
      />
      <ListRow
        icon="scale-bathroom"
        iconColor="area"
        title="Weight unit"
        controls={
          <SegmentedControl
            label="Weight unit"
            options={WEIGHT_UNIT_OPTIONS}
            value={weightUnit}
            onChange={createChangeHandler("weightUnit")}
          />
        }
      />
      <ListRow
        icon={isOnline ? "cloud-sync-outline" : "cloud-off-outline"}
        title="Sync"
        subtitle={joinDetails([
          !isOnline && "Offline",
          pendingCount > 0 ? `${formatCount(pendingCount, "change")} waiting` : "Nothing waiting",
        ])}
        onPress={() => navigation.navigate(ROUTES.syncStatus)}
      />
      <ListRow
        icon="bug-outline"
        iconColor="meal"
        title="Crash reports"
        subtitle={preferences.isErrorLogEnabled ? "Kept on this phone" : "Off"}
        onPress={() => navigation.navigate(ROUTES.errorLog)}
      />
    </RowGroup>
  );
}

import { useDispatch, useSelector } from "react-redux";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { EmptyState } from "@/components/ui/EmptyState";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useFormatter } from "@/hooks/useClock";
import { useServices } from "@/hooks/useServices";
import { selectErrorLog, selectPreferences } from "@/store/selectors/sessionSelectors";
import { errorLogCleared } from "@/store/slices/errorLogSlice";
import { preferencesChanged } from "@/store/slices/preferencesSlice";

export function ErrorLogScreen() {
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { appVersion, shareText } = useServices();
  const errors = useSelector(selectErrorLog);
  const { isErrorLogEnabled } = useSelector(selectPreferences);

  function shareErrors() {
    shareText(
      [
        `Wagday ${appVersion}`,
        ...errors.map(({ at, text }) => `${new Date(at).toISOString()}\n${text}`),
      ].join("\n\n"),
    );
  }

  return (
    <Screen
      header={<DetailHeader title="Crash reports" />}
      footer={
        errors.length > 0 && (
          <Columns>
            <Button
              label="Clear"
              variant="tonal"
              color="danger"
              onPress={() => dispatch(errorLogCleared())}
            />
            <Button label="Share" icon="export-variant" onPress={shareErrors} />
          </Columns>
        )
      }
    >
      <RowGroup>
        <SwitchRow
          icon="bug-outline"
          iconColor="meal"
          title="Keep an error log"
          subtitle="The last 50 errors stay on this phone. Nothing is sent unless you share it."
          value={isErrorLogEnabled}
          onChange={(value) => dispatch(preferencesChanged({ isErrorLogEnabled: value }))}
        />
      </RowGroup>
      {errors.length === 0 && (
        <EmptyState
          icon="check-decagram-outline"
          title="No errors recorded"
          message="If something goes wrong while the log is on, it shows here."
        />
      )}
      {errors.map(({ at, text }, index) => (
        <Card key={index} title={formatter.formatDateTime(at)}>
          <AppText variant="secondary" selectable numberOfLines={6}>
            {text}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}

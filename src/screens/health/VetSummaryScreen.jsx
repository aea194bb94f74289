import { useState } from "react";
import { useDispatch } from "react-redux";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { MedicalDisclaimer } from "@/components/health/MedicalDisclaimer";
import { DownloadProgressCard } from "@/components/sync/DownloadProgressCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { RECORD_KINDS } from "@/features/records/recordKinds";
import { RANGE_OPTIONS } from "@/features/trends/createTrendPeriods";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCalendar } from "@/hooks/useClock";
import { useDog, useIsDogLoading } from "@/hooks/useDog";
import { useWeightUnit } from "@/hooks/useWeightUnit";
import { shareSummary } from "@/store/thunks/exportThunks";

export function VetSummaryScreen() {
  const dispatch = useDispatch();
  const dog = useDog();
  const calendar = useCalendar();
  const weightUnit = useWeightUnit();
  const isLoading = useIsDogLoading();
  const [dayCount, setDayCount] = useState(30);
  const { run, isRunning, errorMessage } = useAsyncAction(() =>
    dispatch(shareSummary({ dog, dayCount, calendar, weightUnit })),
  );

  return (
    <Screen
      header={<DetailHeader title="Summary for the vet" />}
      footer={
        <Button
          label="Share PDF"
          icon="export-variant"
          isDisabled={isLoading}
          isLoading={isRunning}
          onPress={run}
        />
      }
    >
      {errorMessage && (
        <Notice
          tone="danger"
          message="The PDF couldn’t be made. Check that the phone has free space and try again."
        />
      )}
      {isLoading && <DownloadProgressCard dog={dog} />}
      <EmptyState
        icon="file-document-outline"
        accents={[RECORD_KINDS.vaccinations, RECORD_KINDS.medications, RECORD_KINDS.appointments]}
        title={`${dog.name} in one PDF`}
        message="Profile, vaccinations, current medications with recent doses, history, appointments and the daily routine."
      >
        <FieldFrame label="Routine figures for the last">
          <SegmentedControl label="Range" options={RANGE_OPTIONS} value={dayCount} onChange={setDayCount} />
        </FieldFrame>
      </EmptyState>
      <MedicalDisclaimer />
    </Screen>
  );
}

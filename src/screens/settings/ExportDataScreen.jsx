import { useState } from "react";
import { useDispatch } from "react-redux";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { DownloadProgressCard } from "@/components/sync/DownloadProgressCard";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { HeroRow } from "@/components/ui/HeroRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCalendar } from "@/hooks/useClock";
import { useDog, useIsDogLoading } from "@/hooks/useDog";
import { shareExport } from "@/store/thunks/exportThunks";

const FORMATS = {
  csv: {
    icon: "table-large",
    color: "walk",
    title: "The log",
    subtitle: "Every entry on its own row, for a spreadsheet.",
  },
  json: {
    icon: "code-json",
    color: "crate",
    title: "Everything",
    subtitle: "Profile, log, health records, doses and training.",
  },
};

export function ExportDataScreen() {
  const dispatch = useDispatch();
  const dog = useDog();
  const calendar = useCalendar();
  const isLoading = useIsDogLoading();
  const [activeFormat, setActiveFormat] = useState(null);
  const [progress, setProgress] = useState(0);
  const { run, isRunning, errorMessage } = useAsyncAction((format) => {
    setActiveFormat(format);
    setProgress(0);
    return dispatch(shareExport({ dog, format, calendar, onProgress: setProgress }));
  });

  return (
    <Screen header={<DetailHeader title="Export my data" isAboutDog />}>
      {errorMessage && (
        <Notice
          tone="danger"
          message="The file couldn’t be made. Check that the phone has free space and try again."
        />
      )}
      {isLoading && <DownloadProgressCard dog={dog} />}
      {Object.entries(FORMATS).map(([format, rowProps]) => {
        const isActive = isRunning && format === activeFormat;
        return (
          <Card key={format}>
            <HeroRow {...rowProps} />
            {isActive && <ProgressBar label="Export" progress={progress} />}
            <Button
              label={`Share ${format.toUpperCase()}`}
              icon="export-variant"
              variant="tonal"
              isDisabled={isLoading || isRunning}
              isLoading={isActive}
              onPress={() => run(format)}
            />
          </Card>
        );
      })}
    </Screen>
  );
}

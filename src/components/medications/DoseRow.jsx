import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { isMarkableSoon } from "@/features/medications/findCurrentDoses";
import { useFormatter, useNow } from "@/hooks/useClock";
import { useMarkDose } from "@/hooks/useMarkDose";
import { DoseListRow } from "./DoseListRow";
import { DoseSheet } from "./DoseSheet";

/** A dose with Given and Skip. A tap on the row, or Given on a missed or distant dose, opens its sheet. */
export function DoseRow({ row, title, timeText }) {
  const now = useNow();
  const markDose = useMarkDose();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const doseLabel = `${row.medication.name}, ${useFormatter().formatRecentTime(row.dueAt)}`;
  const isOnTime = row.status === "due" && isMarkableSoon(row, now);
  const isUnmarked = row.status === "due" || row.status === "missed";

  return (
    <>
      <DoseListRow
        row={row}
        title={title}
        timeText={timeText}
        hasChevron={false}
        onPress={() => setIsSheetOpen(true)}
        controls={
          isUnmarked && (
            <>
              <Button
                label="Skip"
                aria-label={`Skip ${doseLabel}`}
                variant="tonal"
                isSmall
                onPress={() => markDose(row, "skipped")}
              />
              <Button
                label="Given"
                aria-label={`Given ${doseLabel}`}
                variant={isMarkableSoon(row, now) ? "filled" : "tonal"}
                isSmall
                onPress={() => (isOnTime ? markDose(row, "given") : setIsSheetOpen(true))}
              />
            </>
          )
        }
      />
      {isSheetOpen && <DoseSheet row={row} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

import { useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { PendingDot } from "@/components/sync/PendingDot";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { describeDoseStatus, isGivenTwice } from "@/features/medications/describeMedication";
import { isMarkableSoon } from "@/features/medications/findCurrentDoses";
import { useCalendar, useNow } from "@/hooks/useClock";
import { useMarkDose } from "@/hooks/useMarkDose";
import { selectMemberName } from "@/store/selectors/dogSelectors";
import { DoseSheet } from "./DoseSheet";
import { DOSE_STATUS_ICONS } from "./doseStatusIcons";

/** A dose with Given and Skip. A tap on the row, or Given on a missed dose, opens its sheet. */
export function DoseRow({ row, title }) {
  const now = useNow();
  const calendar = useCalendar();
  const markDose = useMarkDose();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const memberNames = useSelector(
    (state) => row.marks.map((mark) => selectMemberName(state, mark.dogId, mark.byUserId)),
    shallowEqual,
  );
  const isUnmarked = row.status === "due" || row.status === "missed";

  return (
    <>
      <ListRow
        {...DOSE_STATUS_ICONS[row.status]}
        title={title}
        subtitle={describeDoseStatus(row, { ...calendar, memberNames })}
        hasChevron={false}
        onPress={() => setIsSheetOpen(true)}
        accessory={
          <>
            {row.marks.map((mark) => (
              <PendingDot key={mark.id} collection="doses" record={mark} />
            ))}
            {isGivenTwice(row) && <Badge label="Twice?" tone="warning" />}
          </>
        }
        controls={
          isUnmarked && (
            <>
              <Button
                label="Skip"
                aria-label={`Skip ${title}`}
                variant="tonal"
                isSmall
                onPress={() => markDose(row, "skipped")}
              />
              <Button
                label="Given"
                aria-label={`Given ${title}`}
                variant={isMarkableSoon(row, now) ? "filled" : "tonal"}
                isSmall
                onPress={() => (row.status === "missed" ? setIsSheetOpen(true) : markDose(row, "given"))}
              />
            </>
          )
        }
      />
      {isSheetOpen && <DoseSheet row={row} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

import { shallowEqual, useSelector } from "react-redux";
import { PendingDot } from "@/components/sync/PendingDot";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { describeDoseStatus, isGivenTwice } from "@/features/medications/describeMedication";
import { useCalendar } from "@/hooks/useClock";
import { selectMemberName } from "@/store/selectors/dogSelectors";
import { joinDetails } from "@/utils/text";
import { DOSE_STATUS_ICONS } from "./doseStatusIcons";

const MAX_LENGTH_BESIDE_CONTROLS = 26;

/** A ListRow with a dose's icon, time, dose text and outcome. */
export function DoseListRow({ row, title, timeText, ...rowProps }) {
  const calendar = useCalendar();
  const memberNames = useSelector(
    (state) => row.marks.map((mark) => selectMemberName(state, mark.dogId, mark.byUserId)),
    shallowEqual,
  );
  return (
    <ListRow
      {...DOSE_STATUS_ICONS[row.status]}
      title={title}
      subtitle={joinDetails([timeText, row.dose])}
      detail={describeDoseStatus(row, { ...calendar, memberNames })}
      detailColor={row.status === "missed" || isGivenTwice(row) ? "warning" : "textSecondary"}
      hasLongText={Math.max(title.length, row.dose.length) > MAX_LENGTH_BESIDE_CONTROLS}
      accessory={
        <>
          {row.marks.map((mark) => (
            <PendingDot key={mark.id} collection="doses" record={mark} />
          ))}
          {isGivenTwice(row) && <Badge label="Twice?" tone="warning" />}
        </>
      }
      {...rowProps}
    />
  );
}

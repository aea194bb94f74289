import { useState } from "react";
import { useSelector } from "react-redux";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { PickerInput } from "@/components/forms/PickerField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/Chip";
import { Columns } from "@/components/ui/Columns";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { resolvePickedTime } from "@/features/entries/entryTimeRules";
import { describeDoseStatus, describeMark, isGivenTwice } from "@/features/medications/describeMedication";
import { isMarkableSoon } from "@/features/medications/findCurrentDoses";
import { formatDuration } from "@/features/time/formatDuration";
import { useCalendar, useNow } from "@/hooks/useClock";
import { useDeleteRecord } from "@/hooks/useDeleteRecord";
import { useIsOwner, useMemberName } from "@/hooks/useDog";
import { useMarkDose } from "@/hooks/useMarkDose";
import { useServices } from "@/hooks/useServices";
import { selectUserId } from "@/store/selectors/sessionSelectors";
import { selectIsOnline } from "@/store/selectors/syncSelectors";
import { DOSE_STATUS_ICONS } from "./doseStatusIcons";

function MarkRow({ mark }) {
  const calendar = useCalendar();
  const isOwner = useIsOwner();
  const isOwnMark = useSelector(selectUserId) === mark.byUserId;
  const memberName = useMemberName(mark.dogId, mark.byUserId);
  const deleteMark = useDeleteRecord("doses");
  return (
    <ListRow
      {...DOSE_STATUS_ICONS[mark.status]}
      title={describeMark(mark, { ...calendar, memberName })}
      controls={
        (isOwnMark || isOwner) && (
          <Button
            label={isOwnMark ? "Undo" : "Clear"}
            variant="tonal"
            isSmall
            onPress={() => deleteMark(mark, "Mark removed")}
          />
        )
      }
    />
  );
}

function MarkControls({ row, onMarked }) {
  const markDose = useMarkDose();
  const now = useNow();
  const { getNow } = useServices();
  const { today, timeZone } = useCalendar();
  const [givenAt, setGivenAt] = useState(null);
  const errorMessage = givenAt > getNow() ? "That time hasn’t happened yet." : null;
  const timeOptions = [
    { value: null, label: "Just now" },
    { value: row.dueAt, label: "On time" },
  ];

  function changeGivenAt(pickedAt) {
    setGivenAt(resolvePickedTime({ pickedAt, previousAt: givenAt ?? now, now: getNow(), timeZone }));
  }

  function saveMark(status, at) {
    onMarked();
    markDose(row, status, at);
  }

  return (
    <>
      <FieldFrame label="Time given" errorMessage={errorMessage}>
        <PickerInput
          label="Time given"
          mode="datetime"
          value={givenAt ?? now}
          maxDate={today.date}
          isInvalid={Boolean(errorMessage)}
          onChange={changeGivenAt}
        />
        {row.dueAt < now && <ChipGroup options={timeOptions} value={givenAt} onChange={setGivenAt} />}
      </FieldFrame>
      <Columns>
        {row.status !== "skipped" && (
          <Button label="Skip" variant="tonal" onPress={() => saveMark("skipped")} />
        )}
        <Button
          label="Mark given"
          isDisabled={Boolean(errorMessage)}
          onPress={() => saveMark("given", givenAt)}
        />
      </Columns>
    </>
  );
}

/** One dose in full: who marked it and when, with the means to undo that or to mark it at another time. */
export function DoseSheet({ row, onClose }) {
  const calendar = useCalendar();
  const isOnline = useSelector(selectIsOnline);
  const now = useNow();
  const isGiven = row.status === "given";
  return (
    <Sheet title={row.medication.name} onClose={onClose}>
      <AppText color="textSecondary">
        {row.dose} · due {calendar.formatter.formatTimePhrase(row.dueAt)}
      </AppText>
      {isGivenTwice(row) && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message="Two people marked this dose. It may have been given twice."
        />
      )}
      {row.status === "covered" && (
        <Notice
          tone="warning"
          message={`${describeDoseStatus(row, calendar)}, because the time was changed that day.`}
        />
      )}
      {row.status === "due" && !isMarkableSoon(row, now) && (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={`This dose isn’t due for another ${formatDuration(row.dueAt - now)}.`}
        />
      )}
      {!isOnline && !isGiven && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message="You’re offline, so someone else’s mark may not show yet."
        />
      )}
      {row.marks.map((mark) => (
        <MarkRow key={mark.id} mark={mark} />
      ))}
      {isGiven ? (
        <Button label="Done" variant="tonal" onPress={onClose} />
      ) : (
        <MarkControls row={row} onMarked={onClose} />
      )}
    </Sheet>
  );
}

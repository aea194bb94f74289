import { useDispatch } from "react-redux";
import { RecordRow } from "@/components/health/RecordRow";
import { Button } from "@/components/ui/Button";
import { PagedRowGroup } from "@/components/ui/PagedRowGroup";
import { APPOINTMENT_STATUS_LABELS, groupAppointments } from "@/features/health/appointments";
import { useFormatter, useNow } from "@/hooks/useClock";
import { useIsOwner } from "@/hooks/useDog";
import { useToast } from "@/hooks/useToast";
import { ROUTES } from "@/navigation/routeNames";
import { saveRecord } from "@/store/thunks/recordThunks";

export function AppointmentList({ records }) {
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const isOwner = useIsOwner();
  const { showToast } = useToast();
  const { unconfirmed, upcoming, past } = groupAppointments(records, useNow());

  function markDone({ id, dogId, reason }) {
    const saveStatus = (status) =>
      dispatch(saveRecord({ dogId, collection: "appointments", fields: { id, status } }));
    saveStatus("done");
    showToast({ message: `${reason} marked done`, onUndo: () => saveStatus("upcoming") });
  }

  function renderRow(appointment) {
    const { id, reason, at, clinic, status } = appointment;
    return (
      <RecordRow
        key={id}
        collection="appointments"
        record={appointment}
        routeName={ROUTES.appointment}
        title={reason}
        subtitle={formatter.formatDateTime(at)}
        detail={clinic}
        badge={
          status !== "upcoming" && {
            label: APPOINTMENT_STATUS_LABELS[status],
            tone: status === "done" ? "primary" : "neutral",
          }
        }
        controls={
          isOwner &&
          unconfirmed.includes(appointment) && (
            <Button
              label="Mark done"
              aria-label={`Mark ${reason} done`}
              variant="tonal"
              isSmall
              onPress={() => markDone(appointment)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <PagedRowGroup label="Did these happen?" items={unconfirmed} renderRow={renderRow} />
      <PagedRowGroup label="Upcoming" items={upcoming} renderRow={renderRow} />
      <PagedRowGroup label="Done and cancelled" items={past} renderRow={renderRow} />
    </>
  );
}

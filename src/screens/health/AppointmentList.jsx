import { useDispatch } from "react-redux";
import { RecordRow } from "@/components/health/RecordRow";
import { Button } from "@/components/ui/Button";
import { PagedRowGroup } from "@/components/ui/PagedRowGroup";
import { APPOINTMENT_STATUS_LABELS, groupAppointments } from "@/features/health/appointments";
import { useFormatter, useNow } from "@/hooks/useClock";
import { useIsOwner } from "@/hooks/useDog";
import { ROUTES } from "@/navigation/routeNames";
import { saveRecord } from "@/store/thunks/recordThunks";
import { joinDetails } from "@/utils/text";

export function AppointmentList({ records }) {
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const isOwner = useIsOwner();
  const { unconfirmed, upcoming, past } = groupAppointments(records, useNow());

  function renderRow(appointment) {
    const { id, dogId, reason, at, clinic, status } = appointment;
    const markDone = () =>
      dispatch(saveRecord({ dogId, collection: "appointments", fields: { id, status: "done" } }));
    return (
      <RecordRow
        key={id}
        collection="appointments"
        record={appointment}
        routeName={ROUTES.appointment}
        title={reason}
        subtitle={joinDetails([formatter.formatDateTime(at), clinic])}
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
              label="Done"
              aria-label={`Mark ${reason} done`}
              variant="tonal"
              isSmall
              onPress={markDone}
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

import { useDispatch, useSelector } from "react-redux";
import { Notice } from "@/components/ui/Notice";
import { PermissionNotice } from "@/components/ui/PermissionNotice";
import { selectReminderStatus } from "@/store/selectors/reminderSelectors";
import { requestExactAlarms, requestNotificationPermission } from "@/store/thunks/reminderThunks";

/** Asks for what reminders need, once there is one to schedule. A denial is mentioned only with showsDenial. */
export function ReminderPermissionNotice({ showsDenial = false }) {
  const dispatch = useDispatch();
  const { permission, isExact, hasReminders } = useSelector(selectReminderStatus);

  if (permission === "denied" && showsDenial) {
    return (
      <PermissionNotice message="Notifications are off, so reminders can’t arrive. Today still shows what’s due." />
    );
  }
  if (permission === "undetermined" && hasReminders) {
    return (
      <Notice
        icon="bell-ring-outline"
        message="Allow notifications to be reminded when something is due."
        actionLabel="Allow"
        onAction={() => dispatch(requestNotificationPermission())}
      />
    );
  }
  if (permission === "granted" && hasReminders && !isExact) {
    return (
      <Notice
        tone="warning"
        icon="alarm"
        message="Reminders may arrive late until you allow alarms and reminders for Wagday."
        actionLabel="Allow"
        onAction={() => dispatch(requestExactAlarms())}
      />
    );
  }
  return null;
}

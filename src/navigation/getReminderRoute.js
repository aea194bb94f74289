import { parseReminderId } from "@/features/reminders/reminderIds";
import { ROUTES } from "./routeNames";

/** The screen that a tapped reminder opens. */
export function getReminderRoute(reminderId) {
  const { kind, dogId, recordId, occurrence } = parseReminderId(reminderId);
  const routesByKind = {
    dose: { name: ROUTES.medication, params: { recordId, dueAt: Number(occurrence) } },
    appointment: { name: ROUTES.appointment, params: { recordId } },
    vaccination: { name: ROUTES.vaccination, params: { recordId } },
    potty: { name: ROUTES.dogTabs, params: { screen: ROUTES.today } },
  };
  return { ...routesByKind[kind], dogId };
}

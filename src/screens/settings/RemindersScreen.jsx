import { useDispatch, useSelector } from "react-redux";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { PickerInput } from "@/components/forms/PickerField";
import { ReminderPermissionNotice } from "@/components/reminders/ReminderPermissionNotice";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { selectPreferences } from "@/store/selectors/sessionSelectors";
import { preferencesChanged } from "@/store/slices/preferencesSlice";

const TOGGLES = {
  isDoseReminderEnabled: {
    icon: "pill",
    iconColor: "medication",
    title: "Doses",
    subtitle: "When each dose is due",
  },
  isAppointmentReminderEnabled: {
    icon: "stethoscope",
    iconColor: "appointment",
    title: "Appointments",
    subtitle: "As set on each appointment",
  },
  isVaccinationReminderEnabled: {
    icon: "needle",
    iconColor: "vaccination",
    title: "Vaccinations",
    subtitle: "A week before, and on the day",
  },
  isPottyReminderEnabled: {
    icon: "water",
    iconColor: "pee",
    title: "Potty time",
    subtitle: "At the suggested time",
  },
};
const QUIET_HOUR_LABELS = { quietHoursStartTime: "From", quietHoursEndTime: "Until" };

export function RemindersScreen() {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  const bindPreference = (name) => ({
    value: preferences[name],
    onChange: (value) => dispatch(preferencesChanged({ [name]: value })),
  });

  return (
    <Screen header={<DetailHeader title="Reminders" />}>
      <ReminderPermissionNotice showsDenial />
      <RowGroup>
        {Object.entries(TOGGLES).map(([name, rowProps]) => (
          <SwitchRow key={name} {...rowProps} {...bindPreference(name)} />
        ))}
      </RowGroup>
      {preferences.isPottyReminderEnabled && (
        <Card title="Quiet hours">
          <Columns>
            {Object.entries(QUIET_HOUR_LABELS).map(([name, label]) => (
              <FieldFrame key={name} label={label}>
                <PickerInput label={label} mode="time" {...bindPreference(name)} />
              </FieldFrame>
            ))}
          </Columns>
          <AppText variant="secondary">No potty reminder arrives between these times.</AppText>
        </Card>
      )}
      <Notice
        tone="neutral"
        message="These apply to this phone. While Wagday is closed it can’t see what others log, so open it before giving a dose."
      />
    </Screen>
  );
}

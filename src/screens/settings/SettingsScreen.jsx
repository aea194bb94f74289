import { ReminderPermissionNotice } from "@/components/reminders/ReminderPermissionNotice";
import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { DISCLAIMER_TEXT } from "@/features/health/disclaimer";
import { useDog } from "@/hooks/useDog";
import { useServices } from "@/hooks/useServices";
import { AccountSettings } from "./AccountSettings";
import { AppSettings } from "./AppSettings";
import { DangerSettings } from "./DangerSettings";
import { DogSettings } from "./DogSettings";

export function SettingsScreen() {
  const dog = useDog();
  const { appVersion } = useServices();
  return (
    <Screen header={<DetailHeader title="Settings" />}>
      <ReminderPermissionNotice showsDenial />
      {dog && <DogSettings dog={dog} />}
      <AppSettings />
      <AccountSettings />
      <DangerSettings dog={dog} />
      <AppText variant="secondary" align="center" style={{ paddingVertical: 8 }}>
        {`${DISCLAIMER_TEXT}\nVersion ${appVersion}`}
      </AppText>
    </Screen>
  );
}

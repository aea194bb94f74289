import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { MedicalDisclaimer } from "@/components/health/MedicalDisclaimer";
import { ReminderPermissionNotice } from "@/components/reminders/ReminderPermissionNotice";
import { DownloadProgressCard } from "@/components/sync/DownloadProgressCard";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { PageHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { RECORD_KINDS } from "@/features/records/recordKinds";
import { useDog, useIsOwner } from "@/hooks/useDog";
import { useIsLargeText } from "@/hooks/useWindowLayout";
import { ROUTES } from "@/navigation/routeNames";
import { selectRecords } from "@/store/selectors/recordSelectors";
import { selectIsDogDownloading } from "@/store/selectors/syncSelectors";
import { createOptions } from "@/utils/createOptions";
import { AppointmentList } from "./AppointmentList";
import { MedicalRecordList } from "./MedicalRecordList";
import { TodayDosesCard } from "./TodayDosesCard";
import { VaccinationList } from "./VaccinationList";

const TAB_OPTIONS = createOptions({
  vaccinations: "Vaccinations",
  records: "History",
  appointments: "Appointments",
});
const TABS = {
  vaccinations: {
    List: VaccinationList,
    routeName: ROUTES.vaccination,
    emptyTitle: "No vaccinations yet",
    emptyMessage: "Each shot is kept here with the date the next one is due.",
  },
  records: {
    List: MedicalRecordList,
    routeName: ROUTES.medicalRecord,
    emptyTitle: "No history yet",
    emptyMessage: "Check-ups, upsets and treatments are kept here, ready for the vet.",
  },
  appointments: {
    List: AppointmentList,
    routeName: ROUTES.appointment,
    emptyTitle: "No appointments yet",
    emptyMessage: "Vet visits show here and on Today, with a reminder beforehand.",
  },
};

export function HealthScreen({ navigation }) {
  const dog = useDog();
  const isOwner = useIsOwner();
  const [collection, setCollection] = useState("vaccinations");
  const records = useSelector((state) => selectRecords(state, dog.id, collection));
  const isDownloading = useSelector((state) => selectIsDogDownloading(state, dog.id));
  const { List, routeName, emptyTitle, emptyMessage } = TABS[collection];
  const { label, icon, color } = RECORD_KINDS[collection];
  const TabPicker = useIsLargeText() ? ChipGroup : SegmentedControl;
  const addButtonProps = {
    label: `Add ${label.toLowerCase()}`,
    icon: "plus",
    onPress: () => navigation.navigate(routeName),
  };

  return (
    <Screen
      header={
        <PageHeader title="Health" isAboutDog>
          <IconButton
            icon="export-variant"
            label="Summary for the vet"
            onPress={() => navigation.navigate(ROUTES.vetSummary)}
          />
          {isOwner && <IconButton {...addButtonProps} />}
        </PageHeader>
      }
    >
      <MedicalDisclaimer />
      {isDownloading ? (
        <DownloadProgressCard dog={dog} />
      ) : (
        <>
          <SyncNotice />
          <TodayDosesCard dogId={dog.id} />
          <ReminderPermissionNotice />
          <TabPicker
            label="Records"
            options={TAB_OPTIONS}
            value={collection}
            onChange={setCollection}
            style={styles.tabs}
          />
          <List records={records} />
          {records.length === 0 && (
            <EmptyState icon={icon} color={color} title={emptyTitle} message={emptyMessage}>
              {isOwner && <Button {...addButtonProps} />}
            </EmptyState>
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginTop: 8 },
});

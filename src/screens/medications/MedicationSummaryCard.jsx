import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import { PendingDot } from "@/components/sync/PendingDot";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { HeroRow } from "@/components/ui/HeroRow";
import { Notice } from "@/components/ui/Notice";
import {
  describeCourse,
  describeSchedule,
  describeTimeZone,
  getMedicationState,
} from "@/features/medications/describeMedication";
import { isIntervalSchedule } from "@/features/medications/scheduleVersions";
import { useCalendar } from "@/hooks/useClock";
import { useIsOwner } from "@/hooks/useDog";
import { ROUTES } from "@/navigation/routeNames";
import { saveMedication } from "@/store/thunks/medicationThunks";
import { capitalizeFirstLetter, joinDetails } from "@/utils/text";

export function MedicationSummaryCard({ medication, now }) {
  const { id, dogId, name, dose, active } = medication;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { timeZone, formatter } = useCalendar();
  const state = getMedicationState(medication, now);
  const openForm = (isResuming) => navigation.navigate(ROUTES.medicationForm, { recordId: id, isResuming });

  function toggleActive() {
    // An interval schedule needs the time of its next dose before it can resume.
    if (!active && isIntervalSchedule(medication)) openForm(true);
    else dispatch(saveMedication(dogId, { id, active: !active }));
  }

  return (
    <Card>
      <HeroRow icon="pill" color="medication" title={name} subtitle={dose}>
        <PendingDot collection="medications" record={medication} />
        {state !== "active" && (
          <Badge label={capitalizeFirstLetter(state)} tone={state === "paused" ? "warning" : "neutral"} />
        )}
      </HeroRow>
      <View>
        <AppText variant="row">{describeSchedule(medication, formatter)}</AppText>
        <AppText variant="secondary">
          {joinDetails([describeCourse(medication, formatter), describeTimeZone(medication, timeZone)])}
        </AppText>
      </View>
      {state === "paused" && (
        <Notice
          tone="neutral"
          icon="bell-off-outline"
          message="While it’s paused, no doses are due and no reminders arrive."
        />
      )}
      {isOwner && (
        <Columns>
          <Button
            label="Edit"
            icon="pencil-outline"
            variant="tonal"
            isSmall
            onPress={() => openForm(false)}
          />
          {state !== "finished" && (
            <Button
              label={active ? "Pause" : "Resume"}
              icon={active ? "pause" : "play"}
              variant="tonal"
              isSmall
              onPress={toggleActive}
            />
          )}
        </Columns>
      )}
    </Card>
  );
}

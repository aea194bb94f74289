import { useDispatch } from "react-redux";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormScreen } from "@/components/forms/FormScreen";
import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DetailsScreen } from "@/components/ui/DetailsScreen";
import { GOOD_CITIZEN_STATUSES, goodCitizenItemSchema } from "@/features/training/goodCitizen";
import { useCalendar } from "@/hooks/useClock";
import { useDog, useIsOwner } from "@/hooks/useDog";
import { useInitialSelection } from "@/hooks/useInitialSelection";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { selectGoodCitizenProgress } from "@/store/selectors/trainingSelectors";
import { saveRecord } from "@/store/thunks/recordThunks";

const STATUS_OPTIONS = Object.entries(GOOD_CITIZEN_STATUSES).map(([value, { label }]) => ({ value, label }));

/** params: { itemKey }. */
export function GoodCitizenItemScreen({ route }) {
  const { itemKey } = route.params;
  const dispatch = useDispatch();
  const dog = useDog();
  const isOwner = useIsOwner();
  const { today, formatter } = useCalendar();
  const { items } = useInitialSelection((state) => selectGoodCitizenProgress(state, dog.id));
  const { title, description, status, note, lastPractisedOn } = items.find(
    (item) => item.itemKey === itemKey,
  );
  const form = useSchemaForm({
    schema: goodCitizenItemSchema,
    defaultValues: { status, note: note ?? "", lastPractisedOn },
  });
  const summary = (
    <Card title={title}>
      <AppText color="textSecondary">{description}</AppText>
    </Card>
  );

  if (!isOwner) {
    const fields = [
      { label: "Status", value: GOOD_CITIZEN_STATUSES[status].label },
      { label: "Last practised", value: lastPractisedOn && formatter.formatRelativeDate(lastPractisedOn) },
      { label: "Note", value: note },
    ];
    return <DetailsScreen title="Good citizen" summary={summary} fields={fields} />;
  }

  function markPractisedToday() {
    form.setValue("lastPractisedOn", today.date, { shouldDirty: true });
    if (form.getValues("status") === "notStarted")
      form.setValue("status", "practising", { shouldDirty: true });
  }

  return (
    <FormScreen
      title="Good citizen"
      form={form}
      onSave={(values) =>
        dispatch(
          saveRecord({ dogId: dog.id, collection: "cgc", fields: { ...values, id: itemKey, itemKey } }),
        )
      }
    >
      {summary}
      <Card>
        <ChoiceField control={form.control} name="status" label="Status" options={STATUS_OPTIONS} />
        <PickerField
          control={form.control}
          name="lastPractisedOn"
          label="Last practised"
          mode="date"
          placeholder="Not yet"
          maxDate={today.date}
          isOptional
        />
        <Button label="Practised today" icon="check" variant="tonal" isSmall onPress={markPractisedToday} />
        <TextField
          control={form.control}
          name="note"
          label="Note"
          placeholder="What works, and what’s still tricky"
          multiline
        />
      </Card>
    </FormScreen>
  );
}

import { useDispatch } from "react-redux";
import { FormScreen } from "@/components/forms/FormScreen";
import { Card } from "@/components/ui/Card";
import { DetailsScreen, MissingRecordScreen } from "@/components/ui/DetailsScreen";
import { HeroRow } from "@/components/ui/HeroRow";
import { RECORD_KINDS } from "@/features/records/recordKinds";
import { useCalendar } from "@/hooks/useClock";
import { useDeleteRecord } from "@/hooks/useDeleteRecord";
import { useDog, useIsOwner } from "@/hooks/useDog";
import { useInitialSelection } from "@/hooks/useInitialSelection";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useToast } from "@/hooks/useToast";
import { selectRecord } from "@/store/selectors/recordSelectors";
import { saveRecord } from "@/store/thunks/recordThunks";

/**
 * One vaccination, medical record or appointment: a form for the owner, and read-only details for a caregiver.
 * getFormValues and renderFields receive a null record when it is new. The first detail field is the heading.
 */
export function HealthRecordScreen({
  collection,
  recordId,
  schema,
  getFormValues,
  getDetailFields,
  renderFields,
  onRecordSaved,
}) {
  const dispatch = useDispatch();
  const dog = useDog();
  const isOwner = useIsOwner();
  const { today } = useCalendar();
  const { showToast } = useToast();
  const deleteRecord = useDeleteRecord(collection);
  const record = useInitialSelection((state) => selectRecord(state, dog.id, collection, recordId));
  const form = useSchemaForm({
    schema,
    defaultValues: getFormValues(record),
    context: { todayDate: today.date },
  });
  const { label, icon, color } = RECORD_KINDS[collection];

  if (recordId && !record) return <MissingRecordScreen title={label} />;
  if (!isOwner) {
    const [titleField, ...fields] = getDetailFields(record);
    const summary = (
      <Card>
        <HeroRow icon={icon} color={color} title={titleField.value} subtitle={dog.name} />
      </Card>
    );
    return <DetailsScreen title={label} summary={summary} fields={fields} />;
  }

  function saveValues(values) {
    const savedRecord = dispatch(
      saveRecord({ dogId: dog.id, collection, fields: { ...values, id: recordId } }),
    );
    onRecordSaved?.(savedRecord);
    showToast({ message: `${label} saved` });
  }

  return (
    <FormScreen
      title={record ? label : `New ${label.toLowerCase()}`}
      form={form}
      onSave={saveValues}
      deleteLabel={`Delete ${label.toLowerCase()}`}
      onDelete={record && (() => deleteRecord(record, `${label} deleted`))}
    >
      {renderFields(form.control, record)}
    </FormScreen>
  );
}

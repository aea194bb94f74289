import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useDispatch, useStore } from "react-redux";
import { WalkEntriesCard } from "@/components/entries/WalkEntriesCard";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { entryFormSchema } from "@/features/entries/entryFormSchema";
import { createEntryFormValues, getEntryFields } from "@/features/entries/entryFormValues";
import { MAX_BACKDATE_DAYS } from "@/features/entries/entryTimeRules";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { countDaysBetween, getInstant, getLocalTime } from "@/features/time/calendar";
import { useCalendar } from "@/hooks/useClock";
import { useDeleteRecord } from "@/hooks/useDeleteRecord";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { selectRunningTimer } from "@/store/selectors/entrySelectors";
import { selectPreviousTimerEndAt } from "@/store/selectors/timerSelectors";
import { createEntry, updateEntry } from "@/store/thunks/entryThunks";
import { EntryDetailFields } from "./EntryDetailFields";
import { EntryTimeFields } from "./EntryTimeFields";
import { EntryTypeField } from "./EntryTypeField";

/** The current time of day on an earlier `date`. Returns null for today, and for a date beyond the 7-day limit. */
function getBackdatedValues(date, now, { today, timeZone }) {
  const dayCount = countDaysBetween(date, today.date);
  if (dayCount === 0 || dayCount >= MAX_BACKDATE_DAYS) return null;
  return { startAt: getInstant(date, getLocalTime(now, timeZone), timeZone), isStartAutomatic: false };
}

export function EntryForm({ dog, entry, initialType, initialDate, shouldFocusNote }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { getNow } = useServices();
  const { showToast } = useToast();
  const deleteEntry = useDeleteRecord("entries");
  const calendar = useCalendar();
  const [defaultValues] = useState(() => ({
    ...createEntryFormValues({
      entry,
      type: initialType,
      defaultPottyLocation: dog.defaultPottyLocation,
      now: getNow(),
    }),
    ...(initialDate && getBackdatedValues(initialDate, getNow(), calendar)),
  }));
  const getTimerStatus = (type) => ({
    isRunning: selectRunningTimer(store.getState(), dog.id, type) !== null,
    previousEndAt: selectPreviousTimerEndAt(store.getState(), dog.id, type),
  });
  const form = useSchemaForm({
    schema: entryFormSchema,
    defaultValues,
    context: { entry, getNow, getTimerStatus },
  });
  const type = useWatch({ control: form.control, name: "type" });

  function saveEntry(values) {
    const fields = getEntryFields(values, entry);
    dispatch(entry ? updateEntry(entry, fields) : createEntry(dog.id, fields));
    showToast({ message: `${ENTRY_TYPES[type].label} saved` });
  }

  return (
    <FormScreen
      title={entry ? "Edit entry" : "New entry"}
      form={form}
      onSave={saveEntry}
      deleteLabel="Delete entry"
      onDelete={entry && (() => deleteEntry(entry, `${ENTRY_TYPES[entry.type].label} deleted`))}
    >
      <EntryTypeField control={form.control} dogName={dog.name} />
      <EntryTimeFields form={form} type={type} entry={entry} />
      <EntryDetailFields control={form.control} type={type} dogId={dog.id} />
      <Card>
        <TextField
          control={form.control}
          name="note"
          label="Note"
          placeholder="Anything worth remembering"
          multiline
          autoFocus={shouldFocusNote}
        />
      </Card>
      {entry?.type === "walk" && <WalkEntriesCard walk={entry} />}
    </FormScreen>
  );
}

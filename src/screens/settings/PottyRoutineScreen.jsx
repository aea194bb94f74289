import { useDispatch } from "react-redux";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormScreen } from "@/components/forms/FormScreen";
import { PresetField } from "@/components/forms/PresetField";
import { Card } from "@/components/ui/Card";
import { pottyRoutineSchema } from "@/features/dogs/dogSchemas";
import { useDog } from "@/hooks/useDog";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { updateDog } from "@/store/thunks/dogThunks";
import { createOptions } from "@/utils/createOptions";

const INTERVAL_PRESETS = [30, 45, 60, 90, 120, 150, 180, 240, 360].map((minutes) => ({
  value: String(minutes),
  label: `${minutes} min`,
}));
const LOCATION_OPTIONS = createOptions({ outside: "Outside", inside: "Inside, on a pad" });

export function PottyRoutineScreen() {
  const dispatch = useDispatch();
  const dog = useDog();
  const form = useSchemaForm({
    schema: pottyRoutineSchema,
    defaultValues: {
      pottyIntervalMin: String(dog.pottyIntervalMin),
      defaultPottyLocation: dog.defaultPottyLocation,
    },
  });

  return (
    <FormScreen title="Potty routine" form={form} onSave={(values) => dispatch(updateDog(dog.id, values))}>
      <Card>
        <PresetField
          control={form.control}
          name="pottyIntervalMin"
          label="Time between breaks"
          hint="Today suggests the next break this long after the last one."
          presets={INTERVAL_PRESETS}
          placeholder="Minutes"
          inputMode="numeric"
          unit="min"
        />
      </Card>
      <Card>
        <ChoiceField
          control={form.control}
          name="defaultPottyLocation"
          label={`Where ${dog.name} should go`}
          hint="A tap on Pee or Poop uses this. You can switch it on each entry."
          options={LOCATION_OPTIONS}
        />
      </Card>
    </FormScreen>
  );
}

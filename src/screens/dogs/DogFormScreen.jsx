import { useController } from "react-hook-form";
import { useDispatch } from "react-redux";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormScreen } from "@/components/forms/FormScreen";
import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { convertFromKg, convertToKg, SEX_LABELS, WEIGHT_UNIT_OPTIONS } from "@/features/dogs/dogProfile";
import { dogFormSchema } from "@/features/dogs/dogSchemas";
import { useCalendar } from "@/hooks/useClock";
import { useInitialSelection } from "@/hooks/useInitialSelection";
import { useOpenDog } from "@/hooks/useOpenDog";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useWeightUnit } from "@/hooks/useWeightUnit";
import { selectDog, selectDogPhoto } from "@/store/selectors/dogSelectors";
import { preferencesChanged } from "@/store/slices/preferencesSlice";
import { createDog, saveDogPhoto, updateDog } from "@/store/thunks/dogThunks";
import { createOptions } from "@/utils/createOptions";
import { PhotoField } from "./PhotoField";

/** params: { dogId } to edit a dog, or none to add one. */
export function DogFormScreen({ route }) {
  const dogId = route.params?.dogId;
  const dispatch = useDispatch();
  const openDog = useOpenDog();
  const { today, formatter } = useCalendar();
  const initialUnit = useWeightUnit();
  const dog = useInitialSelection((state) => selectDog(state, dogId));
  const initialPhoto = useInitialSelection((state) => selectDogPhoto(state, dogId));
  const form = useSchemaForm({
    schema: dogFormSchema,
    context: { todayDate: today.date },
    defaultValues: {
      photo: initialPhoto,
      name: dog?.name ?? "",
      birthDate: dog?.birthDate ?? null,
      breed: dog?.breed ?? "",
      sex: dog?.sex ?? "unknown",
      weight: dog?.weightKg ? formatter.formatNumber(convertFromKg(dog.weightKg, initialUnit), 2) : "",
      weightUnit: initialUnit,
    },
  });
  const { control } = form;
  const { field: unitField } = useController({ control, name: "weightUnit", rules: { deps: "weight" } });

  function saveDog({ photo, weight, weightUnit, ...fields }) {
    const profile = { ...fields, weightKg: weight && convertToKg(weight, weightUnit) };
    const savedDog = dispatch(dog ? updateDog(dog.id, profile) : createDog(profile));
    if (photo !== initialPhoto) dispatch(saveDogPhoto(savedDog.id, photo));
    if (weightUnit !== initialUnit) dispatch(preferencesChanged({ weightUnit }));
    return savedDog.id;
  }

  return (
    <FormScreen title={dog ? "Edit dog" : "New dog"} form={form} onSave={saveDog} onSaved={openDog}>
      <PhotoField control={control} />
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <Card>
        <PickerField
          control={control}
          name="birthDate"
          label="Birth date"
          mode="date"
          placeholder="Optional"
          maxDate={today.date}
          isOptional
        />
        <TextField control={control} name="breed" label="Breed" placeholder="Optional" returnKeyType="done" />
        <ChoiceField control={control} name="sex" label="Sex" options={createOptions(SEX_LABELS)} />
        <TextField
          control={control}
          name="weight"
          label="Weight"
          placeholder="Optional"
          inputMode="decimal"
          trailing={
            <SegmentedControl
              label="Unit"
              options={WEIGHT_UNIT_OPTIONS}
              value={unitField.value}
              onChange={unitField.onChange}
            />
          }
        />
      </Card>
    </FormScreen>
  );
}

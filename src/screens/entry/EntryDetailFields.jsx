import { NameField } from "@/components/entries/NameField";
import { ScoreField } from "@/components/entries/ScoreField";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { Card } from "@/components/ui/Card";
import { ACCIDENT_KIND_LABELS, LOCATION_LABELS } from "@/features/entries/entryOptions";
import { createOptions } from "@/utils/createOptions";

function renderFields({ control, type, dogId }) {
  switch (type) {
    case "pee":
    case "poop":
      return (
        <ChoiceField
          control={control}
          name="location"
          label="Where"
          options={createOptions(LOCATION_LABELS)}
        />
      );
    case "accident":
      return (
        <ChoiceField
          control={control}
          name="accidentKind"
          label="What kind?"
          options={createOptions(ACCIDENT_KIND_LABELS)}
          isOptional
        />
      );
    case "area":
      return <NameField control={control} name="areaName" dogId={dogId} />;
    case "training":
      return (
        <>
          <NameField control={control} name="command" dogId={dogId} />
          <ScoreField control={control} />
        </>
      );
    default:
      return null;
  }
}

/** The fields that only some entry types have. */
export function EntryDetailFields({ control, type, dogId }) {
  const fields = renderFields({ control, type, dogId });
  return fields && <Card key={type}>{fields}</Card>;
}

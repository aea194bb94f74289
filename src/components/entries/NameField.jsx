import { PresetField } from "@/components/forms/PresetField";
import { useNameOptions } from "@/hooks/useNameOptions";

const FIELD_TEXT = {
  command: { label: "Command", placeholder: "New command" },
  areaName: { label: "Which area?", placeholder: "Name of the area" },
};

/** The form's "command" or "areaName": a name used before, a default, or a new one. */
export function NameField({ control, name, dogId }) {
  const presets = useNameOptions(dogId, name);
  return (
    <PresetField
      control={control}
      name={name}
      presets={presets}
      customLabel="+ New"
      isOptional
      {...FIELD_TEXT[name]}
    />
  );
}

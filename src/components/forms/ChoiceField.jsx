import { useController } from "react-hook-form";
import { ChipGroup } from "@/components/ui/Chip";
import { FieldFrame } from "./FieldFrame";

/** One choice among options: [{ value, label }]. With isOptional, a second tap clears the choice. */
export function ChoiceField({ control, name, label, hint, options, isOptional = false }) {
  const { field, fieldState } = useController({ control, name });
  const handleChange = (value) => field.onChange(isOptional && value === field.value ? null : value);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGroup options={options} value={field.value} onChange={handleChange} />
    </FieldFrame>
  );
}

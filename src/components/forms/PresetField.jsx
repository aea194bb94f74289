import { useState } from "react";
import { useController } from "react-hook-form";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { FieldFrame } from "./FieldFrame";
import { Input } from "./Input";

/**
 * A text value chosen from presets ([{ value, label }]) or typed after the customLabel chip. With
 * isOptional, a second tap on the chosen preset clears it. Other props go to the input.
 */
export function PresetField({
  control,
  name,
  label,
  hint,
  presets,
  customLabel = "Other",
  isOptional = false,
  onChange,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name });
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const isPreset = presets.some((preset) => preset.value === field.value);
  const isCustom = isCustomChosen || (field.value !== "" && !isPreset);

  function changeValue(value, isTyped) {
    setIsCustomChosen(isTyped);
    onChange?.(value);
    field.onChange(value);
  }

  const selectPreset = (value) =>
    changeValue(isOptional && !isCustom && value === field.value ? "" : value, false);

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGroup options={presets} value={isCustom ? null : field.value} onChange={selectPreset}>
        <Chip
          label={customLabel}
          isSelected={isCustom}
          onPress={() => changeValue(isCustom ? field.value : "", true)}
        />
      </ChipGroup>
      {isCustom && (
        <Input
          aria-label={inputProps.placeholder}
          autoFocus={isCustomChosen}
          value={field.value}
          isInvalid={fieldState.invalid}
          onChangeText={(text) => changeValue(text, true)}
          onBlur={field.onBlur}
          {...inputProps}
        />
      )}
    </FieldFrame>
  );
}

import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useFormatter } from "@/hooks/useClock";
import { FieldFrame } from "./FieldFrame";
import { InputButton } from "./Input";
import { useInputStyles } from "./useInputStyles";
import { ValuePicker } from "./ValuePicker";

const MODE_ICONS = { date: "calendar-outline", time: "clock-outline", datetime: "calendar-clock-outline" };

function formatValue(formatter, mode, value) {
  if (mode === "date") return formatter.formatDate(value, "withYear");
  return mode === "time" ? formatter.formatTimeOfDay(value) : formatter.formatDateTime(value);
}

/** A box that shows a value and opens ValuePicker for it. With isOptional, the value can be cleared. */
export function PickerInput({
  label,
  mode,
  value,
  onChange,
  placeholder = "Not set",
  isOptional,
  isInvalid,
  minDate,
  maxDate,
}) {
  const inputStyles = useInputStyles();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatValue(formatter, mode, value) : placeholder;
  const canClear = isOptional && Boolean(value);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View style={[inputStyles.box, isInvalid && inputStyles.invalid]}>
      <AppPressable isWide aria-label={`${label}: ${valueText}`} onPress={openPicker} style={styles.button}>
        <AppText variant="input" color={value ? "text" : "textSecondary"} style={styles.value}>
          {valueText}
        </AppText>
        {!canClear && <Icon name={MODE_ICONS[mode]} size={20} color="textSecondary" />}
      </AppPressable>
      {canClear && (
        <InputButton icon="close-circle" label={`Clear ${label}`} onPress={() => onChange(null)} />
      )}
      {isOpen && (
        <ValuePicker
          title={label}
          mode={mode}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

export function PickerField({ control, name, label, hint, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });

  function handleChange(value) {
    field.onChange(value);
    field.onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerInput
        label={label}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={handleChange}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 46, flexDirection: "row", alignItems: "center", gap: 8 },
  value: { flex: 1 },
});

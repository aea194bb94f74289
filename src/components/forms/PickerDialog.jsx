import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useFormatter } from "@/hooks/useClock";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/theme/useTheme";

/** Android has no "datetime" mode, so that opens the date dialog and then the time dialog. */
function AndroidPickerDialog({ mode, initialValue, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { DateTimePicker } = useServices();
  const { is24HourClock } = useFormatter();
  const [step, setStep] = useState({ mode: mode === "time" ? "time" : "date", value: initialValue });
  const hasNextStep = mode === "datetime" && step.mode === "date";

  // The library resets the open dialog whenever a callback changes identity.
  const callbacks = useRef(null);
  useLayoutEffect(() => {
    callbacks.current = { onConfirm, onCancel };
  });
  const handleDismiss = useCallback(() => callbacks.current.onCancel(), []);
  const handleValueChange = useCallback(
    (event, value) => (hasNextStep ? setStep({ mode: "time", value }) : callbacks.current.onConfirm(value)),
    [hasNextStep],
  );

  return (
    <DateTimePicker
      key={step.mode}
      mode={step.mode}
      value={step.value}
      is24Hour={is24HourClock}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

function SheetPickerDialog({ title, mode, initialValue, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(event, pickedValue) => setValue(pickedValue)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

/** The system's picker, shown while mounted. mode is "date", "time" or "datetime"; values are Date objects. */
export const PickerDialog = Platform.OS === "android" ? AndroidPickerDialog : SheetPickerDialog;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});

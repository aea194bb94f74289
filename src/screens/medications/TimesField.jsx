import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard } from "react-native";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { PickerInput } from "@/components/forms/PickerField";
import { ValuePicker } from "@/components/forms/ValuePicker";
import { Button } from "@/components/ui/Button";
import { MAX_TIME_COUNT } from "@/features/medications/medicationFormSchema";

export function TimesField({ control, hint }) {
  const { field, fieldState } = useController({ control, name: "times" });
  const [isAdding, setIsAdding] = useState(false);
  const times = field.value;

  function changeTimes(newTimes) {
    field.onChange(newTimes);
    field.onBlur();
  }

  /** A null newTime removes the time. */
  const replaceTime = (index, newTime) =>
    changeTimes(times.map((time, timeIndex) => (timeIndex === index ? newTime : time)).filter(Boolean));

  return (
    <FieldFrame label="Times" hint={hint} errorMessage={fieldState.error?.message}>
      {times.map((time, index) => (
        <PickerInput
          key={index}
          label={`Time ${index + 1}`}
          mode="time"
          value={time}
          isOptional
          isInvalid={times.indexOf(time) !== index}
          onChange={(newTime) => replaceTime(index, newTime)}
        />
      ))}
      {times.length < MAX_TIME_COUNT && (
        <Button
          label="Add a time"
          icon="plus"
          variant="tonal"
          isSmall
          onPress={() => {
            Keyboard.dismiss();
            setIsAdding(true);
          }}
        />
      )}
      {isAdding && (
        <ValuePicker
          title="Add a time"
          mode="time"
          value={times.at(-1) ?? "08:00"}
          onPick={(time) => changeTimes([...times, time])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FieldFrame>
  );
}

import { useController } from "react-hook-form";
import { FieldFrame } from "./FieldFrame";
import { Input } from "./Input";

export function TextField({ control, name, label, hint, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value ?? ""}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}

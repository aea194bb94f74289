import { TextField } from "@/components/forms/TextField";

export function DisplayNameField(fieldProps) {
  return (
    <TextField
      name="displayName"
      label="Your name"
      autoComplete="given-name"
      autoCapitalize="words"
      autoFocus
      {...fieldProps}
    />
  );
}

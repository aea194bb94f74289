import { useState } from "react";
import { InputButton } from "./Input";
import { TextField } from "./TextField";

export function PasswordField({ isNew, label = "Password", ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name="password"
      label={label}
      hint={isNew ? "At least 8 characters." : null}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      returnKeyType="go"
      trailing={
        <InputButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? "Hide password" : "Show password"}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

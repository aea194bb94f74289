import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { TYPOGRAPHY } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";
import { useInputStyles } from "./useInputStyles";

/** A styled TextInput with optional `leading` and `trailing` elements, or `unit` text, inside its box. */
export function Input({ leading, trailing, unit, isInvalid = false, onBlur, style, ...inputProps }) {
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[inputStyles.box, isFocused && inputStyles.focused, isInvalid && inputStyles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, { color: colors.text }, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {unit && <AppText color="textSecondary">{unit}</AppText>}
      {trailing}
    </View>
  );
}

/** An icon button for the `trailing` slot of an input. */
export function InputButton({ icon, label, onPress }) {
  return (
    <AppPressable aria-label={label} hitSlop={12} onPress={onPress}>
      <Icon name={icon} size={20} color="textSecondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: 10,
  },
  multiline: { minHeight: 76, maxHeight: 220, paddingTop: 12, textAlignVertical: "top" },
});

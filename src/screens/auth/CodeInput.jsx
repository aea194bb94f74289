import { StyleSheet, TextInput, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from "@/features/accounts/accountSchemas";
import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

/** Six boxes under one invisible input, so that paste and one-time-code autofill work as in any field. */
export function CodeInput({ value, isInvalid, onChange }) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.currentBox, isInvalid && styles.invalidBox]}
          >
            <AppText variant="name" isCompact>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={value}
        onChangeText={(text) => onChange(normalizeSignInCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        // caretHidden would also remove the Paste menu on Android.
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  boxes: { flexDirection: "row", gap: 7 },
  box: {
    flex: 1,
    height: 56,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    alignItems: "center",
    justifyContent: "center",
  },
  currentBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: "transparent" },
}));

import { RADIUS } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";

/** The box that text inputs and picker buttons share. */
export const useInputStyles = createStyleHook((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));

import { Text } from "react-native";
import { COMPACT_MAX_FONT_SCALE, MAX_FONT_SCALE, TYPOGRAPHY } from "@/theme/metrics";
import { useTheme } from "@/theme/useTheme";

const SECONDARY_VARIANTS = ["secondary", "label", "caption"];
const TABULAR_FIGURES = { fontVariant: ["tabular-nums"] };

/** variant is a TYPOGRAPHY key and color a theme colour name. isCompact limits scaling in a fixed-size control. */
export function AppText({ variant = "body", color, align, isTabular, isCompact, style, ...textProps }) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? "textSecondary" : "text";
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        isTabular && TABULAR_FIGURES,
        style,
      ]}
      {...textProps}
    />
  );
}

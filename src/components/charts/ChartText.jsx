import { Text } from "react-native-svg";
import { useTheme } from "@/theme/useTheme";

/** An axis label, or with isValue a data label. */
export function ChartText({ isValue = false, textAnchor = "middle", ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      fill={isValue ? colors.text : colors.textSecondary}
      fontSize={11}
      fontWeight={isValue ? "600" : "400"}
      textAnchor={textAnchor}
      {...textProps}
    />
  );
}

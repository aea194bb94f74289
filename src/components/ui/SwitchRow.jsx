import { Switch } from "react-native";
import { LIGHT_COLORS } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";
import { ListRow } from "./ListRow";

export function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      controls={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.switchTrack }}
          thumbColor={LIGHT_COLORS.surface}
        />
      }
    />
  );
}

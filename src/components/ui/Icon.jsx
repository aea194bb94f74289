import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme/useTheme";

// Icons that Material Design Icons lacks, on the same 24-unit grid.
const CUSTOM_ICON_PATHS = {
  "dog-crate":
    "M9.5 3h5A1.5 1.5 0 0 1 16 4.5V5h3a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3V8a3 3 0 0 1 3-3h3v-.5A1.5 1.5 0 0 1 9.5 3ZM5.5 8.5v9H8v-9Zm5.25 0v9h2.5v-9ZM16 8.5v9h2.5v-9Z",
  "dog-bowl":
    "M5.6 10h12.8a1 1 0 0 1 .95.68l2.6 7.5A1 1 0 0 1 21 19.5H3a1 1 0 0 1-.95-1.32l2.6-7.5A1 1 0 0 1 5.6 10Zm1-1.3a2.3 2.3 0 0 1 2.9-2.2 2.75 2.75 0 0 1 5 0 2.3 2.3 0 0 1 2.9 2.2Z",
};

/** A decorative icon. The control or row around it carries the label. */
export function Icon({ name, size = 22, color = "text" }) {
  const { colors } = useTheme();
  if (name in CUSTOM_ICON_PATHS) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path d={CUSTOM_ICON_PATHS[name]} fill={colors[color]} fillRule="evenodd" />
      </Svg>
    );
  }
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

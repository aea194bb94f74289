import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme/useTheme";

const HEADER_WAVES = [
  { color: "decoration", opacity: 0.32, path: "M0 0H390V252C330 290 260 268 190 265S50 272 0 300Z" },
  { color: "decoration", opacity: 0.38, path: "M0 0H390V96C340 84 290 116 220 146S70 184 0 170Z" },
];
const FULL_SCREEN_WAVES = [
  { color: "decoration", opacity: 0.2, path: "M0 0H390V844H0Z" },
  { color: "decoration", opacity: 0.4, path: "M0 270C70 300 150 260 220 218S340 160 390 186V844H0Z" },
  { color: "decoration", opacity: 0.65, path: "M0 520C90 460 250 600 390 522V844H0Z" },
  { color: "wave", opacity: 1, path: "M0 770C120 704 250 824 390 740V844H0Z" },
];

/** The decorative background behind a screen's header, or with isFullScreen behind all of it. */
export function Waves({ isFullScreen = false }) {
  const { colors } = useTheme();
  const waves = isFullScreen ? FULL_SCREEN_WAVES : HEADER_WAVES;
  return (
    <View aria-hidden style={[styles.background, isFullScreen ? styles.fullScreen : styles.header]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 390 ${isFullScreen ? 844 : 300}`}
        preserveAspectRatio="none"
      >
        {waves.map(({ color, opacity, path }) => (
          <Path key={path} d={path} fill={colors[color]} fillOpacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  header: { height: 300 },
  fullScreen: { bottom: 0 },
});

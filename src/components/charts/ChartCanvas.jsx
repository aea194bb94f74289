import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/**
 * An SVG as wide as its card, which a screen reader reads as `summary`. renderContent(width) draws it, and
 * onTap receives { x, y, width }.
 */
export function ChartCanvas({ height, summary, renderContent, onTap }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => Boolean(onTap)}
      onResponderRelease={({ nativeEvent }) =>
        onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY, width })
      }
      style={[styles.canvas, { height }]}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {renderContent(width)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a tap's coordinates relative to the canvas and not to the shape under the finger.
  canvas: { pointerEvents: "box-only" },
});

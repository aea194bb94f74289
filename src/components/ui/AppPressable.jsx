import { Pressable, StyleSheet } from "react-native";

/** A Pressable with press feedback. A wide target such as a row sets isWide, and dims without scaling. */
export function AppPressable({ style, isWide = false, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && (isWide ? styles.dimmed : styles.scaled)]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.85, transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.6 },
});

import { KeyboardAvoidingView, Platform, Pressable, ScrollView, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { AppText } from "./AppText";

/** The scrim and card of a Sheet. isCovered hides them from a screen reader. */
export function SheetPanel({ title, isCovered = false, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View aria-hidden={isCovered} entering={FadeIn.duration(160)} style={StyleSheet.absoluteFill}>
      {/* On iOS, a tap on the time wheel opens a keypad. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === "ios"}
        style={[styles.scrim, { paddingTop: insets.top + SPACING.gutter }]}
      >
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView
          bounces={false}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
        >
          <AppText variant="name" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: RADIUS.heroCard,
    borderTopRightRadius: RADIUS.heroCard,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: 20, paddingTop: 22, gap: 12 },
}));

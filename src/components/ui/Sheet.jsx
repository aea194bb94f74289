import { Modal, Pressable, ScrollView, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { AppText } from "./AppText";

/**
 * A bottom sheet, shown while it is mounted. Render it inside the screen that opens it, so that it can
 * appear above a native modal. It does not avoid the keyboard, so text input belongs on a FormScreen.
 */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The Modal itself is not animated: iOS ignores a navigation that starts while one is animating out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent

      onRequestClose={onClose}
    >
      <Animated.View
        entering={FadeIn.duration(160)}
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
      </Animated.View>
    </Modal>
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

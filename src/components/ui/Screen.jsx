import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StorageErrorNotice } from "@/components/sync/StorageErrorNotice";
import { SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { ToastHost } from "./ToastHost";

/**
 * The frame of every screen: safe areas, a fixed header, a scrolling body and the toast. `footer` holds
 * buttons that stay above the keyboard; `dock` is an element pinned below the body as it is. A screen
 * with its own list sets isScrollable to false.
 */
export function Screen({ background, header, footer, dock, isScrollable = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bodyBottomInset = footer || hasTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {background}
      {header}
      <StorageErrorNotice />
      <View style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + 2 * SPACING.gutter}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bodyBottomInset + SPACING.gutter }]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        <ToastHost bottomInset={bodyBottomInset} />
      </View>
      {dock}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
            style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingTop: 4, gap: SPACING.cardGap },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: 12,
    gap: SPACING.cardGap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

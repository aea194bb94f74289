import { View } from "react-native";
import { SPACING } from "@/theme/metrics";
import { createStyleHook } from "@/theme/useTheme";
import { Button } from "./ui/Button";
import { EmptyState } from "./ui/EmptyState";

export function ErrorScreen({ message, onRetry }) {
  return (
    <View style={useStyles().screen}>
      <EmptyState icon="dog-side" color="note" title="Something went wrong" message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, justifyContent: "center", padding: SPACING.gutter, backgroundColor: colors.background },
}));

import { StyleSheet, View } from "react-native";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconDisc } from "./IconDisc";

/**
 * A row with an icon disc (or a `leading` element), a title and a subtitle. `accessory` shows a value or
 * badge inside the pressable area; `controls` holds buttons, which stay separate for a screen reader.
 */
export function ListRow({
  icon,
  iconColor,
  leading,
  title,
  titleColor,
  subtitle,
  accessory,
  controls,
  onPress,
  hasChevron = Boolean(onPress) && !controls,
}) {
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} color={iconColor} />)}
      <View style={styles.text}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <AppPressable isWide onPress={onPress} style={styles.content}>
          {content}
        </AppPressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  content: {
    flex: 1,
    minHeight: 58,
    paddingVertical: 9,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
});

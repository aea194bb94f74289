import { StyleSheet, View } from "react-native";
import { useFontScale, useIsLargeText } from "@/hooks/useWindowLayout";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { DetailsText } from "./DetailsText";
import { Icon } from "./Icon";
import { IconDisc } from "./IconDisc";

const MIN_CONTENT_WIDTH = 138;

/**
 * A row with an icon disc (or a `leading` element), a title, a subtitle and a third line, `detail`.
 * `accessory` shows a value or badge inside the pressable area; `controls` holds buttons, which stay separate
 * for a screen reader. They move below the text when they would squeeze it, and always with hasLongText.
 */
export function ListRow({
  icon,
  iconColor,
  leading,
  title,
  titleColor,
  subtitle,
  detail,
  detailColor,
  accessory,
  controls,
  hasLongText = false,
  onPress,
  hasChevron = Boolean(onPress) && !controls,
}) {
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const contentStyle = [styles.content, { flexBasis: hasLongText ? "100%" : MIN_CONTENT_WIDTH * fontScale }];
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} color={iconColor} />)}
      <View style={styles.text}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && <DetailsText text={subtitle} />}
        {Boolean(detail) && <DetailsText text={detail} color={detailColor} />}
        {isLargeText && accessory && <View style={styles.inlineGroup}>{accessory}</View>}
      </View>
      {!isLargeText && accessory}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <AppPressable isWide onPress={onPress} style={contentStyle}>
          {content}
        </AppPressable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {controls && <View style={[styles.inlineGroup, styles.controls]}>{controls}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 8,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 58,
    paddingVertical: 9,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
  inlineGroup: { flexDirection: "row", alignItems: "center", gap: 8 },
  controls: { paddingVertical: 9 },
});

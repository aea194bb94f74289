import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SCORE_LABELS } from "@/features/entries/entryOptions";
import { useServices } from "@/hooks/useServices";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

const SCORES = [1, 2, 3, 4, 5];

/** Five stars for the form's `score`. A second tap on the chosen star clears it. */
export function ScoreField({ control }) {
  const { field, fieldState } = useController({ control, name: "score" });
  const { haptics } = useServices();

  function selectScore(score) {
    haptics.playSelection();
    field.onChange(score === field.value ? null : score);
  }

  return (
    <FieldFrame label="How did it go?" errorMessage={fieldState.error?.message}>
      <View role="radiogroup" style={styles.row}>
        {SCORES.map((score) => (
          <AppPressable
            key={score}
            role="radio"
            aria-label={`${score} of 5, ${SCORE_LABELS[score]}`}
            aria-checked={score === field.value}
            onPress={() => selectScore(score)}
            style={styles.star}
          >
            <Icon
              name={score <= field.value ? "star" : "star-outline"}
              size={36}
              color={score <= field.value ? "training" : "textSecondary"}
            />
          </AppPressable>
        ))}
        <AppText variant="secondary">{SCORE_LABELS[field.value]}</AppText>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 3, marginLeft: -4 },
  star: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});

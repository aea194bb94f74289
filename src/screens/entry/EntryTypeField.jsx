import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { EntryTypeDisc } from "@/components/entries/EntryTypeDisc";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";

export function EntryTypeField({ control, dogName }) {
  const { field } = useController({
    control,
    name: "type",
    rules: { deps: ["endAt", "durationText", "command", "areaName"] },
  });
  const [isChoosing, setIsChoosing] = useState(false);

  function selectType(type) {
    field.onChange(type);
    setIsChoosing(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<EntryTypeDisc type={field.value} size={42} />}
          title={ENTRY_TYPES[field.value].label}
          subtitle={dogName}
          controls={
            <Button
              label="Change"
              aria-label="Change type"
              variant="tonal"
              isSmall
              onPress={() => setIsChoosing(true)}
            />
          }
        />
      </RowGroup>
      {isChoosing && (
        <Sheet title="What happened?" onClose={() => setIsChoosing(false)}>
          <View role="radiogroup" style={styles.grid}>
            {Object.entries(ENTRY_TYPES).map(([type, { label }]) => (
              <AppPressable
                key={type}
                role="radio"
                aria-checked={type === field.value}
                onPress={() => selectType(type)}
                style={styles.option}
              >
                <EntryTypeDisc type={type} size={52} isFilled={type === field.value} />
                <AppText variant="control" align="center" isCompact>
                  {label}
                </AppText>
              </AppPressable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 12 },
  option: { width: "25%", alignItems: "center", gap: 4 },
});

import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { DogAvatar } from "@/components/dogs/DogAvatar";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { HeaderRow } from "@/components/ui/ScreenHeader";
import { formatAge } from "@/features/dogs/dogProfile";
import { useCalendar } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";
import { selectAccidentFreeDayCount } from "@/store/selectors/pottySelectors";
import { formatCount, joinDetails } from "@/utils/text";

export function TodayHeader({ dog }) {
  const navigation = useNavigation();
  const { today, timeZone, formatter } = useCalendar();
  const streakDayCount = useSelector((state) =>
    selectAccidentFreeDayCount(state, dog.id, { today, timeZone }),
  );
  const streakText = streakDayCount > 0 && `${formatCount(streakDayCount, "day")} accident-free`;
  const subtitle =
    joinDetails([formatAge(dog.birthDate, today.date), streakText]) ||
    formatter.formatDate(today.date, "long");

  return (
    <HeaderRow>
      <AppPressable
        isWide
        aria-label={`${dog.name}, ${subtitle}. Switch dog`}
        onPress={() => navigation.navigate(ROUTES.dogList)}
        style={styles.dog}
      >
        <DogAvatar dogId={dog.id} size={50} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText variant="name" numberOfLines={1} isCompact style={styles.name}>
              {dog.name}
            </AppText>
            <Icon name="chevron-down" />
          </View>
          <AppText variant="secondary" color="text" numberOfLines={2} isCompact>
            {subtitle}
          </AppText>
        </View>
      </AppPressable>
      <View style={styles.buttons}>
        {dog.careNotes && (
          <IconButton
            icon="clipboard-text-outline"
            label="Care notes"
            onPress={() => navigation.navigate(ROUTES.careNotes)}
          />
        )}
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  dog: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, marginRight: -10 },
  text: { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 2 },
  name: { flexShrink: 1 },
  buttons: { flexDirection: "row", gap: 6 },
});

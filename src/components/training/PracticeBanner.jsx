import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { ElapsedText } from "@/components/entries/ElapsedText";
import { EntryTypeDisc } from "@/components/entries/EntryTypeDisc";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ROUTES } from "@/navigation/routeNames";
import { selectLocalDogState } from "@/store/selectors/sessionSelectors";

/** Leads back to a practice that has not been saved yet. */
export function PracticeBanner({ dogId }) {
  const navigation = useNavigation();
  const { practice } = useSelector((state) => selectLocalDogState(state, dogId));
  if (!practice) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<EntryTypeDisc type="training" isFilled />}
        title={`Practising ${practice.command}`}
        subtitle={practice.endAt ? "Waiting for a score" : "Stopwatch running"}
        accessory={<ElapsedText timer={practice} variant="row" />}
        onPress={() => navigation.navigate(ROUTES.practice)}
      />
    </RowGroup>
  );
}

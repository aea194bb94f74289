import { useSelector } from "react-redux";
import { PendingDot } from "@/components/sync/PendingDot";
import { IconDisc } from "@/components/ui/IconDisc";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { GOOD_CITIZEN_STATUSES } from "@/features/training/goodCitizen";
import { useFormatter } from "@/hooks/useClock";
import { useDog } from "@/hooks/useDog";
import { ROUTES } from "@/navigation/routeNames";
import { selectGoodCitizenProgress } from "@/store/selectors/trainingSelectors";
import { joinDetails } from "@/utils/text";
import { GoodCitizenHeader } from "./GoodCitizenHeader";

export function GoodCitizenScreen({ navigation }) {
  const dog = useDog();
  const formatter = useFormatter();
  const progress = useSelector((state) => selectGoodCitizenProgress(state, dog.id));

  function renderItem(item) {
    const { itemKey, title, status, note, lastPractisedOn } = item;
    const { label, icon, color } = GOOD_CITIZEN_STATUSES[status];
    return (
      <ListRow
        key={itemKey}
        leading={<IconDisc icon={icon} color={color} size={32} isFilled={status === "ready"} />}
        title={title}
        subtitle={joinDetails([
          label,
          lastPractisedOn && `practised ${formatter.formatDatePhrase(lastPractisedOn)}`,
          note,
        ])}
        accessory={<PendingDot collection="cgc" record={item} />}
        onPress={() => navigation.navigate(ROUTES.goodCitizenItem, { itemKey })}
      />
    );
  }

  return (
    <Screen header={<DetailHeader title="Good citizen" />}>
      <GoodCitizenHeader progress={progress} />
      <RowGroup>{progress.items.map(renderItem)}</RowGroup>
      <Notice
        tone="neutral"
        message="Wagday is not affiliated with the American Kennel Club, and “ready” is the owner’s own judgement."
      />
    </Screen>
  );
}

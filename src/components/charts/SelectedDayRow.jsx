import { useNavigation } from "@react-navigation/native";
import { Notice } from "@/components/ui/Notice";
import { useFormatter } from "@/hooks/useClock";
import { ROUTES } from "@/navigation/routeNames";

/** The value of the day that was tapped on a chart, with a link to that day in Log. */
export function SelectedDayRow({ date, valueText }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <Notice
      icon="calendar-outline"
      message={`${formatter.formatRelativeDate(date)}: ${valueText}`}
      actionLabel="Open in Log"
      onAction={() => navigation.popTo(ROUTES.dogTabs, { screen: ROUTES.log, params: { date } })}
    />
  );
}

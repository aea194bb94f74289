import { useSelector } from "react-redux";
import { ReminderPermissionNotice } from "@/components/reminders/ReminderPermissionNotice";
import { DownloadProgressCard } from "@/components/sync/DownloadProgressCard";
import { LostDogNotice } from "@/components/sync/LostDogNotice";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { PracticeBanner } from "@/components/training/PracticeBanner";
import { Screen } from "@/components/ui/Screen";
import { Waves } from "@/components/ui/Waves";
import { useDog } from "@/hooks/useDog";
import { selectIsDogDownloading } from "@/store/selectors/syncSelectors";
import { DaySoFarCard } from "./DaySoFarCard";
import { LastStrip } from "./LastStrip";
import { NextCard } from "./NextCard";
import { OverdueTimerPrompt } from "./OverdueTimerPrompt";
import { QuickLogGrid } from "./QuickLogGrid";
import { TimerBanners } from "./TimerBanners";
import { TimerTotalsCard } from "./TimerTotalsCard";
import { TodayHeader } from "./TodayHeader";

export function TodayScreen() {
  const dog = useDog();
  const isDownloading = useSelector((state) => selectIsDogDownloading(state, dog.id));
  return (
    <Screen background={<Waves />} header={<TodayHeader dog={dog} />} dock={<QuickLogGrid dogId={dog.id} />}>
      <LostDogNotice />
      <TimerBanners dogId={dog.id} />
      <PracticeBanner dogId={dog.id} />
      {isDownloading ? (
        <DownloadProgressCard dog={dog} />
      ) : (
        <>
          <NextCard dog={dog} />
          <LastStrip dogId={dog.id} />
          <SyncNotice />
          <ReminderPermissionNotice />
          <DaySoFarCard dog={dog} />
          <TimerTotalsCard dogId={dog.id} />
          <OverdueTimerPrompt dogId={dog.id} />
        </>
      )}
    </Screen>
  );
}

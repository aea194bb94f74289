import { useSelector } from "react-redux";
import { ProgressBar } from "@/components/charts/ProgressBar";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SkeletonCards } from "@/components/ui/SkeletonCards";
import { selectDownloadProgress, selectIsOnline } from "@/store/selectors/syncSelectors";

/** Stands in for a screen's content while a dog's records load or download, so that the dog never looks empty. */
export function DownloadProgressCard({ dog }) {
  const progress = useSelector((state) => selectDownloadProgress(state, dog.id));
  const isOnline = useSelector(selectIsOnline);
  return (
    <>
      {progress < 1 && (
        <Card title={`Fetching ${dog.name}’s records`}>
          <ProgressBar label="Download" progress={progress} />
          <AppText variant="secondary">
            {isOnline
              ? "You can start logging while this finishes."
              : "This continues when you’re back online. You can log in the meantime."}
          </AppText>
        </Card>
      )}
      <SkeletonCards count={2} />
    </>
  );
}

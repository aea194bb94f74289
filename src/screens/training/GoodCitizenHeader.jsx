import { ProgressBar } from "@/components/charts/ProgressBar";
import { Card } from "@/components/ui/Card";
import { HeroRow } from "@/components/ui/HeroRow";

/** progress is the result of getGoodCitizenProgress. Children go on the right. */
export function GoodCitizenHeader({ progress, title, children }) {
  const { items, readyCount, practisingCount, notStartedCount } = progress;
  const readyText = `${readyCount} of ${items.length} ready`;
  return (
    <Card>
      <HeroRow
        icon="medal"
        title={title ?? readyText}
        subtitle={title ? readyText : `${practisingCount} practising · ${notStartedCount} not started`}
      >
        {children}
      </HeroRow>
      <ProgressBar label="Items ready" progress={readyCount / items.length} />
    </Card>
  );
}

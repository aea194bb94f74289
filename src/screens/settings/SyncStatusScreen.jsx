import { sort } from "d3-array";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { PagedRowGroup } from "@/components/ui/PagedRowGroup";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { describeOutboxItem } from "@/features/records/describeOutboxItem";
import { useFormatter } from "@/hooks/useClock";
import { selectDog } from "@/store/selectors/dogSelectors";
import { selectIsOnline, selectOutboxItems } from "@/store/selectors/syncSelectors";
import { discardChange, retrySync } from "@/store/thunks/syncThunks";
import { joinDetails } from "@/utils/text";

function OutboxRow({ item, onDiscard }) {
  const formatter = useFormatter();
  const dogName = useSelector((state) => selectDog(state, item.dogId)?.name ?? item.payload.name);
  const { label, icon, color } = describeOutboxItem(item);
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={label}
      subtitle={joinDetails([dogName, formatter.formatDateTime(item.payload.updatedAt)])}
      controls={
        item.isRefused && (
          <Button
            label="Discard"
            aria-label="Discard change"
            variant="tonal"
            color="danger"
            isSmall
            onPress={onDiscard}
          />
        )
      }
    />
  );
}

export function SyncStatusScreen() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const items = sort(useSelector(selectOutboxItems), (item) => -item.payload.updatedAt);
  const refusedItems = items.filter((item) => item.isRefused);
  const [discardedItemId, setDiscardedItemId] = useState(null);
  const discardedItem = items.find((item) => item.id === discardedItemId);
  const renderRow = (item) => (
    <OutboxRow key={item.id} item={item} onDiscard={() => setDiscardedItemId(item.id)} />
  );

  return (
    <Screen
      header={<DetailHeader title="Sync" />}
      footer={
        items.length > 0 &&
        isOnline && <Button label="Retry" icon="refresh" onPress={() => dispatch(retrySync())} />
      }
    >
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message="Offline. Changes are kept on this phone and sent when you’re back online."
        />
      )}
      {items.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title="Nothing waiting"
          message="Everything from this phone has been sent to your household."
        />
      )}
      <PagedRowGroup label="Couldn’t be synced" items={refusedItems} renderRow={renderRow} />
      {refusedItems.length > 0 && (
        <Notice
          tone="warning"
          message="Only this phone has these changes. Retry, or discard one to go back to your household’s version."
        />
      )}
      <PagedRowGroup
        label="Waiting to sync"
        items={items.filter((item) => !item.isRefused)}
        renderRow={renderRow}
      />
      {discardedItem && (
        <ConfirmSheet
          title="Discard this change?"
          message="This phone goes back to the version that the rest of your household has."
          confirmLabel="Discard change"
          onConfirm={() => dispatch(discardChange(discardedItem))}
          onCancel={() => setDiscardedItemId(null)}
        />
      )}
    </Screen>
  );
}

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";

/** Asks before a destructive action. While an asynchronous onConfirm runs or after it fails, the sheet shows that. */
export function ConfirmSheet({ title, message, confirmLabel, cancelLabel = "Cancel", onConfirm, onCancel }) {
  const { run, isRunning, errorMessage } = useAsyncAction(onConfirm);
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={confirmLabel} color="danger" isLoading={isRunning} onPress={() => run()} />
      <Button label={cancelLabel} variant="tonal" isDisabled={isRunning} onPress={onCancel} />
    </Sheet>
  );
}

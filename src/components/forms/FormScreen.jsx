import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useFormState } from "react-hook-form";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useServices } from "@/hooks/useServices";

/**
 * A modal form with Save above the keyboard and a prompt before discarding changes. The screen closes
 * after onSave(values) or onDelete(); onSaved(result) or onDeleted() replaces that. When onSave rejects, the
 * form stays open and shows the message for the error's code from errorMessages.
 */
export function FormScreen({
  title,
  form,
  saveLabel = "Save",
  errorMessages,
  onSave,
  onSaved,
  deleteLabel,
  onDelete,
  onDeleted,
  children,
}) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);
  // Leaving goes through state, so that the prompt is disabled and closed before the screen is removed.
  const [exit, setExit] = useState(null);
  const submission = useFormSubmit(form, saveValues, errorMessages);
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
  const errorMessage = hasFieldErrors ? "Check the fields marked in red." : submission.errorMessage;

  usePreventRemove(isDirty && !exit, ({ data }) => setBlockedAction(data.action));

  const leaveScreen = useEffectEvent(() => {
    if (exit.reason === "discarded") navigation.dispatch(blockedAction);
    else if (exit.reason === "saved" && onSaved) onSaved(exit.result);
    else if (exit.reason === "deleted" && onDeleted) onDeleted();
    else navigation.goBack();
  });

  useEffect(() => {
    if (exit) leaveScreen();
  }, [exit]);

  async function saveValues(values) {
    setExit({ reason: "saved", result: await onSave(values) });
    haptics.playSuccess();
  }

  function handleDelete() {
    onDelete();
    setExit({ reason: "deleted" });
  }

  return (
    <Screen
      header={<DetailHeader title={title} backIcon="close" />}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={saveLabel}
            isLoading={submission.isRunning || exit?.reason === "saved"}
            onPress={submission.submit}
          />
        </>
      }
    >
      {children}
      {onDelete && (
        <Button
          label={deleteLabel}
          icon="trash-can-outline"
          variant="tonal"
          color="danger"
          onPress={handleDelete}
        />
      )}
      {blockedAction && !exit && (
        <ConfirmSheet
          title="Discard changes?"
          message="What you changed here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => setExit({ reason: "discarded" })}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

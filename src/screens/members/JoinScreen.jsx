import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Columns } from "@/components/ui/Columns";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { PermissionNotice } from "@/components/ui/PermissionNotice";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import { Sheet } from "@/components/ui/Sheet";
import {
  formatInviteCode,
  INVALID_CODE_MESSAGE,
  joinSchema,
  normalizeInviteCode,
  parseInviteLink,
} from "@/features/members/inviteCodes";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useOpenDog } from "@/hooks/useOpenDog";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useServices } from "@/hooks/useServices";
import { joinWithCode } from "@/store/thunks/memberThunks";
import { RADIUS } from "@/theme/metrics";

function ScannerSheet({ onCode, onClose }) {
  const { QrScanner } = useServices();
  const [isOtherCode, setIsOtherCode] = useState(false);

  function handleScan(text) {
    const code = parseInviteLink(text);
    if (code) onCode(code);
    else setIsOtherCode(true);
  }

  return (
    <Sheet title="Scan the invite" onClose={onClose}>
      <View style={styles.scanner}>
        <QrScanner onScan={handleScan} style={StyleSheet.absoluteFill} />
      </View>
      {isOtherCode && <Notice tone="warning" message="That QR code isn’t a Wagday invite." />}
      <Button label="Cancel" variant="tonal" onPress={onClose} />
    </Sheet>
  );
}

/** params: { code? }, from an invite link. */
export function JoinScreen({ route }) {
  const dispatch = useDispatch();
  const openDog = useOpenDog();
  const { readClipboardText, requestCameraPermission } = useServices();
  const [cameraState, setCameraState] = useState("closed");
  const form = useSchemaForm({
    schema: joinSchema,
    defaultValues: { code: route.params ? formatInviteCode(route.params.code) : "" },
  });
  const submission = useFormSubmit(form, async ({ code }) => openDog(await dispatch(joinWithCode(code))), {
    "not-found": INVALID_CODE_MESSAGE,
  });

  async function pasteCode() {
    form.setValue("code", normalizeInviteCode(await readClipboardText()), { shouldValidate: true });
  }

  async function openScanner() {
    Keyboard.dismiss();
    setCameraState((await requestCameraPermission()) ? "open" : "denied");
  }

  function submitScannedCode(code) {
    setCameraState("closed");
    form.setValue("code", formatInviteCode(code));
    submission.submit();
  }

  return (
    <Screen
      header={<DetailHeader title="Join with code" backIcon="close" />}
      footer={
        <>
          {submission.errorMessage && <Notice tone="danger" message={submission.errorMessage} />}
          <Button label="Join" isLoading={submission.isRunning} onPress={submission.submit} />
        </>
      }
    >
      {cameraState === "denied" && (
        <PermissionNotice message="Wagday needs the camera to scan an invite. You can type the code instead." />
      )}
      <EmptyState
        icon="ticket-confirmation"
        title="Enter your invite"
        message="The owner makes one under Settings, Members. It works once, for 48 hours."
      >
        <TextField
          control={form.control}
          name="code"
          label="Invite code"
          placeholder="XXXX-XXXX"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
          style={styles.code}
        />
        <Columns>
          <Button label="Paste" icon="content-paste" variant="tonal" isSmall onPress={pasteCode} />
          <Button label="Scan QR" icon="qrcode-scan" variant="tonal" isSmall onPress={openScanner} />
        </Columns>
      </EmptyState>
      {cameraState === "open" && (
        <ScannerSheet onCode={submitScannedCode} onClose={() => setCameraState("closed")} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, fontWeight: "700", letterSpacing: 2, textAlign: "center" },
  scanner: { aspectRatio: 1, borderRadius: RADIUS.card, overflow: "hidden" },
});

import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { HeroRow } from "@/components/ui/HeroRow";
import { Notice } from "@/components/ui/Notice";
import { PermissionNotice } from "@/components/ui/PermissionNotice";
import { Screen } from "@/components/ui/Screen";
import { DetailHeader } from "@/components/ui/ScreenHeader";
import {
  formatInviteCode,
  INVALID_CODE_MESSAGE,
  joinSchema,
  normalizeInviteCode,
} from "@/features/members/inviteCodes";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useOpenDog } from "@/hooks/useOpenDog";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useServices } from "@/hooks/useServices";
import { joinWithCode } from "@/store/thunks/memberThunks";
import { ScannerSheet } from "./ScannerSheet";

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
      <Card isHero>
        <HeroRow
          icon="ticket-confirmation"
          title="Enter your invite"
          subtitle="The owner makes one under Settings, Members. It works once, for 48 hours."
        />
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
      </Card>
      {cameraState === "open" && (
        <ScannerSheet onCode={submitScannedCode} onClose={() => setCameraState("closed")} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, fontWeight: "700", letterSpacing: 2, textAlign: "center" },
});

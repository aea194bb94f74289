import { useState } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useDispatch } from "react-redux";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { ENTRY_TYPES } from "@/features/entries/entryTypes";
import { createInviteLink, formatInviteCode } from "@/features/members/inviteCodes";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFormatter } from "@/hooks/useClock";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { createInvite } from "@/store/thunks/memberThunks";
import { LIGHT_COLORS } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";

function InviteDetails({ dog, invite: { code, expiresAt } }) {
  const formatter = useFormatter();
  const { copyText, shareText } = useServices();
  const { showToast } = useToast();
  const link = createInviteLink(code);

  async function copyCode() {
    await copyText(code);
    showToast({ message: "Code copied" });
  }

  return (
    <>
      <View accessible role="img" aria-label="QR code of the invite" style={styles.qrFrame}>
        <QRCode value={link} size={164} color={LIGHT_COLORS.text} backgroundColor={LIGHT_COLORS.surface} />
      </View>
      <View>
        <AppText
          testID="invite-code"
          variant="pageTitle"
          align="center"
          selectable
          isCompact
          style={styles.code}
        >
          {formatInviteCode(code)}
        </AppText>
        <AppText variant="secondary" align="center">
          Works once, until {formatter.formatDateTime(expiresAt)}
        </AppText>
      </View>
      <Columns>
        <Button label="Copy" icon="content-copy" variant="tonal" onPress={copyCode} />
        <Button
          label="Share"
          icon="export-variant"
          onPress={() =>
            shareText(
              `Help look after ${dog.name} on Wagday. Open ${link} or join with the code ${formatInviteCode(code)}.`,
            )
          }
        />
      </Columns>
    </>
  );
}

export function InviteCard({ dog }) {
  const dispatch = useDispatch();
  const [invite, setInvite] = useState(null);
  const { run, isRunning, errorMessage } = useAsyncAction(async () =>
    setInvite(await dispatch(createInvite(dog.id))),
  );
  const errorNotice = errorMessage && <Notice tone="danger" message={errorMessage} />;

  if (!invite) {
    return (
      <EmptyState
        icon="account-multiple-plus"
        accents={[ENTRY_TYPES.walk, ENTRY_TYPES.meal]}
        title="Share the care"
        message={`Family, sitters and walkers can log for ${dog.name}, mark doses and see what’s next.`}
      >
        {errorNotice}
        <Button label="Create invite code" isLoading={isRunning} onPress={run} />
      </EmptyState>
    );
  }
  return (
    <Card isHero style={styles.card}>
      <InviteDetails dog={dog} invite={invite} />
      {errorNotice}
      <Button label="Create another code" variant="text" isLoading={isRunning} onPress={run} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 8 },
  // Scanners need dark modules on a light margin, in both themes.
  qrFrame: {
    alignSelf: "center",
    padding: 18,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.surface,
  },
  code: { letterSpacing: 3 },
});

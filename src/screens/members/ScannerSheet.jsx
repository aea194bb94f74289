import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { parseInviteLink } from "@/features/members/inviteCodes";
import { useServices } from "@/hooks/useServices";
import { RADIUS } from "@/theme/metrics";

export function ScannerSheet({ onCode, onClose }) {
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

const styles = StyleSheet.create({
  scanner: { aspectRatio: 1, borderRadius: RADIUS.card, overflow: "hidden" },
});

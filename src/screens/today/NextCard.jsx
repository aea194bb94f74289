import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { NextPotty } from "./NextPotty";

export function NextCard({ dog }) {
  return (
    <Card style={styles.card}>
      <NextPotty dog={dog} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
});

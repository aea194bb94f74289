import { Children, Fragment } from "react";
import { View } from "react-native";
import { createStyleHook } from "@/theme/useTheme";
import { Card } from "./Card";
import { SectionLabel } from "./SectionLabel";

function Divider() {
  return <View style={useStyles().divider} />;
}

/** Puts a divider between its children. */
export function DividedRows({ children }) {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows under an optional uppercase label. */
export function RowGroup({ label, children }) {
  const styles = useStyles();
  return (
    <>
      {label && <SectionLabel>{label}</SectionLabel>}
      <Card style={styles.card}>
        <DividedRows>{children}</DividedRows>
      </Card>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));

import { useIsFocused } from "@react-navigation/native";
import { createContext, useContext, useEffect, useLayoutEffect, useState } from "react";
import { Keyboard, Modal } from "react-native";
import { SheetPanel } from "./SheetPanel";

const SetNestedSheetContext = createContext(null);

function ModalSheet(sheet) {
  const [nestedSheet, setNestedSheet] = useState(null);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // The Modal itself is not animated: iOS ignores a navigation that starts while one is animating out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={(nestedSheet ?? sheet).onClose}
    >
      <SetNestedSheetContext value={setNestedSheet}>
        <SheetPanel {...sheet} isCovered={nestedSheet !== null} />
      </SetNestedSheetContext>
      {nestedSheet && <SheetPanel {...nestedSheet} />}
    </Modal>
  );
}

/** Shares its parent's Modal. When two nested Modals unmount together, iOS leaves the outer one blocking all touches. */
function NestedSheet(sheet) {
  const setNestedSheet = useContext(SetNestedSheetContext);
  useLayoutEffect(() => {
    setNestedSheet(sheet);
    return () => setNestedSheet(null);
  }, [setNestedSheet, sheet]);
  return null;
}

/** A bottom sheet, shown while it is mounted and its screen is focused. It can contain one other Sheet. */
export function Sheet({ title, onClose, children }) {
  const isFocused = useIsFocused();
  const Container = useContext(SetNestedSheetContext) ? NestedSheet : ModalSheet;
  if (!isFocused) return null;
  return (
    <Container title={title} onClose={onClose}>
      {children}
    </Container>
  );
}

import { useContext, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { SECOND_MS } from "@/features/time/timeUnits";
import { CurrentToastContext, ServicesContext, ToastActionsContext } from "./contexts";

const TOAST_DURATION_MS = 5 * SECOND_MS;
const SCREEN_READER_TOAST_DURATION_MS = 20 * SECOND_MS;

export function ToastProvider({ children }) {
  const { subscribeToScreenReader } = useContext(ServicesContext);
  const [toast, setToast] = useState(null);
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  const actions = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  useEffect(() => subscribeToScreenReader(setIsScreenReaderEnabled), [subscribeToScreenReader]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].filter(Boolean).join(". "));
    const durationMs = isScreenReaderEnabled ? SCREEN_READER_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeout = setTimeout(actions.hideToast, durationMs);
    return () => clearTimeout(timeout);
  }, [actions, isScreenReaderEnabled, toast]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

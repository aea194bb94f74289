import { useContext } from "react";
import { ToastActionsContext } from "@/providers/contexts";

/**
 * Returns { showToast, hideToast }. A toast is { message, detail?, isError?, onUndo?, actionGroups? }, where
 * each group is a list of { label, onPress }. Showing a toast replaces the current one and restarts the timeout.
 */
export function useToast() {
  return useContext(ToastActionsContext);
}

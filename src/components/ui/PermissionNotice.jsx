import { useServices } from "@/hooks/useServices";
import { Notice } from "./Notice";

/** Says why a denied permission is needed, and opens the phone's settings. */
export function PermissionNotice({ message }) {
  const { openAppSettings } = useServices();
  return (
    <Notice
      tone="warning"
      icon="lock-outline"
      message={message}
      actionLabel="Open settings"
      onAction={openAppSettings}
    />
  );
}

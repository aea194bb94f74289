import { IconDisc } from "@/components/ui/IconDisc";
import { LOG_TYPES } from "@/features/entries/entryTypes";

export function EntryTypeDisc({ type, size, isFilled }) {
  const { icon, color } = LOG_TYPES[type];
  return <IconDisc icon={icon} color={color} size={size} isFilled={isFilled} />;
}

import { useFontScale } from "@/hooks/useWindowLayout";
import { AppText } from "./AppText";

const MAX_LINE_COUNT = 3;
const MAX_UNBROKEN_LENGTH = 10;
const NO_BREAK_SPACE = "\u00A0";

/** Secondary text from joinDetails. No line breaks inside a short part such as "9.4 kg", or before a dot. */
export function DetailsText({ text, color }) {
  const parts = text
    .split(" · ")
    .map((part) => (part.length <= MAX_UNBROKEN_LENGTH ? part.replace(/ /g, NO_BREAK_SPACE) : part));
  return (
    <AppText variant="secondary" color={color} numberOfLines={Math.ceil(MAX_LINE_COUNT * useFontScale())}>
      {parts.join(`${NO_BREAK_SPACE}· `)}
    </AppText>
  );
}

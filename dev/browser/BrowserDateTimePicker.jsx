import { format } from "date-fns/format";
import { parse } from "date-fns/parse";

const INPUTS = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  time: { type: "time", pattern: "HH:mm" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** An HTML input with the props of @react-native-community/datetimepicker. */
export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  themeVariant,
  onValueChange,
}) {
  const { type, pattern } = INPUTS[mode];
  return (
    <input
      data-testid="picker"
      type={type}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={(event) =>
        event.target.value && onValueChange(event, parse(event.target.value, pattern, value))
      }
      style={{
        padding: 14,
        fontSize: 17,
        borderRadius: 12,
        border: "1px solid gray",
        colorScheme: themeVariant,
      }}
    />
  );
}

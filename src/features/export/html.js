import escapeHtml from "escape-html";

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return value === false ? "" : escapeHtml(value ?? "");
}

/** A template tag that escapes every value except the results of other html templates. Read the result's `text`. */
export function html(strings, ...values) {
  return new Markup(strings.map((part, index) => part + renderValue(values[index])).join(""));
}

import { number } from "yup";

/** Parses a number as people type it: "4,5", "4.5" or " 4.5 ". Blank text is null, and other text is NaN. */
export function parseDecimal(text) {
  const normalizedText = String(text ?? "")
    .trim()
    .replace(",", ".");
  if (normalizedText === "") return null;
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function createDecimalSchema(message) {
  return number()
    .transform((value, typedText) => parseDecimal(typedText))
    .typeError(message)
    .nullable();
}

export function createIntegerSchema(min, max) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return createDecimalSchema(message).required(message).integer(message).min(min, message).max(max, message);
}

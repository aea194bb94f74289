import { string } from "yup";

// Text over the limit gets an error instead of being truncated, so nothing typed is lost and no emoji is
// cut in half. maxLength counts UTF-16 code units, which is never less than the security rules count.
function createTextSchema(maxLength) {
  return string()
    .trim()
    .max(maxLength, ({ value }) => `Use ${maxLength} characters or fewer. This has ${value.length}.`);
}

export function createRequiredTextSchema(maxLength, requiredMessage) {
  return createTextSchema(maxLength).required(requiredMessage);
}

/** Blank text becomes null. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .transform((value) => value || null)
    .nullable()
    .default(null);
}

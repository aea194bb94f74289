import { object, string } from "yup";
import { createRequiredTextSchema } from "@/features/forms/textSchemas";
import { MINUTE_MS } from "@/features/time/timeUnits";

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_DELAY_MS = MINUTE_MS;

const EMAIL_MESSAGE = "Enter an email address, such as sam@example.com.";

const emailSchema = string()
  .trim()
  .lowercase()
  .required(EMAIL_MESSAGE)
  .max(254, EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE)
  .matches(/@.+\./, EMAIL_MESSAGE);
const displayNameSchema = createRequiredTextSchema(40, "Enter the name your household knows you by.");
const newPasswordSchema = string()
  .min(8, "Use at least 8 characters.")
  .max(128, "Use 128 characters or fewer.");

export const signInSchema = object({
  email: emailSchema,
  password: string().required("Enter your password."),
});
export const signUpSchema = object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});
export const displayNameFormSchema = object({ displayName: displayNameSchema });
export const passwordFormSchema = object({ password: newPasswordSchema });

export function normalizeEmail(text) {
  return emailSchema.cast(text);
}

/** Takes the code from pasted text. A digit typed after a full code starts a new one. */
export function normalizeSignInCode(text) {
  const digits = /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, "");
  return digits.length > SIGN_IN_CODE_LENGTH
    ? digits.slice(SIGN_IN_CODE_LENGTH, 2 * SIGN_IN_CODE_LENGTH)
    : digits;
}

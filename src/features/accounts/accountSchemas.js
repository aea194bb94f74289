import { object, string } from "yup";
import { createRequiredTextSchema } from "@/features/forms/textSchemas";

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

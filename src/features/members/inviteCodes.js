import { object, string } from "yup";

export const INVALID_CODE_MESSAGE = "Code not valid";

export function createInviteLink(code) {
  return `wagday://join/${code}`;
}

/** Returns the code of an invite link found anywhere in `text`, or null. */
export function parseInviteLink(text) {
  return /\/join\/([A-Z0-9]{8})\b/i.exec(text)?.[1].toUpperCase() ?? null;
}

/** Accepts a link, a whole pasted invitation, or a code in any case with spaces or dashes. */
export function normalizeInviteCode(text) {
  return parseInviteLink(text) ?? text.replace(/[\s\-–—]/g, "").toUpperCase();
}

export function formatInviteCode(code) {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export const joinSchema = object({
  code: string()
    .transform(normalizeInviteCode)
    .matches(/^[A-Z0-9]{8}$/, "An invite code has 8 letters and digits."),
});

const { randomInt } = require("node:crypto");
const { HttpsError } = require("firebase-functions/https");
const logger = require("firebase-functions/logger");
const { defineSecret } = require("firebase-functions/params");
const { createTransport } = require("nodemailer");
const { object } = require("yup");
const { definePublicCallable } = require("../shared/callables");
const { DAY_MS, getDeleteAt, HOUR_MS, MINUTE_MS } = require("../shared/durations");
const { consumeRateLimits } = require("../shared/rateLimits");
const { computeHmac, emailSchema, getCodeReference, signInCodeKey } = require("./signInCodes");

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
// Nodemailer's own timeouts outlast the function's 60 s, which would end the call before its refund.
const SMTP_TIMEOUT_MS = 15_000;

const smtpUrl = defineSecret("SMTP_URL");
const mailFrom = defineSecret("MAIL_FROM");

function sendCode(email, code) {
  const transport = createTransport({
    url: smtpUrl.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return transport.sendMail({
    from: { name: "Wagday", address: mailFrom.value() },
    to: { address: email },
    subject: `${code} is your Wagday code`,
    text: `Your Wagday sign-in code is ${code}.\n\nIt works once, for 10 minutes. If you didn’t ask for it, you can ignore this email.\n`,
  });
}

/** Mails a six-digit code. It never looks the account up, so known and unknown addresses get the same reply. */
const requestSignInCode = definePublicCallable(
  { schema: object({ email: emailSchema }), secrets: [signInCodeKey, smtpUrl, mailFrom] },
  async ({ input: { email }, ipAddress }) => {
    const addressLimits = [
      { key: `code-minute-${computeHmac(email)}`, maxCount: 1, windowMs: MINUTE_MS },
      { key: `code-day-${computeHmac(email)}`, maxCount: 5, windowMs: DAY_MS },
    ];
    const callerLimit = { key: `code-caller-${computeHmac(ipAddress)}`, maxCount: 20, windowMs: HOUR_MS };
    const refundAttempt = await consumeRateLimits([...addressLimits, callerLimit]);
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    try {
      await sendCode(email, code);
    } catch (error) {
      logger.error("The SMTP server did not accept a sign-in code", {
        code: error.code,
        responseCode: error.responseCode,
      });
      await refundAttempt(addressLimits);
      throw new HttpsError("aborted", "The SMTP server did not accept the mail");
    }
    // Stored only after the mail is accepted, so that a refunded request never grants new attempts.
    await getCodeReference(email).set({
      codeHmac: computeHmac(email, code),
      expiresAt: Date.now() + CODE_LIFETIME_MS,
      attemptCount: 0,
      deleteAt: getDeleteAt(CODE_LIFETIME_MS),
    });
    return {};
  },
);

module.exports = { requestSignInCode };

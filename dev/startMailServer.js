import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_HOST, PORTS } from "./settings";

/**
 * Starts the SMTP server that the emulated functions send to. It passes { to, subject, text } to onMail,
 * and rejects the mail when onMail throws. Returns a function that stops it.
 */
export async function startMailServer(onMail) {
  async function receiveMail(stream) {
    const { to, subject, text } = await simpleParser(stream);
    onMail({ to: to.text, subject, text });
  }

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, session, callback) => receiveMail(stream).then(() => callback(), callback),
  });
  await once(server.listen(PORTS.smtp, LOOPBACK_HOST), "listening");
  return () => new Promise((resolve) => server.close(resolve));
}

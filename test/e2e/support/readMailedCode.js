import { LOOPBACK_HOST, PORTS } from "../../../dev/settings";

/** Returns the code in the newest mail that the development SMTP server received for the address. */
export async function readMailedCode(email) {
  const mails = await (await fetch(`http://${LOOPBACK_HOST}:${PORTS.inbox}`)).json();
  return /\d{6}/.exec(mails.findLast((mail) => mail.to === email).text)[0];
}

// Runs under dev/withEmulators.js: starts the mail server, seeds the demo household and starts Expo.
import { spawn } from "node:child_process";
import { createServer } from "node:http";
import { seedDemoData } from "./seed/seedDemoData";
import { TEST_PASSWORD, TEST_USERS } from "./seed/testLogins";
import { LOOPBACK_HOST, PORTS } from "./settings";
import { startMailServer } from "./startMailServer";

async function startInbox() {
  const mails = [];
  await startMailServer((mail) => {
    mails.push(mail);
    console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}`);
  });
  createServer((request, response) => {
    response.setHeader("Content-Type", "application/json").end(JSON.stringify(mails));
  }).listen(PORTS.inbox, LOOPBACK_HOST);
}

function printTestLogins() {
  console.log(
    `\nWagday: http://localhost:${PORTS.expo}\nTest logins, all with the password ${TEST_PASSWORD}:`,
  );
  for (const { email, description } of Object.values(TEST_USERS))
    console.log(`  ${email.padEnd(20)} ${description}`);
  console.log();
}

function startExpo() {
  const hostFlag = process.argv.includes("--lan") ? "--lan" : "--localhost";
  // EXPO_OFFLINE lets Expo start without an account or an internet connection.
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_TYPESCRIPT_SETUP: "1" };
  const expo = spawn("expo", ["start", "dev", hostFlag, "--port", PORTS.expo], { stdio: "inherit", env });
  expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
}

async function startDevelopment() {
  await startInbox();
  await seedDemoData({ now: Date.now(), timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  printTestLogins();
  startExpo();
}

startDevelopment();

// Usage: node dev/withEmulators.js [--lan] COMMAND. Runs COMMAND while the Firebase emulators are up.
const { spawn } = require("node:child_process");
const fs = require("node:fs");
const { LOOPBACK_HOST, PORTS, PROJECT_ID } = require("./settings");

const LAN_CONFIG_PATH = "firebase.lan.json";
const EMULATOR_NAMES = ["auth", "firestore", "functions"];

function writeLanConfig() {
  const config = JSON.parse(fs.readFileSync("firebase.json", "utf8"));
  for (const name of EMULATOR_NAMES) config.emulators[name].host = "0.0.0.0";
  fs.writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config));
  return LAN_CONFIG_PATH;
}

const isLan = process.argv[2] === "--lan";
const [command, ...commandArguments] = process.argv.slice(isLan ? 3 : 2);
const commandLine = [command, ...commandArguments.map((argument) => JSON.stringify(argument))].join(" ");
const configPath = isLan ? writeLanConfig() : "firebase.json";

// The Functions emulator reads secrets from this ignored file instead of Secret Manager.
fs.writeFileSync(
  "functions/.secret.local",
  `SMTP_URL=smtp://${LOOPBACK_HOST}:${PORTS.smtp}\nMAIL_FROM=wagday@example.com\nSIGN_IN_CODE_KEY=emulator-only-key\n`,
);

const emulators = spawn(
  "firebase",
  [
    "emulators:exec",
    "--only",
    EMULATOR_NAMES.join(","),
    "--project",
    PROJECT_ID,
    "--config",
    configPath,
    commandLine,
  ],
  // Without this variable, firebase-admin probes a cloud metadata address.
  {
    stdio: "inherit",
    env: { ...process.env, METADATA_SERVER_DETECTION: "none", FUNCTIONS_DISCOVERY_TIMEOUT: "60" },
  },
);

// Ctrl-C reaches the whole process group. This process waits for the emulators to shut down.
process.on("SIGINT", () => {});
emulators.on("exit", (exitCode) => process.exit(exitCode ?? 1));

const { defineConfig } = require("@playwright/test");
const { PORTS } = require("./dev/settings");
const { findChromium } = require("./scripts/findChromium");

const baseURL = `http://localhost:${PORTS.expo}`;

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: findChromium(),
      // The browser can reach only this machine.
      args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost"],
    },
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots", timeout: 600_000, use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: "npm run dev",
    // Waiting for the bundle keeps its first build out of the first test's time.
    url: `${baseURL}/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    env: { EXPO_UNSTABLE_HEADLESS: "1" },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 30_000 },
  },
});

import { expect } from "@playwright/test";
import { TEST_PASSWORD } from "../../../dev/seed/testLogins";
import { PORTS } from "../../../dev/settings";

const EMULATOR_URL_PATTERN = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

/** Wraps a page in the actions that a user performs. Controls are found by role and label. */
export async function createPhone(page) {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  const getTestId = (testId) => page.getByTestId(testId).filter({ visible: true });
  const getField = (label) =>
    page.getByLabel(label, { exact: true }).and(page.locator("input, textarea")).filter({ visible: true });
  // A sheet or toast comes after the screen under it, so the last match is the one on top.
  const tapButton = (name) => getControl("button", name).last().click();

  await page.addInitScript(() => {
    Object.defineProperty(navigator, "onLine", { get: () => sessionStorage.getItem("isOffline") !== "true" });
  });

  /** Cuts the phone off from the emulators. The bundle stays reachable, as it does in an installed app. */
  async function setOnline(isOnline) {
    if (isOnline) await page.unroute(EMULATOR_URL_PATTERN);
    else await page.route(EMULATOR_URL_PATTERN, (route) => route.abort());
    await page.evaluate((value) => {
      sessionStorage.setItem("isOffline", String(!value));
      window.dispatchEvent(new Event(value ? "online" : "offline"));
    }, isOnline);
  }

  return {
    page,
    getButton: (name) => getControl("button", name),
    getOption: (name) => getControl("radio", name),
    getSwitch: (name) => getControl("switch", name),
    getPendingDots: () => getControl("img", "Not synced yet"),
    getStat: (label) => page.getByLabel(new RegExp(`^${label}: `)).filter({ visible: true }),
    getText,
    getTestId,
    getField,
    tapButton,
    setOnline,
    selectOption: (name) => getControl("radio", name).last().click(),
    openTab: (name) => page.getByRole("tab", { name }).click(),
    tapQuickLog: (name) => getTestId("quick-log").getByRole("button", { name, exact: true }).click(),
    holdQuickLog: (name) =>
      getTestId("quick-log").getByRole("button", { name, exact: true }).click({ delay: 900 }),
    fillField: (label, text) => getField(label).fill(text),
    expectText: (text) => expect(getText(text).first()).toBeVisible(),
    relaunchApp: () => page.reload(),
    pauseClock: (at) => page.clock.pauseAt(at),
    advanceClock: (durationMs) => page.clock.fastForward(durationMs),

    /** Opens the picker whose button's name starts with `label`, and enters the value of its HTML input. */
    async pickValue(label, value) {
      await tapButton(new RegExp(`^${label}(:|$)`));
      await page.getByTestId("picker").fill(value);
      await tapButton("Done");
    },
    async signIn({ email, password = TEST_PASSWORD }) {
      await getField("Email").fill(email);
      await getField("Password").fill(password);
      await tapButton("Sign in");
    },
    async openDog(name) {
      await getTestId("dog-card").filter({ hasText: name }).filter({ hasText: "Last potty" }).click();
      await expect(getTestId("quick-log")).toBeVisible();
    },
  };
}

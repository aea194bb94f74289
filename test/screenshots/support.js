import { seedHousehold } from "../../dev/seed/seedDemoData";
import { test as baseTest, START_AT } from "../e2e/support/fixtures";
import { createUser } from "../fakes/emulatorFixtures";

const DEVICES = [
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const SETTLE_MS = 250;

/** Saves the current screen as screenshots/{width}-{scheme}/{name}.png for each device and colour scheme. */
export async function captureScreen({ page }, name, prepareScreen) {
  const session = await page.context().newCDPSession(page);
  for (const { viewport, insets } of DEVICES) {
    await page.setViewportSize(viewport);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.waitForTimeout(SETTLE_MS);
    await prepareScreen?.();
    for (const colorScheme of ["dark", "light"]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${name}.png` });
    }
  }
}

/** Captures the screen scrolled so that `text` is at the top. */
export function captureScrolled(phone, name, text) {
  return captureScreen(phone, name, () =>
    phone
      .getText(text)
      .first()
      .evaluate((element) => {
        element.style.scrollMarginTop = "20px";
        element.scrollIntoView({ block: "start" });
      }),
  );
}

export const test = baseTest.extend({
  /** openDemo(role, phoneOptions) seeds the demo household and opens Biscuit's Today for "owner" or "caregiver". */
  async openDemo({ launchPhone }, provide) {
    await provide(async (role = "owner", phoneOptions) => {
      const users = { owner: await createUser("Alex"), caregiver: await createUser("Sam") };
      await seedHousehold({ ...users, now: START_AT, timeZone: "Europe/London" });
      const phone = await launchPhone(users[role], phoneOptions);
      await phone.openDog("Biscuit");
      return phone;
    });
  },
});

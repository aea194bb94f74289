import { test as baseTest, expect } from "@playwright/test";
import { createHousehold } from "../../fakes/emulatorFixtures";
import { parseUtc } from "../../fakes/recordBuilders";
import { createPhone } from "./createPhone";

/** Every phone's clock starts here and then runs. London is on UTC in January. */
export const START_AT = parseUtc("2027-01-08T11:06");

export const test = baseTest.extend({
  /** launchPhone(user?, options?) starts the app on a new phone and signs the user in. An uncaught error fails the test. */
  async launchPhone({ browser }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, { path = "/", ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.clock.install({ time: START_AT });
      const phone = await createPhone(await context.newPage());
      phone.page.on("pageerror", (error) => pageErrors.push(error.stack));
      if (process.env.LOG_CONSOLE)
        phone.page.on(
          "console",
          (message) =>
            ["error", "warning"].includes(message.type()) && console.log(message.text().slice(0, 400)),
        );
      await phone.page.goto(path);
      if (user) await phone.signIn(user);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** openToday(options) creates a household with createHousehold and opens Today for its owner, or options.role. */
  async openToday({ launchPhone }, provide) {
    await provide(async ({ role = "owner", ...options } = {}) => {
      const household = await createHousehold(options);
      const phone = await launchPhone(household[role]);
      await phone.openDog(household.dog.name);
      return { ...household, phone };
    });
  },
});

export { expect };

import { act, screen } from "@testing-library/react-native";
import { createHouseholdServer } from "../fakes/createFakeServer";
import { buildDog, OWNER } from "../fakes/recordBuilders";
import { fillField, longPressQuickLog, pressButton, queryButton, renderApp } from "./support";

describe("a tap on another dog's notification while a form has unsaved changes", () => {
  beforeEach(async () => {
    const server = createHouseholdServer();
    server.putDog(buildDog({ id: "dog-juno", name: "Juno" }), [OWNER]);
    const { services } = await renderApp({ server });
    await longPressQuickLog("Note");
    await fillField("Note", "Chewed a sock");
    await act(() => services.notifier.tapNotification("potty/dog-juno//"));
  });

  test("keeps the typed text after Keep editing", async () => {
    await pressButton("Keep editing");
    expect(screen.getByDisplayValue("Chewed a sock")).toBeOnTheScreen();
  });

  test("opens that dog after Discard", async () => {
    await pressButton("Discard");
    expect(queryButton(/^Juno/)).not.toBeNull();
  });

  test("opens that dog once the form is saved", async () => {
    await pressButton("Keep editing");
    await pressButton(/^Save/);
    expect(queryButton(/^Juno/)).not.toBeNull();
  });
});

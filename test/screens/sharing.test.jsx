import { act, fireEvent, screen } from "@testing-library/react-native";
import { ServiceError } from "@/features/errors/ServiceError";
import { selectErrorLog } from "@/store/selectors/sessionSelectors";
import { logError } from "@/store/thunks/errorLogThunks";
import { createFakeServer } from "../fakes/createFakeServer";
import { NOW } from "../fakes/createTestClient";
import { CAREGIVER } from "../fakes/recordBuilders";
import { advanceClock, fillField, pressButton, pressQuickLog, queryButton, renderApp } from "./support";

const createFailure = (code) => jest.fn().mockRejectedValue(new ServiceError(code, `Injected ${code} error`));

async function openJoinScreen(services) {
  const callFunction = createFailure("not-found");
  await renderApp({ server: createFakeServer(), services: { callFunction, ...services } });
  await pressButton("Join with code");
  return callFunction;
}

async function openSettingsWithUnsyncedPee(options) {
  const { client } = await renderApp(options);
  await act(() => client.setOnline(false));
  await pressQuickLog("Pee");
  await pressButton("Settings");
}

describe("sign-in", () => {
  test("a failed sign-in offers to create the account and keeps what was typed", async () => {
    await renderApp({
      user: null,
      services: { auth: { signInWithPassword: createFailure("invalid-credential") } },
    });
    await fillField("Email", "new@example.com");
    await fillField("Password", "long-enough");
    await pressButton("Sign in");
    await pressButton("Create an account with this email");
    expect(
      ["Your name", "Email", "Password"].map((label) => screen.getByLabelText(label).props.value),
    ).toEqual(["", "new@example.com", "long-enough"]);
  });

  test("a new code can be requested only after a minute", async () => {
    await renderApp({ user: null, services: { callFunction: jest.fn() } });
    await fillField("Email", "sam@example.com");
    await pressButton("Email me a code instead");
    await advanceClock(59_000);
    expect(queryButton("Send a new code")).toBeNull();
    await advanceClock(1000);
    expect(queryButton("Send a new code")).toBeOnTheScreen();
  });
});

describe("joining", () => {
  test("a pasted invitation is reduced to its code", async () => {
    const callFunction = await openJoinScreen({
      readClipboardText: async () => "Open wagday://join/acde3479 or join with the code.",
    });
    await pressButton("Paste");
    await pressButton("Join");
    expect(callFunction).toHaveBeenCalledWith("joinWithCode", { code: "ACDE3479" });
  });

  test("a scanned invite is submitted at once", async () => {
    const callFunction = await openJoinScreen();
    await pressButton("Scan QR");
    await fireEvent(screen.getByTestId("scanner"), "scan", "wagday://join/ACDE3479");
    expect(callFunction).toHaveBeenCalledWith("joinWithCode", { code: "ACDE3479" });
  });

  test("no connection has its own message", async () => {
    await openJoinScreen({ callFunction: createFailure("unavailable") });
    await fillField("Invite code", "acde 3479");
    await pressButton("Join");
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("Share sends the invite's link", async () => {
    const { services } = await renderApp({
      services: { callFunction: async () => ({ code: "ACDE3479", expiresAt: NOW }) },
    });
    for (const name of ["Settings", /Members/, "Create invite code", "Share"]) await pressButton(name);
    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining("wagday://join/ACDE3479"));
  });

  test("the sign-out confirmation says what happens to unsynced changes", async () => {
    await openSettingsWithUnsyncedPee();
    await pressButton(/Sign out/);
    expect(screen.getByText(/1 unsynced change will stay here/)).toBeOnTheScreen();
  });

  test("a caregiver cannot leave while their entries are unsynced", async () => {
    await openSettingsWithUnsyncedPee({ user: CAREGIVER });
    await pressButton(/Leave Biscuit/);
    await pressButton("Leave");
    expect(screen.getByText(/hasn’t been sent yet/)).toBeOnTheScreen();
  });

  test("Delete account names who else loses a dog", async () => {
    await renderApp();
    await pressButton("Settings");
    await pressButton(/Delete account/);
    expect(screen.getByText("All records are deleted. Sam will lose them too.")).toBeOnTheScreen();
  });

  test("no error is logged until the user opts in", async () => {
    const { client } = await renderApp();
    client.dispatch(logError(new Error("Example")));
    expect(client.select(selectErrorLog)).toEqual([]);
  });

  test("the error log keeps the last 50 errors", async () => {
    const { client } = await renderApp();
    await pressButton("Settings");
    await pressButton(/Crash reports/);
    await fireEvent(screen.getByLabelText("Keep an error log"), "valueChange", true);
    await act(() => Array.from({ length: 60 }, (_, index) => client.dispatch(logError(`Error ${index}`))));
    expect(screen.getAllByText(/^Error \d+$/)).toHaveLength(50);
  });
});

import { readFirebaseConfig } from "@/services/firebase/readFirebaseConfig";

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = "demo-key";
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = "demo-project";
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = "demo-app";
});

test("reads the settings from the environment", () => {
  expect(readFirebaseConfig()).toEqual({ apiKey: "demo-key", projectId: "demo-project", appId: "demo-app" });
});

test("the error names each variable that is unset or empty", () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = "";
  expect(readFirebaseConfig).toThrow(
    "Missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.",
  );
});

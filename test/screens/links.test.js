import { Linking } from "react-native";
import { subscribeToLinks } from "@/services/device/deviceEvents";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

/** Subscribes once for each launch link, and returns the links that were reported. */
async function getReportedLinks(launchLinks) {
  const reportedLinks = [];
  for (const launchLink of launchLinks) {
    Linking.getInitialURL.mockResolvedValueOnce(launchLink);
    const unsubscribe = subscribeToLinks((link) => reportedLinks.push(link));
    await new Promise(setImmediate);
    unsubscribe();
  }
  return reportedLinks;
}

test("a launch link is not reported again to a later subscriber", async () => {
  const link = "wagday://join/AAAAAAAA";
  expect(await getReportedLinks([link, link])).toEqual([link]);
});

test("the launch link of a second activity is reported", async () => {
  const link = "wagday://join/BBBBBBBB";
  expect(await getReportedLinks([null, link])).toEqual([link]);
});

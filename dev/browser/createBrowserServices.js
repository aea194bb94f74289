import { getLocaleSettings } from "@/services/device/getLocaleSettings";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createBrowserNotifier } from "./createBrowserNotifier";

// Inter stands in for the phone's system font.
const PAGE_STYLE = `
  [dir], input, textarea, svg text { font-family: Inter, system-ui, sans-serif; }
  #root [dir]:not([style*="font-family"]), [role="dialog"] [dir]:not([style*="font-family"]), [role="tab"] [dir]:not([aria-hidden]), input, textarea { font-family: Inter, system-ui, sans-serif !important; }
  input, textarea { outline: none; }
`;

function subscribeToNetwork(onChange) {
  const reportState = () => onChange(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener("online", reportState, { signal: controller.signal });
  window.addEventListener("offline", reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

function getBrowserLocaleSettings() {
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, { hour: "numeric" }).resolvedOptions();
  return {
    ...getLocaleSettings(),
    is24HourClock: !hour12,
    weightUnit: navigator.language === "en-US" ? "lb" : "kg",
  };
}

function downloadFile({ fileName, text }) {
  Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(new Blob([text])),
    download: fileName,
  }).click();
}

const doNothing = () => {};

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices() {
  document.head.insertAdjacentHTML("beforeend", `<style>${PAGE_STYLE}</style>`);
  return {
    subscribeToNetwork,
    getLocaleSettings: getBrowserLocaleSettings,
    subscribeToScreenReader: () => doNothing,
    keepScreenAwake: () => doNothing,
    setNativeAppearance: doNothing,
    openAppSettings: doNothing,
    shareText: (text) => navigator.clipboard.writeText(text),
    shareTextFile: downloadFile,
    sharePdf: ({ fileName, html }) => downloadFile({ fileName: `${fileName}.html`, text: html }),
    deleteSharedFiles: doNothing,
    // In a browser, expo-camera would load its QR decoder from a CDN.
    requestCameraPermission: async () => false,
    notifier: createBrowserNotifier(),
    DateTimePicker: BrowserDateTimePicker,
  };
}

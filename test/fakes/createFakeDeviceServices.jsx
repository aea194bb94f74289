import { View } from "react-native";

function FakeDateTimePicker(props) {
  return <View testID="picker" {...props} />;
}

function FakeQrScanner(props) {
  return <View testID="scanner" {...props} />;
}

const createSubscribeMock = () => jest.fn(() => jest.fn());

/** The device services that only screens use, as mocks. */
export function createFakeDeviceServices() {
  return {
    appVersion: "1.0.0",
    subscribeToScreenReader: createSubscribeMock(),
    keepScreenAwake: createSubscribeMock(),
    hideSplashScreen: jest.fn(),
    setNativeAppearance: jest.fn(),
    openAppSettings: jest.fn(),
    haptics: {
      playSelection: jest.fn(),
      playImpact: jest.fn(),
      playSuccess: jest.fn(),
      playError: jest.fn(),
    },
    pickPhoto: jest.fn(),
    subscribeToLinks: createSubscribeMock(),
    copyText: jest.fn(),
    readClipboardText: jest.fn(),
    shareText: jest.fn(),
    requestCameraPermission: async () => true,
    QrScanner: FakeQrScanner,
    DateTimePicker: FakeDateTimePicker,
  };
}

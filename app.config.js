const path = require("node:path");
const { version } = require("./package.json");
const unusedAndroidPermissions = require("./plugins/unusedAndroidPermissions");

const BRAND_COLOR = "#0F766E";
const CAMERA_PERMISSION = "Wagday uses the camera to take your dog’s photo and to scan an invite code.";

module.exports = function createAppConfig({ projectRoot }) {
  // Expo resolves paths from the project that loads this file.
  const rootDirectory = path.relative(projectRoot, __dirname) || ".";
  const getAssetPath = (name) => `${rootDirectory}/assets/${name}.png`;
  return {
    name: "Wagday",
    slug: "wagday",
    scheme: "wagday",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: BRAND_COLOR,
    icon: getAssetPath("icon"),
    ios: { bundleIdentifier: "app.wagday", config: { usesNonExemptEncryption: false } },
    android: {
      package: "app.wagday",
      // A restored backup would bring back a stale session and stale cursors.
      allowBackup: false,
      adaptiveIcon: {
        backgroundColor: BRAND_COLOR,
        foregroundImage: getAssetPath("adaptive-icon"),
        monochromeImage: getAssetPath("adaptive-icon"),
      },
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: unusedAndroidPermissions,
    },
    plugins: [
      [
        "expo-splash-screen",
        {
          image: getAssetPath("splash"),
          imageWidth: 120,
          backgroundColor: "#F3F7F3",
          dark: { image: getAssetPath("splash-dark"), backgroundColor: "#0B1312" },
        },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: CAMERA_PERMISSION,
          photosPermission: "Wagday uses the photo you choose as your dog’s picture.",
          microphonePermission: false,
        },
      ],
      [
        "expo-camera",
        { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        "expo-notifications",
        { icon: getAssetPath("notification-icon"), color: BRAND_COLOR, enableRemoteNotifications: false },
      ],
      // The app is in English, so a right-to-left phone language must not mirror it.
      ["expo-localization", { supportsRTL: false }],
      // Registers the icon font at launch on iOS, so that the first screen does not wait for it.
      "@react-native-vector-icons/material-design-icons",
      "@react-native-community/datetimepicker",
      `${rootDirectory}/plugins/withAsyncStorageSize`,
      `${rootDirectory}/plugins/withLegacyCameraPermission`,
    ],
  };
};

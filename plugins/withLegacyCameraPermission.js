const { withAndroidManifest } = require("expo/config-plugins");

const ATTRIBUTES = {
  "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
  "android:maxSdkVersion": "28",
  "tools:replace": "android:maxSdkVersion",
};

/** Limits the storage permission to Android 9 and earlier, where expo-image-picker opens no camera without it. */
module.exports = function withLegacyCameraPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== ATTRIBUTES["android:name"]),
      { $: ATTRIBUTES },
    ];
    return manifestConfig;
  });
};

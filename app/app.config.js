const { env } = require("node:process");
const { URL } = require("node:url");
const { withGradleProperties } = require("expo/config-plugins");

const ACCENT = "#CD0100";

/** Android's async-storage holds 6 MB by default, and 10,000 cars take about that. */
function withRoomForCollections(config) {
  const key = "AsyncStorage_db_size_in_MB";
  return withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((entry) => entry.key !== key);
    gradle.modResults = [...others, { type: "property", key, value: "512" }];
    return gradle;
  });
}

// Absolute, so that the development project can share this config.
const asset = (name) => require.resolve(`./assets/${name}.png`);

// Uploads a phone build's source maps and symbols, which needs an account at Sentry.
const { SENTRY_ORG: organization, SENTRY_PROJECT: project, SENTRY_URL: url } = env;
const sentry = organization ? [["@sentry/react-native/expo", { organization, project, url }]] : [];

// Shared links open the app once this host vouches for it: see docs/phones.md.
const serverUrl = env.EXPO_PUBLIC_API_URL;
const linkHosts = serverUrl?.startsWith("https:") ? [new URL(serverUrl).hostname] : [];

module.exports = {
  name: "Shelfpark",
  slug: "shelfpark",
  scheme: "shelfpark",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  primaryColor: ACCENT,
  icon: asset("icon"),
  ios: {
    bundleIdentifier: "app.shelfpark",
    buildNumber: "1",
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.shelfpark",
    versionCode: 1,
    // Expo's template asks to draw over other apps.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/app/" }],
    })),
    adaptiveIcon: { foregroundImage: asset("adaptive-icon"), backgroundColor: ACCENT },
  },
  web: { output: "single", favicon: asset("favicon"), themeColor: ACCENT },
  experiments: { baseUrl: "/app" },
  plugins: [
    "expo-font",
    // The words are English, so a right-to-left phone must not mirror the layout.
    ["expo-localization", { supportsRTL: false }],
    [
      "@react-native-community/datetimepicker",
      { android: { datePicker: { colorAccent: { light: ACCENT } } } },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: asset("logo"), imageWidth: 132, backgroundColor: "#F5F5F5" }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Shelfpark uses the camera when you photograph a car.",
        photosPermission: "Shelfpark uses the photos you choose for your cars, posts and messages.",
        microphonePermission: false,
      },
    ],
    withRoomForCollections,
    ...sentry,
  ],
};

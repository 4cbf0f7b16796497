const { env } = require("node:process");
const { withGradleProperties } = require("expo/config-plugins");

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

module.exports = {
  name: "Shelfpark",
  slug: "shelfpark",
  scheme: "shelfpark",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: asset("icon"),
  ios: {
    bundleIdentifier: "app.shelfpark",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.shelfpark",
    adaptiveIcon: { foregroundImage: asset("adaptive-icon"), backgroundColor: "#CD0100" },
  },
  web: { output: "single", favicon: asset("favicon"), themeColor: "#CD0100" },
  experiments: { baseUrl: "/app" },
  plugins: [
    "expo-font",
    "expo-localization",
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

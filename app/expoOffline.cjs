// Runs Expo's command line without touching the network. Left alone it reports usage, looks up
// versions and probes for this machine's LAN address, even for an export.
const os = require("node:os");
const process = require("node:process");

Object.assign(process.env, {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
});
os.networkInterfaces = () => ({});

require("expo/bin/cli");

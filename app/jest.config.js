// Component tests run as on a phone. Plain logic is tested with Vitest, in *.test.ts.
module.exports = {
  preset: "jest-expo",
  testMatch: ["**/*.test.tsx"],
  testTimeout: 180_000,
};

const preset = require("jest-expo/jest-preset");

module.exports = {
  preset: "jest-expo",
  testTimeout: 60_000,
  setupFiles: ["<rootDir>/src/testing/deviceFakes.js"],
  moduleNameMapper: {
    "\\.svg$": "<rootDir>/src/testing/svgFake.js",
    "\\.css$": "<rootDir>/src/testing/svgFake.js",
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", "(?!(nativewind|@shopify/flash-list|"),
  ),
};

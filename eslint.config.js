import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**", "faults/**"];
const folders = (...names) => names.map((name) => `**/${name}/**`);
const DEVICE = [
  "axios",
  "@react-native-async-storage/*",
  "@react-native-community/netinfo",
  ...["calendar", "image-picker", "linking", "notifications", "secure-store"].map(
    (name) => `expo-${name}`,
  ),
  "expo-sharing",
  "expo-web-browser",
];

/** Holds one layer to the import direction described in docs/architecture.md. */
const layer = (files, forbidden) => ({
  files: [files],
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      { patterns: [{ group: forbidden, message: "This import runs against the layers." }] },
    ],
  },
});
const serverLayer = (folder, forbidden) =>
  layer(`server/src/${folder}/**`, [...folders("client"), ...forbidden]);
const clientLayer = (folder, forbidden) =>
  layer(`client/src/${folder}/**`, [...folders("server"), ...forbidden]);
const QUERIES = ["kysely", "libsql", "pg"];
const ENTRY_LAYERS = folders("routes", "jobs", "cli");

export default defineConfig(
  { ignores: ["**/dist/", "**/.expo/", "data/", "test-results/"] },
  { files: ["client/**"], extends: [expo] },
  { ignores: ["client/**"], extends: [typescript.configs.recommended] },
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  layer("core/src/**", [...folders("client", "server"), "node:*", "react", "react-native"]),
  ...["routes", "jobs", "cli", "chores"].map((name) =>
    serverLayer(name, [...QUERIES, ...folders("models", "scraper", "gateways")]),
  ),
  serverLayer("controllers", [...QUERIES, ...ENTRY_LAYERS]),
  serverLayer("models", [...ENTRY_LAYERS, ...folders("controllers", "scraper", "gateways")]),
  ...["scraper", "gateways"].map((name) =>
    serverLayer(name, [...QUERIES, ...ENTRY_LAYERS, ...folders("controllers", "models")]),
  ),
  clientLayer("routes", DEVICE),
  clientLayer("screens", [...DEVICE, ...folders("routes")]),
  ...["components", "hooks"].map((name) =>
    clientLayer(name, [...DEVICE, ...folders("routes", "screens")]),
  ),
  clientLayer("stores", [...DEVICE, ...folders("routes", "screens", "components", "hooks")]),
  clientLayer("services", folders("routes", "screens", "components", "hooks")),
);

import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**", "faults/**"];
const folders = (...names) => names.map((name) => `**/${name}/**`);
const DEVICE = [
  { group: ["axios", "@react-native-async-storage/*", "@react-native-community/netinfo"] },
  { group: ["expo-*", "!expo-image", "!expo-status-bar"] },
  { group: ["react-native"], importNames: ["AppState", "Linking", "PixelRatio", "Share"] },
].map((pattern) => ({ ...pattern, message: "Only services touch the network or the device." }));

/** Holds one layer to the import direction described in docs/architecture.md. */
const layer = (files, forbidden, others = []) => ({
  files: [files],
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          { group: forbidden, message: "This import runs against the layers." },
          ...others,
        ],
      },
    ],
  },
});
const serverLayer = (files, forbidden) =>
  layer(`server/src/${files}`, [...folders("client", "testing"), ...forbidden]);
const clientLayer = (folder, above, others = DEVICE) =>
  layer(`client/src/${folder}/**`, folders("server", ...above), others);
const QUERIES = ["kysely", "libsql", "pg"];
const ADAPTERS = folders("models", "scraper", "gateways");
const OUTERMOST = folders("cli", "sample");
const ENTRY_LAYERS = [
  ...OUTERMOST,
  ...folders("routes", "jobs"),
  "**/startServer",
  "**/openContext",
];
const UI_LAYERS = ["routes", "screens", "components", "hooks"];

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
  serverLayer("cli/**", [...QUERIES, ...ADAPTERS]),
  serverLayer("sample/**", [...QUERIES, ...folders("cli")]),
  serverLayer("*.ts", [...QUERIES, ...OUTERMOST]),
  serverLayer("{routes,jobs}/**", [...QUERIES, ...ADAPTERS, ...OUTERMOST]),
  serverLayer("controllers/**", [...QUERIES, ...ENTRY_LAYERS]),
  serverLayer("models/**", [...ENTRY_LAYERS, ...folders("controllers", "scraper", "gateways")]),
  serverLayer("{scraper,gateways}/**", [
    ...QUERIES,
    ...ENTRY_LAYERS,
    ...folders("controllers", "models"),
  ]),
  serverLayer("config/**", [...QUERIES, "../*"]),
  clientLayer("routes", []),
  clientLayer("screens", ["routes"]),
  ...["components", "hooks"].map((name) => clientLayer(name, ["routes", "screens"])),
  clientLayer("stores", UI_LAYERS),
  clientLayer("services", UI_LAYERS, []),
  clientLayer("translations", [...UI_LAYERS, "services", "stores"]),
);

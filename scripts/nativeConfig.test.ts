import { execFileSync } from "node:child_process";
import { beforeAll, expect, test } from "vitest";
import { SHARED_PATHS } from "../server/src/routes/appLinks";
import { expoCommand } from "./expo";

let ios;
let manifest;

// What `expo prebuild` would write, after every plugin has run.
beforeAll(() => {
  const { argv, ...options } = expoCommand(["config", "--type", "introspect", "--json"], {
    EXPO_PUBLIC_API_URL: "https://courses.invalid",
  });
  const { modResults } = JSON.parse(execFileSync(process.execPath, argv, options))._internal;
  ({ ios } = modResults);
  ({ manifest } = modResults.android.manifest);
});

test("iOS has the scene life cycle and may run the background task", () => {
  expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toContain("SceneDelegate");
  expect(ios.infoPlist.UIBackgroundModes).toContain("processing");
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test("iOS is entitled to the server's links, and not to remote push", () => {
  expect(ios.entitlements).toEqual({
    "com.apple.developer.associated-domains": ["applinks:courses.invalid"],
  });
});

test("Android verifies the links that the server names to iOS", () => {
  const filters = manifest.application[0].activity[0]["intent-filter"];
  const { data } = filters.find(({ $ }) => $?.["android:autoVerify"] === "true");
  expect(data.map(({ $ }) => Object.values($).join(" "))).toEqual(
    SHARED_PATHS.map((path) => `https courses.invalid ${path}`),
  );
});

test("the app asks for no permission beyond those it uses", () => {
  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "INTERNET",
    "READ_CALENDAR",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_CALENDAR",
  ]);
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCalendarsFullAccessUsageDescription",
    "NSCalendarsUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

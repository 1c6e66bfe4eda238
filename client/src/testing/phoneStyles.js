import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { execFileSync } from "node:child_process";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import "react-native-css-interop/dist/runtime/components";

/** Compiles the app's classes as Metro does for a phone; under Jest they otherwise do nothing. */
export function loadPhoneStyles() {
  const tailwind = [require.resolve("tailwindcss/lib/cli"), "--input", "global.css"];
  const env = { ...process.env, NATIVEWIND_OS: "ios" };
  const css = execFileSync(process.execPath, tailwind, { env, stdio: "pipe" });
  injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: false }));
}

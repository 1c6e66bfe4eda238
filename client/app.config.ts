import type { ConfigContext, ExpoConfig } from "expo/config";
import english from "./assets/locales/en.json";

function serverUrl(): string | undefined {
  const address = process.env.EXPO_PUBLIC_API_URL;
  // The web build calls whichever server serves it.
  if (process.env.SERVED_BY_BACKEND) return undefined;
  // Both phone systems refuse plain HTTP in a release.
  if (process.env.NODE_ENV === "production" && !address?.startsWith("https://")) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL, the server's https:// address.");
  }
  return address?.replace(/\/$/, "");
}

export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  // The texts for a phone set to neither language.
  ios: { ...config.ios, infoPlist: english.ios },
  extra: { serverUrl: serverUrl() },
});

import type { ConfigContext, ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";
import english from "./assets/locales/en.json";

/** The pages that residents share. The server names the same ones to iOS. */
const SHARED_PATHS = ["/courses/", "/products/"];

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

/** Makes a shared link open the installed app. Both systems verify https addresses only. */
function withSharedLinks(config: ExpoConfig, address: string | undefined): ExpoConfig {
  if (!address?.startsWith("https://")) return config;
  const { hostname: host } = new URL(address);
  const links = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: SHARED_PATHS.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [links] },
  };
}

/** expo-notifications asks for remote push, which local alerts do not need. */
const withoutRemotePush = (config: ExpoConfig): ExpoConfig =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

export default ({ config }: ConfigContext): ExpoConfig => {
  const address = serverUrl();
  const app = {
    ...(config as ExpoConfig),
    // The texts for a phone set to neither language.
    ios: { ...config.ios, infoPlist: english.ios },
    extra: { serverUrl: address },
  };
  return withoutRemotePush(withSharedLinks(app, address));
};

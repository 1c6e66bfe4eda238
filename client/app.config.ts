import type { ConfigContext, ExpoConfig } from "expo/config";

export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  extra: { serverUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "") },
});

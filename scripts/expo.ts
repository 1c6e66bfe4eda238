import { join } from "node:path";

export const PROJECT_ROOT = join(import.meta.dirname, "..");
export const CLIENT_ROOT = join(PROJECT_ROOT, "client");

/** Keeps Expo's tools from calling its hosted services. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

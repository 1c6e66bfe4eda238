import Constants from "expo-constants";

/** Set by EXPO_PUBLIC_API_URL when the app is built or started. */
export const SERVER_URL: string = Constants.expoConfig?.extra?.serverUrl ?? "http://127.0.0.1:3000";

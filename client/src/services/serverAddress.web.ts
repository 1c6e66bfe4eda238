import Constants from "expo-constants";

/** The built app is served by the backend itself; only Expo's development server is not. */
export const SERVER_URL: string =
  (__DEV__ && Constants.expoConfig?.extra?.serverUrl) || window.location.origin;

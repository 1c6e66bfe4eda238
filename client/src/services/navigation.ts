import { createNavigationContainerRef } from "@react-navigation/native";

/** For navigation that no screen starts, such as a tapped notification or an expired token. */
export const navigationRef = createNavigationContainerRef();

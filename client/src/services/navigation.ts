import { createNavigationContainerRef } from "@react-navigation/native";
import type { StackParams } from "../screenParams";

/** For navigation that no screen starts, such as a tapped notification or an expired token. */
export const navigationRef = createNavigationContainerRef<StackParams>();

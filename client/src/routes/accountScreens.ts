import type { StackScreens } from "./stackScreen";

export const ACCOUNT_SCREENS: StackScreens = {};

import type { StackScreens } from "./stackScreen";

export const MARKET_SCREENS: StackScreens = {};

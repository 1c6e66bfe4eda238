/**
 * In a browser, the stack takes away the size of a screen that another covers. A long list then
 * measures its rows as empty, and has lost the reader's place when they come Back. So there a
 * covered screen keeps its layout, and is only made invisible.
 */
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

export const KEEP_COVERED = Platform.OS === "web" ? { detachPreviousScreen: false } : {};

export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsFocused() ? "flex-1" : "flex-1 web:invisible"}>{children}</View>;
}

import { TEXT_SIZES } from "@local-courses/core/look/textSizes";
import { rem } from "nativewind";
import { useWindowDimensions } from "react-native";
import { usePreferences } from "../stores/preferences";

const applyTextSize = (): void => rem.set(16 * TEXT_SIZES[usePreferences.getState().textSize]);
applyTextSize();
usePreferences.subscribe(applyTextSize);

/** The system's text size times the app's own, where 1 is normal. */
export function useTextScale(): number {
  const chosen = usePreferences(({ textSize }) => TEXT_SIZES[textSize]);
  return useWindowDimensions().fontScale * chosen;
}

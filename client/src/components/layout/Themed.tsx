import { PALETTES } from "@local-courses/core/look/palette";
import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useScheme } from "../../hooks/useTheme";

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Gives the colour classes their values. A modal needs its own, as the web draws it outside the app. */
export function Themed(props: Omit<ViewProps, "style">): ReactNode {
  return <View style={VARIABLES[useScheme()]} {...props} />;
}

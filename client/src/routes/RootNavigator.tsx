import { PALETTES } from "@local-courses/core/look/palette";
import { createStaticNavigation, DarkTheme, DefaultTheme } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useScheme } from "../hooks/useTheme";
import { linkPrefixes } from "../services/deepLinks";
import { navigationRef } from "../services/navigation";
import { Coverable, KEEP_COVERED } from "./Coverable";
import { RootStack } from "./screens";

const Navigation = createStaticNavigation(
  RootStack.with(({ Navigator }) => (
    <Navigator
      screenOptions={KEEP_COVERED}
      screenLayout={({ children }) => <Coverable>{children}</Coverable>}
    />
  )),
);

// A deep link opens above the tabs, so that Back always leads somewhere.
const LINKING = { prefixes: linkPrefixes(), config: { initialRouteName: "Tabs" } };

const THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.canvas } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.canvas } },
};

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const scheme = useScheme();
  return (
    <>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Navigation
        ref={navigationRef}
        linking={LINKING}
        theme={THEMES[scheme]}
        // A screen's title is a translation key, so that it follows the language.
        documentTitle={{
          formatter: (options) => `${t(options?.title ?? "")} · ${t("shell.appName")}`,
        }}
      />
    </>
  );
}

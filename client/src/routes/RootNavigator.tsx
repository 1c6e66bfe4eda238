import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StackPage } from "../components/layout/StackPage";
import { useScheme } from "../hooks/useTheme";
import type { StackParams } from "../screenParams";
import { linkPrefixes } from "../services/deepLinks";
import { navigationRef } from "../services/navigation";
import { PALETTES } from "../theme/palette";
import { AccessGate } from "./AccessGate";
import { MainTabs } from "./MainTabs";
import { ScreenBoundary } from "./ScreenBoundary";
import type { StackScreen } from "./stackScreen";
import { STACK_SCREENS } from "./stackScreens";

const Stack = createStackNavigator<StackParams>();
const SCREENS = Object.entries(STACK_SCREENS) as [
  keyof StackParams,
  StackScreen<keyof StackParams>,
][];

const LINKING: LinkingOptions<StackParams> = {
  prefixes: linkPrefixes(),
  config: {
    // A deep link opens above the tabs, so that Back always leads somewhere.
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Courses: "", News: "news", Market: "market", More: "more" } },
      ...Object.fromEntries(SCREENS.map(([name, { path }]) => [name, path])),
    },
  },
};

const THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.canvas } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.canvas } },
};

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const scheme = useScheme();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      theme={THEMES[scheme]}
      documentTitle={{ formatter: (options) => `${options?.title ?? ""} · ${t("shell.appName")}` }}
    >
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {SCREENS.map(([name, { component, title, access }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(title) }}
            layout={({ children }) => (
              <StackPage title={t(title)}>
                <ScreenBoundary>
                  {access ? <AccessGate access={access}>{children}</AccessGate> : children}
                </ScreenBoundary>
              </StackPage>
            )}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

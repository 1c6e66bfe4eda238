import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNewsDot } from "../hooks/useNewsDot";
import type { TabParams } from "../screenParams";
import { Courses } from "../screens/courses/Courses";
import { Market } from "../screens/market/Market";
import { More } from "../screens/more/More";
import { News } from "../screens/news/News";
import { ScreenBoundary } from "./ScreenBoundary";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const newsBadge = useNewsDot() ? t("news.unseen") : undefined;
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`shell.tabs.${route.name}`) })}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      <Tabs.Screen name="Courses" component={Courses} />
      <Tabs.Screen name="News" component={News} options={{ tabBarBadge: newsBadge }} />
      <Tabs.Screen name="Market" component={Market} />
      <Tabs.Screen name="More" component={More} />
    </Tabs.Navigator>
  );
}

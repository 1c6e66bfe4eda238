import Article from "@material-design-icons/svg/filled/article.svg";
import Menu from "@material-design-icons/svg/filled/menu.svg";
import School from "@material-design-icons/svg/filled/school.svg";
import Storefront from "@material-design-icons/svg/filled/storefront.svg";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../components/text/Icon";
import { BarText } from "../components/text/Titles";
import { useMarketInUse } from "../screens/market/useMarketInUse";
import { useNewsDot } from "../screens/news/useNewsDot";

const GLYPHS = { Courses: School, News: Article, Market: Storefront, More: Menu };

/** The stock bar has a fixed height, which clips Korean labels and large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const hasUnseenNews = useNewsDot();
  const marketInUse = useMarketInUse();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-panel bg-canvas"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const tab = name as keyof typeof GLYPHS;
        const title = t(`shell.tabs.${tab}`);
        const dot = tab === "News" && hasUnseenNews;
        const selected = index === state.index;
        if (tab === "Market" && !marketInUse && !selected) return null;
        const tone = selected ? "accent" : "inkSoft";
        const onPress = (): void => {
          navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={selected}
            aria-label={dot ? `${title}, ${t("news.unseen")}` : title}
            className="min-h-14 flex-1 items-center justify-center py-1 active:bg-pressed"
            onPress={onPress}
          >
            <View>
              <Icon glyph={GLYPHS[tab]} tone={tone} size={26} />
              {dot && (
                <View className="absolute -right-1.5 top-0 h-2.5 w-2.5 rounded-full bg-accent" />
              )}
            </View>
            <BarText size={14} growth={1.3} tone={tone} bold={selected}>
              {title}
            </BarText>
          </Pressable>
        );
      })}
    </View>
  );
}

import Article from "@material-design-icons/svg/filled/article.svg";
import Menu from "@material-design-icons/svg/filled/menu.svg";
import School from "@material-design-icons/svg/filled/school.svg";
import Storefront from "@material-design-icons/svg/filled/storefront.svg";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../components/text/AppText";
import { Icon } from "../components/text/Icon";
import type { TabParams } from "../screenParams";

const GLYPHS = { Courses: School, News: Article, Market: Storefront, More: Menu };

/**
 * The stock bar has a fixed height, which clips Korean labels and large text. A `tabBarBadge` shows
 * as a dot, and is read out.
 */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-panel bg-canvas"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const { title, tabBarBadge } = descriptors[key]!.options;
        const selected = index === state.index;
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
            aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
            className="min-h-14 flex-1 items-center justify-center py-1.5 active:bg-pressed"
            onPress={onPress}
          >
            <View>
              <Icon glyph={GLYPHS[name as keyof TabParams]} tone={tone} size={26} />
              {tabBarBadge ? (
                <View className="absolute -right-1.5 top-0 h-2.5 w-2.5 rounded-full bg-accent" />
              ) : null}
            </View>
            {/* Four labels share the width, so they grow only as far as they fit. */}
            <AppText
              size={14}
              tone={tone}
              bold={selected}
              maxFontSizeMultiplier={1.35}
              className="web:text-[length:min(0.875rem,5.8vw)]"
            >
              {title}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

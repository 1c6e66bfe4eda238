import { LARGE_TEXT } from "@local-courses/core/look/textSizes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCity } from "../../hooks/useCity";
import { useTextScale } from "../../services/textScale";
import { AppText } from "../text/AppText";
import { Icon, type Glyph } from "../text/Icon";
import { BarText, PageTitle } from "../text/Titles";

/** Beside a search box, a title of more letters is set small. */
const SHORT_TITLE = 4;

/** An action at the end of a tab's title row: an icon over a short label. */
export function TitleAction({
  icon,
  label,
  onPress,
}: {
  icon: Glyph;
  label: string;
  onPress(): void;
}): ReactNode {
  const hasRoom = useTextScale() < LARGE_TEXT;
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="min-h-12 min-w-12 items-center justify-center rounded-md px-1 active:bg-pressed"
      onPress={onPress}
    >
      <Icon glyph={icon} />
      {hasRoom && <AppText size={14}>{label}</AppText>}
    </Pressable>
  );
}

interface Props {
  title: string;
  /** A `SearchBox`, which takes the room between the title and the actions. */
  search?: ReactNode;
  actions?: ReactNode;
  /** Shows a thin bar above the content, which keeps its place when idle so that nothing shifts. */
  fetching?: boolean;
  children: ReactNode;
}

export function TabPage({ title, search, actions, fetching, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const sample = useCity()?.sample;
  const small = search && title.length > SHORT_TITLE;
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: top }}>
      <View aria-hidden className={`mb-0.5 h-0.5 ${fetching ? "bg-accent" : "bg-transparent"}`} />
      <View
        className={`min-h-12 flex-row items-center gap-x-2 pl-4 pr-2 ${search ? "" : "flex-wrap"}`}
      >
        <View className={search ? "max-w-[40%] pr-1" : "grow"}>
          <PageTitle
            size={small ? 16 : sample ? 20 : 24}
            growth={search ? 1.1 : undefined}
            numberOfLines={2}
          >
            {title}
          </PageTitle>
          {sample && (
            <BarText size={14} growth={1.2} tone="inkSoft" aria-label={t("common.sampleData")}>
              {t("common.sample")}
            </BarText>
          )}
        </View>
        {search && <View className="flex-1">{search}</View>}
        {actions}
      </View>
      {children}
    </View>
  );
}

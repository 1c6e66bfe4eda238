import Chevron from "@material-design-icons/svg/filled/chevron_right.svg";
import OpenInNew from "@material-design-icons/svg/filled/open_in_new.svg";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../../components/text/AppText";
import { Icon } from "../../components/text/Icon";

interface Props {
  /** A link leaves the app; a button opens one of its screens. */
  role: "link" | "button";
  caption: string;
  title: string;
  onPress(): void;
}

/** A row at the foot of a story's card. */
export function StoryLink({ role, caption, title, onPress }: Props): ReactNode {
  return (
    <>
      <View className="mx-3 h-px bg-canvas" />
      <Pressable
        role={role}
        aria-label={`${caption}: ${title}`}
        className="min-h-12 flex-row items-center gap-2 rounded-md px-3 py-2 active:bg-pressed"
        onPress={onPress}
      >
        <View className="flex-1">
          <AppText size={14} tone="inkSoft">
            {caption}
          </AppText>
          <AppText bold={role === "button"}>{title}</AppText>
        </View>
        <Icon glyph={role === "link" ? OpenInNew : Chevron} size={22} />
      </Pressable>
    </>
  );
}

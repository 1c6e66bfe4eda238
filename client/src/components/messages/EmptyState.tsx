import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, type ButtonProps } from "../controls/Button";
import { AppText } from "../text/AppText";
import { Icon, type Glyph } from "../text/Icon";

interface Props {
  icon: Glyph;
  title: string;
  body?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, body, action }: Props): ReactNode {
  return (
    <View className="items-center gap-3 px-6 py-10">
      <Icon glyph={icon} size={48} tone="inkSoft" />
      <AppText size={18} bold className="text-center">
        {title}
      </AppText>
      {body && (
        <AppText tone="inkSoft" className="text-center">
          {body}
        </AppText>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

import type { HeadingRow } from "@local-courses/core/rules/sectionRows";
import { headingText } from "@local-courses/core/wording/courseRowWording";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarText } from "../../components/text/Titles";

interface Props {
  row: HeadingRow;
  today: string;
  /** The copy that sticks to the top, which a screen reader need not hear again. */
  stuck: boolean;
  /** Shown at the end of the line. */
  children?: ReactNode;
}

export function SectionHeading({ row, today, stuck, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-8 flex-row flex-wrap items-center justify-between bg-canvas pl-4 pr-2">
      <BarText
        role="heading"
        aria-level={2}
        bold
        aria-hidden={stuck}
        size={16}
        tone={row.section === "recentlyClosed" ? "inkSoft" : "ink"}
      >
        {headingText(t, row, today)}
      </BarText>
      {/* Its touch target reaches past the line, which stays as low as the others. */}
      {children && <View className="-my-2">{children}</View>}
    </View>
  );
}

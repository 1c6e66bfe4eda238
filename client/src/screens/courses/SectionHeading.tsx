import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SectionTitle } from "../../components/text/Titles";
import { dayHeading } from "../../translations/formats";
import type { SectionRow } from "./sectionRows";

interface Props {
  row: Extract<SectionRow, { type: "day" | "section" }>;
  today: string;
  /** The copy that sticks to the top, which a screen reader need not hear again. */
  stuck: boolean;
}

export function SectionHeading({ row, today, stuck }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden={stuck} className="bg-canvas px-4 py-1.5">
      {row.type === "day" ? (
        <SectionTitle aria-level={3} size={16}>
          {dayHeading(t, row.day, today)}
        </SectionTitle>
      ) : (
        <SectionTitle tone={row.section === "recentlyClosed" ? "inkSoft" : "ink"}>
          {t(`courses.sections.${row.section}`)} {row.count}
        </SectionTitle>
      )}
    </View>
  );
}

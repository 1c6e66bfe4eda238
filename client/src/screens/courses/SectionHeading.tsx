import type { HeadingRow } from "@local-courses/core/rules/sectionRows";
import { headingText } from "@local-courses/core/wording/courseRowWording";
import Refresh from "@material-design-icons/svg/filled/refresh.svg";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { LastUpdated } from "../../components/layout/LastUpdated";
import { BarText } from "../../components/text/Titles";

interface Props extends ComponentProps<typeof LastUpdated> {
  row: HeadingRow;
  today: string;
  /** The list's first heading also gives its age. */
  first: boolean;
  /** The copy that sticks to the top, which a screen reader need not hear again. */
  stuck: boolean;
}

/** A stuck copy must be no taller than its heading, or after a jump it would cover the first course. */
export function SectionHeading({ row, today, first, stuck, ...age }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-8 flex-row content-center items-center bg-canvas pl-4 pr-2 ${first ? "flex-wrap" : ""}`}
    >
      <BarText
        role="heading"
        aria-level={2}
        bold
        aria-hidden={stuck}
        size={16}
        tone={row.section === "recentlyClosed" ? "inkSoft" : "ink"}
        className="shrink"
      >
        {headingText(t, row, today)}
      </BarText>
      {/* Its touch target reaches past the line, which stays as low as the others. */}
      <View className="-my-2 ml-auto min-w-12">
        {first && <LastUpdated {...age} />}
        {stuck && !first && (
          <Button
            kind="bare"
            iconOnly
            icon={Refresh}
            label={t("common.refresh")}
            onPress={() => age.onRefresh()}
          />
        )}
      </View>
    </View>
  );
}

import type { Course } from "@local-courses/core/schemas/course";
import ArrowDown from "@material-design-icons/svg/filled/arrow_downward.svg";
import EventAvailable from "@material-design-icons/svg/filled/event_available.svg";
import FilterOff from "@material-design-icons/svg/filled/filter_alt_off.svg";
import Share from "@material-design-icons/svg/filled/share.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Chip } from "../../components/controls/Chip";
import { Notice } from "../../components/messages/Notice";
import { AppText } from "../../components/text/AppText";
import { SectionTitle } from "../../components/text/Titles";
import { useCity } from "../../hooks/useCity";
import { shareText } from "../../services/share";
import { momentText, relativeTo, weekListText } from "../../translations/courseWording";
import { shortDate } from "../../translations/formats";
import { clearCourseFilters } from "./courseFilter";
import type { LaterSection } from "./sectionRows";
import type { ShownSections } from "./useCourseSections";
import { WeekStrip } from "./WeekStrip";

/** More cards than this push the next section well out of view. */
const CROWDED_WEEK = 4;

function QuietWeek({ next, today }: { next: Course | undefined; today: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!next?.applyEnd) return <Notice icon={EventAvailable} text={t("courses.quietWeek")} />;
  const when = momentText(t, next.applyEnd, next.applyEndHasTime, relativeTo(t, today));
  return (
    <Notice
      icon={EventAvailable}
      text={t("courses.quietWeek")}
      detail={t("courses.nextDeadline", { title: next.title, when })}
      action={{ label: t("common.see"), onPress: () => navigate("CourseDetail", { id: next.id }) }}
    />
  );
}

interface Props {
  shown: ShownSections;
  institutionName(id: string): string;
  /** Scrolls to a day or a section. */
  onJump(headingKey: string): void;
}

export function WeekSummary({ shown, institutionName, onJump }: Props): ReactNode {
  const { t } = useTranslation();
  const city = useCity()?.name ?? "";
  const { sections, outlook, hidden, today } = shown;
  const pinned = sections.closingThisWeek;
  // With nothing listed at all the sources may be down, and a calm week would be a false promise.
  const quiet =
    pinned.length + hidden.thisWeek === 0 && sections.open.length + sections.openingSoon.length > 0;
  const jumps: LaterSection[] =
    pinned.length > CROWDED_WEEK ? ["open", "openingSoon"] : ["openingSoon"];

  return (
    <View className="gap-1 px-4">
      <View className="min-h-12 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
          <SectionTitle>
            {t("courses.sections.closingThisWeek")} {pinned.length}
          </SectionTitle>
          <AppText size={14} tone="inkSoft">
            {t("courses.until", { date: shortDate(t, outlook.days[6]!.day) })}
          </AppText>
        </View>
        {pinned.length > 0 && (
          <Button
            kind="bare"
            iconOnly
            icon={Share}
            label={t("courses.shareWeek")}
            className="-mr-3"
            onPress={() => shareText(weekListText(t, city, pinned, institutionName))}
          />
        )}
      </View>
      <WeekStrip days={outlook.days} today={today} onPick={onJump} />
      <View className="flex-row flex-wrap gap-x-2">
        {jumps
          .filter((section) => sections[section].length > 0)
          .map((section) => (
            <Chip
              key={section}
              label={`${t(`courses.sections.${section}`)} ${sections[section].length}`}
              aria-label={t("courses.jumpTo", { section: t(`courses.sections.${section}`) })}
              endIcon={ArrowDown}
              onPress={() => onJump(section)}
            />
          ))}
      </View>
      {hidden.thisWeek > 0 && (
        <Notice
          icon={FilterOff}
          text={t("courses.hiddenByFilters", { count: hidden.thisWeek })}
          action={{ label: t("courses.clearFilters"), onPress: clearCourseFilters }}
        />
      )}
      {quiet && <QuietWeek next={outlook.nextToClose} today={today} />}
    </View>
  );
}

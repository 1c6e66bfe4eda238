// What the pinned section says besides its courses: why it is empty, and what follows it.
import type { Course } from "@local-courses/core/schemas/course";
import { deadlineText, momentText, relativeTo } from "@local-courses/core/wording/courseWording";
import { joinFacts, shortDate } from "@local-courses/core/wording/formats";
import Event from "@material-design-icons/svg/filled/event.svg";
import EventAvailable from "@material-design-icons/svg/filled/event_available.svg";
import FilterOff from "@material-design-icons/svg/filled/filter_alt_off.svg";
import Share from "@material-design-icons/svg/filled/share.svg";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Row } from "../../components/layout/Row";
import { RowGroup } from "../../components/layout/RowGroup";
import { Sheet } from "../../components/layout/Sheet";
import { Notice } from "../../components/messages/Notice";
import { useCity, useInstitutions } from "../../hooks/useCity";
import { useConnected } from "../../stores/connection";
import { clearFilters } from "./courseFilter";
import { shareCourses } from "./shareCourses";
import type { ShownSections } from "./useCourseSections";
import type { InstitutionOf } from "./useInstitutionOf";

export function EmptyWeek({
  shown: { found, outlook, today },
}: {
  shown: ShownSections;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const stale = useInstitutions().some((source) => source.stale);
  // A calm week is promised only on the word of every source, heard just now.
  const text = t(useConnected() && !stale ? "courses.quietWeek" : "courses.noneKnownThisWeek");
  const hidden = found.closingThisWeek.length;
  const next = outlook.nextToClose;

  function notice(): ReactNode {
    if (hidden > 0) {
      const action = { label: t("courses.clearFilters"), onPress: clearFilters };
      return (
        <Notice
          icon={FilterOff}
          text={t("courses.hiddenByFilters", { count: hidden })}
          action={action}
        />
      );
    }
    if (!next?.applyEnd) return <Notice icon={EventAvailable} text={text} />;
    const when = momentText(t, next.applyEnd, next.applyEndHasTime, relativeTo(t, today));
    return (
      <Notice
        icon={EventAvailable}
        text={text}
        detail={t("courses.nextDeadline", { title: next.title, when })}
        action={{
          label: t("common.see"),
          onPress: () => navigate("CourseDetail", { id: next.id }),
        }}
      />
    );
  }
  return <View className="px-4 pt-2">{notice()}</View>;
}

/** These courses keep their places in the sections below, so the line opens a list of them. */
function ClosingMonday({
  courses,
  institutionOf,
}: {
  courses: Course[];
  institutionOf: InstitutionOf;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [open, setOpen] = useState(false);
  const title = t("courses.closingMonday", { count: courses.length });
  return (
    <View className="pt-2">
      <Notice
        icon={Event}
        text={title}
        action={{ label: t("common.see"), onPress: () => setOpen(true) }}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <RowGroup>
            {courses.map((course) => (
              <Row
                key={course.id}
                label={course.title}
                detail={joinFacts(
                  deadlineText(t, course, (day) => shortDate(t, day)),
                  institutionOf(course)?.name,
                )}
                onPress={() => {
                  setOpen(false);
                  navigate("CourseDetail", { id: course.id });
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}

export function WeekEnd({
  shown,
  institutionOf,
}: {
  shown: ShownSections;
  institutionOf: InstitutionOf;
}): ReactNode {
  const { t } = useTranslation();
  const { sections, outlook, filtering, searching } = shown;
  const heading = joinFacts(
    useCity()?.name,
    t("courses.sections.closingThisWeek"),
    (filtering || searching) && t("courses.filteredList"),
  );
  return (
    <View className="px-4">
      {outlook.closingMonday.length > 0 && (
        <ClosingMonday courses={outlook.closingMonday} institutionOf={institutionOf} />
      )}
      {sections.closingThisWeek.length > 0 && (
        <Button
          kind="bare"
          icon={Share}
          label={t("courses.shareWeek")}
          onPress={() => shareCourses(sections.closingThisWeek, institutionOf, heading)}
        />
      )}
    </View>
  );
}

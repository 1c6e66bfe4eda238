import { closesThisWeek, weekOf } from "@local-courses/core/rules/closingWeek";
import { nextBoundary } from "@local-courses/core/rules/courseSections";
import { courseStatus } from "@local-courses/core/rules/courseStatus";
import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { Course, Institution } from "@local-courses/core/schemas/course";
import Share from "@material-design-icons/svg/filled/share.svg";
import { type StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Card } from "../../components/layout/Card";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Loaded } from "../../components/messages/Loaded";
import { SampleNotice } from "../../components/messages/Notices";
import { AppText } from "../../components/text/AppText";
import { SectionTitle } from "../../components/text/Titles";
import { useNow } from "../../hooks/useNow";
import { coursesQuery, fetchCourse } from "../../services/courses";
import { linkTo } from "../../services/deepLinks";
import { shareText } from "../../services/share";
import { dateTime } from "../../translations/formats";
import { CourseBadges, isOver } from "./CourseBadges";
import { ApplyButton, CalendarButton, NotifyToggle } from "./CourseButtons";
import { ClassFacts, RegistrationFacts, SessionList } from "./CourseFactGroups";
import { NextAlert } from "./NextAlert";

function CoursePage({
  course,
  institution,
}: {
  course: Course;
  institution: Institution | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow(useCallback((from) => nextBoundary([course], from), [course]));
  const status = courseStatus(course, now);
  const over = isOver(status);

  const actions = (
    <View className="flex-row flex-wrap gap-2">
      {!over && (
        <NotifyToggle
          course={course}
          kind={status === "upcoming" ? "main" : "outlined"}
          className="grow"
        />
      )}
      <ApplyButton
        course={course}
        label={t(over ? "courses.openSite" : "courses.apply")}
        kind={status === "open" ? "main" : "outlined"}
        className="grow"
      />
    </View>
  );
  return (
    <ScrollPage footer={actions}>
      <SampleNotice />
      <Card className="gap-2 p-4">
        <CourseBadges
          course={course}
          status={status}
          pinned={closesThisWeek(course, now, weekOf(now))}
          today={koreaDay(now)}
        />
        <SectionTitle size={24} selectable>
          {course.title}
        </SectionTitle>
        <AppText tone="inkSoft">{institution?.name}</AppText>
        <NextAlert course={course} />
      </Card>
      <RegistrationFacts course={course} readAt={over ? null : institution?.lastFetchedAt} />
      <ClassFacts course={course} />
      <View className="gap-2">
        <CalendarButton course={course} adds="sessions" kind="outlined" />
        {!over && course.applyEnd && (
          <CalendarButton course={course} adds="deadline" kind="outlined" />
        )}
        <Button
          kind="outlined"
          icon={Share}
          label={t("common.share")}
          onPress={() => shareText(`${course.title}\n${linkTo(`courses/${course.id}`)}`)}
        />
      </View>
      <SessionList sessions={course.sessions} />
      <AppText size={14} tone="inkSoft">
        {t("courses.sourceStamp", {
          institution: institution?.name,
          when: dateTime(t, course.updatedAt),
        })}
      </AppText>
    </ScrollPage>
  );
}

/** From the cached list, so it opens at once and offline; from the server if it has left the list. */
export function CourseDetail({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const catalogue = useQuery(coursesQuery).data;
  const listed = catalogue?.courses.find((course) => course.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: ["course", id],
    queryFn: () => fetchCourse(id),
    enabled: !listed,
  });
  const institutionOf = (course: Course): Institution | undefined =>
    catalogue?.institutions.find((one) => one.id === course.institutionId);
  return (
    <Loaded query={{ data: listed ?? data, error, refetch }}>
      {(course) => <CoursePage course={course} institution={institutionOf(course)} />}
    </Loaded>
  );
}

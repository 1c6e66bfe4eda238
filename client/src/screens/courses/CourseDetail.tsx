import { STATUS_BADGES } from "@local-courses/core/look/badges";
import { hasOwnPage } from "@local-courses/core/rules/applyAction";
import { nextBoundary } from "@local-courses/core/rules/courseSections";
import { inCurrentRound } from "@local-courses/core/rules/rounds";
import { isOver, shownStatus, type ShownStatus } from "@local-courses/core/rules/shownStatus";
import type { Course, CourseDetail as Detail } from "@local-courses/core/schemas/course";
import { dateTime } from "@local-courses/core/wording/formats";
import CalendarIcon from "@material-design-icons/svg/filled/event.svg";
import Info from "@material-design-icons/svg/filled/info.svg";
import Share from "@material-design-icons/svg/filled/share.svg";
import Warning from "@material-design-icons/svg/filled/warning.svg";
import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Card } from "../../components/layout/Card";
import { RowGroup } from "../../components/layout/RowGroup";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { Loaded } from "../../components/messages/Loaded";
import { Notice } from "../../components/messages/Notice";
import { SampleNotice } from "../../components/messages/Notices";
import { AppText } from "../../components/text/AppText";
import { Badge } from "../../components/text/Badge";
import { SectionTitle } from "../../components/text/Titles";
import { useInstitutions } from "../../hooks/useCity";
import { useNow } from "../../hooks/useNow";
import { addToCalendar } from "../../services/calendar/addToCalendar";
import { deadlineEvents, openingEvents, sessionEvents } from "../../services/calendar/courseEvents";
import { fetchCourse } from "../../services/courses";
import { PUBLIC_PAGE } from "../../services/queryClient";
import { AppliedQuestion, useUnanswered } from "./AppliedQuestion";
import { ApplicationBadge, CourseBadges } from "./CourseBadges";
import { ApplyButton, NotifyToggle } from "./CourseButtons";
import { ClassFacts, RegistrationFacts } from "./CourseFactGroups";
import { NextAlert } from "./NextAlert";
import { ReportMistake } from "./ReportMistake";
import { shareCourses } from "./shareCourses";
import { useInstitutionOf } from "./useInstitutionOf";
import { useApplication, useHeldCourse } from "./useMyCourses";

function CalendarButtons({ course, status }: { course: Course; status: ShownStatus }): ReactNode {
  const { t } = useTranslation();
  const button = (label: string, onPress: () => unknown): ReactNode => (
    <Button kind="outlined" icon={CalendarIcon} label={label} onPress={onPress} />
  );
  return (
    <>
      {status === "upcoming" &&
        course.applyStart &&
        button(t("courses.addOpening"), () =>
          addToCalendar(openingEvents(course), t("calendar.noDeadline")),
        )}
      {status === "open" &&
        course.applyEnd &&
        button(t("courses.addDeadline"), () =>
          addToCalendar(deadlineEvents(course), t("calendar.noDeadline")),
        )}
      {status !== "cancelled" &&
        button(t("courses.addToCalendar"), () =>
          addToCalendar(sessionEvents(course), t("calendar.noSessions")),
        )}
    </>
  );
}

function CoursePage({ held, detail }: { held: Course; detail: Detail | undefined }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(useCallback((from) => nextBoundary([held], from), [held]));
  const course = inCurrentRound(held, now);
  const status = shownStatus(course, now);
  const over = isOver(status);
  const institutionOf = useInstitutionOf();
  const institution = institutionOf(course);
  const source = useInstitutions().find(({ id }) => id === course.institutionId);
  const asking = useUnanswered(({ courseId }) => courseId === course.id);
  const applied = useApplication(course.id);
  const readAt = detail?.readAt ?? source?.lastFetchedAt;

  const actions = (
    <View className="gap-2">
      {asking && <AppliedQuestion course={course} />}
      <View className="flex-row flex-wrap gap-2">
        {!over && (
          <NotifyToggle
            course={course}
            kind={status === "upcoming" ? "main" : "outlined"}
            className="grow"
          />
        )}
        <ApplyButton course={course} status={status} institution={institution} className="grow" />
      </View>
    </View>
  );
  return (
    <ScrollPage footer={actions}>
      <SampleNotice />
      <Card className="gap-2 p-4">
        <View className="flex-row flex-wrap gap-1.5">
          <Badge kind={STATUS_BADGES[status]} label={t(`courses.statuses.${status}`)} />
          <ApplicationBadge courseId={course.id} />
          {!over && <CourseBadges course={course} status={status} />}
        </View>
        <SectionTitle size={24} selectable>
          {course.title}
        </SectionTitle>
        <AppText tone="inkSoft">{institution?.name}</AppText>
        <NextAlert course={course} />
      </Card>
      {source?.stale && (
        <Notice
          icon={Warning}
          text={t("courses.sourceStale", { institution: source.name })}
          detail={readAt ? t("shell.lastRead", { time: dateTime(t, readAt) }) : undefined}
        />
      )}
      {!over && !hasOwnPage(course, institution) && (
        <Notice
          icon={Info}
          text={t("courses.findOnSite", { institution: institution?.name, title: course.title })}
        />
      )}
      <RegistrationFacts
        course={course}
        detail={detail}
        readAt={over ? null : source?.lastFetchedAt}
      />
      <ClassFacts course={course} detail={detail} />
      {detail?.description && (
        <RowGroup title={t("courses.description")}>
          <AppText selectable className="px-4 py-3">
            {detail.description}
          </AppText>
        </RowGroup>
      )}
      {!asking && (applied || (status !== "upcoming" && status !== "cancelled")) && (
        <AppliedQuestion course={course} />
      )}
      <View className="gap-2">
        <CalendarButtons course={course} status={status} />
        <Button
          kind="outlined"
          icon={Share}
          label={t("common.share")}
          onPress={() => shareCourses([course], institutionOf)}
        />
      </View>
      <AppText size={14} tone="inkSoft">
        {t("courses.sourceStamp", {
          institution: institution?.name,
          when: dateTime(t, course.updatedAt),
        })}
      </AppText>
      <ReportMistake id={course.id} />
    </ScrollPage>
  );
}

/** Opens at once and offline from what the device holds; the server adds what the list leaves out. */
export function CourseDetail({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const held = useHeldCourse(id);
  const { data, error, refetch } = useQuery({
    ...PUBLIC_PAGE,
    queryKey: ["course", id],
    queryFn: () => fetchCourse(id),
  });
  const newest = data && (!held || data.updatedAt > held.updatedAt) ? data : held;
  return (
    <Loaded query={{ data: newest, error, refetch }}>
      {(course) => <CoursePage held={course} detail={data} />}
    </Loaded>
  );
}

import { STATUS_BADGES } from "@local-courses/core/look/badges";
import { LARGE_TEXT } from "@local-courses/core/look/textSizes";
import type { Section } from "@local-courses/core/rules/sectionRows";
import { isOver, type ShownStatus } from "@local-courses/core/rules/shownStatus";
import type { Course, Institution } from "@local-courses/core/schemas/course";
import { rowWording } from "@local-courses/core/wording/courseRowWording";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { CardRow, type CardEdges } from "../../components/layout/CardRow";
import { AppText } from "../../components/text/AppText";
import { Badge } from "../../components/text/Badge";
import { useTextScale } from "../../services/textScale";
import { ApplicationBadge, CourseBadges } from "./CourseBadges";
import { ApplyButton, NotifyToggle } from "./CourseButtons";
import { useApplication } from "./useMyCourses";

interface Props extends CardEdges {
  course: Course;
  status: ShownStatus;
  section: Section;
  institution: Institution | undefined;
  today: string;
}

export const CourseListRow = memo(function CourseListRow({
  course,
  status,
  section,
  institution,
  today,
  ...edges
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  // At large text, buttons beside it would leave it a few letters a line.
  const stacked = useTextScale() >= LARGE_TEXT;
  const application = useApplication(course.id);
  const over = isOver(status);
  const words = rowWording(t, course, { status, section, today, institution: institution?.name });

  return (
    <CardRow testID="course-card" quiet={over} className={stacked ? "" : "flex-row"} {...edges}>
      <Pressable
        role="button"
        aria-label={
          application
            ? `${words.sentence}, ${t(`myCourses.states.${application}`)}`
            : words.sentence
        }
        className={`justify-center rounded-md py-1.5 pl-3 active:bg-pressed ${stacked || over ? "pr-3" : "pr-1"} ${stacked ? "" : "flex-1"}`}
        onPress={() => navigate("CourseDetail", { id: course.id })}
      >
        <View aria-hidden>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
            {words.moment !== "" && (
              <AppText size={14} bold={!over}>
                {words.moment}
              </AppText>
            )}
            {words.state && <Badge kind={STATUS_BADGES[status]} label={words.state} />}
            <ApplicationBadge courseId={course.id} />
            {!over && <CourseBadges course={course} status={status} />}
          </View>
          <AppText testID="course-title" size={18} bold={!over}>
            {course.title}
          </AppText>
          <AppText size={14} tone="inkSoft">
            {words.who}
          </AppText>
          {words.classes + words.seats !== "" && (
            <AppText size={14} tone="inkSoft">
              {words.classes}
              {words.classes && words.seats && " · "}
              {words.fewSeats ? (
                <AppText size={14} bold>
                  {words.seats}
                </AppText>
              ) : (
                words.seats
              )}
            </AppText>
          )}
        </View>
      </Pressable>
      {!over && (
        <View className={stacked ? "flex-row-reverse gap-2 px-3 pb-2" : "pr-1.5 pt-1.5"}>
          <ApplyButton
            course={course}
            status={status}
            institution={institution}
            className={stacked ? "grow" : undefined}
            inRow
          />
          <NotifyToggle course={course} kind="bare" iconOnly />
        </View>
      )}
    </CardRow>
  );
});

import { isEndedBySource } from "@local-courses/core/rules/courseStatus";
import type { Course } from "@local-courses/core/schemas/course";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "../../components/layout/Card";
import { AppText } from "../../components/text/AppText";
import {
  audienceText,
  cautionTexts,
  deadlineText,
  feeText,
  relativeTo,
  scheduleText,
  seatsText,
  statusText,
} from "../../translations/courseWording";
import { joinFacts } from "../../translations/formats";
import { CourseBadges, isOver, type CourseState } from "./CourseBadges";
import { ApplyButton, CalendarButton, NotifyToggle } from "./CourseButtons";

function SeatBar({ course: { applied, capacity } }: { course: Course }): ReactNode {
  if (applied === null || !capacity) return null;
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-canvas">
      <View
        className="h-full rounded-full bg-ink"
        style={{ width: `${Math.min(applied / capacity, 1) * 100}%` }}
      />
    </View>
  );
}

const CardActions = memo(function CardActions({
  course,
  status,
}: Pick<CourseState, "course" | "status">): ReactNode {
  const { t } = useTranslation();
  const upcoming = status === "upcoming";
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 px-3 pb-3">
      <View aria-hidden className="max-w-full grow basis-24 gap-1">
        <AppText size={14} tone="inkSoft">
          {seatsText(t, course)}
        </AppText>
        <SeatBar course={course} />
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end gap-1.5">
        {course.applyEnd && (
          <CalendarButton course={course} adds="deadline" kind="onCard" iconOnly />
        )}
        <NotifyToggle course={course} kind={upcoming ? "main" : "onCard"} iconOnly={!upcoming} />
        {!upcoming && (
          <ApplyButton course={course} kind={isEndedBySource(course) ? "onCard" : "main"} />
        )}
      </View>
    </View>
  );
});

export const CourseCard = memo(function CourseCard({
  institution,
  ...state
}: CourseState & { institution: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { course, status, today } = state;
  const over = isOver(status);
  const who = joinFacts(institution, audienceText(t, course));
  const when = joinFacts(scheduleText(t, course), feeText(t, course));

  // The sentence holds the deadline but not the countdown, so a tick never interrupts it.
  const dayText = relativeTo(t, today);
  const sentence = [
    course.title,
    statusText(t, course, status, dayText),
    deadlineText(t, course, status, dayText),
    who,
    ...(over ? [] : [when, seatsText(t, course), ...cautionTexts(t, course)]),
  ];

  return (
    <View testID="course-card" className="px-4 pb-3 pt-0.5">
      <Card quiet={over}>
        <Pressable
          role="button"
          aria-label={sentence.filter(Boolean).join(", ").replaceAll(" · ", ", ")}
          className={`rounded-md px-3 pt-3 active:bg-pressed ${over ? "pb-3" : "pb-1.5"}`}
          onPress={() => navigate("CourseDetail", { id: course.id })}
        >
          <View aria-hidden className="gap-0.5">
            <CourseBadges {...state} />
            <AppText testID="course-title" size={18} bold={!over} className="pt-1">
              {course.title}
            </AppText>
            <AppText size={14} tone="inkSoft">
              {over ? who : `${who}\n${when}`}
            </AppText>
          </View>
        </Pressable>
        {!over && <CardActions course={course} status={status} />}
      </Card>
    </View>
  );
});

import { minutesUntil } from "@local-courses/core/rules/deadline";
import { fromIso, koreaDay } from "@local-courses/core/rules/koreaTime";
import { mostPressing } from "@local-courses/core/rules/myCourses";
import { countdownText, momentText, relativeTo } from "@local-courses/core/wording/courseWording";
import { joinFacts } from "@local-courses/core/wording/formats";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { BarText } from "../../components/text/Titles";
import { useToastLift } from "../../stores/toastLift";
import { AppliedQuestion, useUnanswered } from "./AppliedQuestion";
import { ApplyButton } from "./CourseButtons";
import { useInstitutionOf } from "./useInstitutionOf";
import { useHeldCourse, useMyCourses } from "./useMyCourses";

function PressingCourse({ exceptId }: { exceptId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const institutionOf = useInstitutionOf();
  const { now, ...mine } = useMyCourses();
  const registering = mine.registering.filter(({ course }) => course.id !== exceptId);
  const pressing = mostPressing({ ...mine, registering }, now);
  if (!pressing) return null;

  const { course, status, next } = pressing;
  const opening = next.kind === "opening";
  const minutes = next.hasTime ? minutesUntil(fromIso(next.at!), now) : null;
  const text =
    opening && status === "open"
      ? t("myCourses.justOpened")
      : joinFacts(
          momentText(
            t,
            next.at!,
            next.hasTime,
            relativeTo(t, koreaDay(now)),
            opening ? "opens" : "closes",
          ),
          minutes !== null && countdownText(t, next.kind, minutes),
        );
  return (
    <View
      testID="pressing-course"
      className={`flex-row items-center py-0.5 pr-2 ${opening ? "bg-soon" : "bg-urgent"}`}
    >
      <Pressable
        role="button"
        className="min-h-12 flex-1 justify-center pl-4 pr-2 active:bg-pressed"
        onPress={() => navigate("CourseDetail", { id: course.id })}
      >
        <BarText size={16} bold tone="onBadge" numberOfLines={1}>
          {course.title}
        </BarText>
        <BarText size={14} tone="onBadge">
          {text}
        </BarText>
      </Pressable>
      <ApplyButton
        course={course}
        status={status}
        institution={institutionOf(course)}
        kind="onCard"
        inRow
      />
    </View>
  );
}

/** Above the tabs: the question after Apply, and a followed course whose moment is near. */
export function MyCoursesBar(): ReactNode {
  const unanswered = useHeldCourse(useUnanswered().courseId);
  return (
    <View onLayout={({ nativeEvent }) => useToastLift.setState(nativeEvent.layout.height, true)}>
      <View aria-live="polite">
        {unanswered && (
          <View className="border-t border-outline bg-canvas px-4 pt-2">
            <AppliedQuestion course={unanswered} named />
          </View>
        )}
      </View>
      <PressingCourse exceptId={unanswered?.id} />
    </View>
  );
}

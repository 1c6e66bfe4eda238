import type { Course } from "@local-courses/core/schemas/course";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../components/controls/Chip";
import { BarText } from "../../components/text/Titles";
import { setApplication } from "../../services/alerts/applications";
import { useApplications } from "../../stores/follows";
import { persistedStore } from "../../stores/persistedStore";
import { useApplication } from "./useMyCourses";

/** Kept, because a phone may end the app while the institution's page is open. */
export const useUnanswered = persistedStore("unanswered", { courseId: null as string | null });

export function askIfApplied({ id }: Course): void {
  if (!useApplications.getState().byCourse[id]) useUnanswered.setState({ courseId: id });
}

const ANSWERS = ["applied", "waiting", null] as const;

/** Only the institution knows who applied, so the resident is asked. */
export function AppliedQuestion({ course, named }: { course: Course; named?: boolean }): ReactNode {
  const { t } = useTranslation();
  const held = useApplication(course.id);
  const question = t("myCourses.question");
  return (
    <View role="radiogroup" aria-label={`${course.title}, ${question}`}>
      <View className="flex-row gap-x-1.5">
        {named && (
          <BarText numberOfLines={1} growth={1.2} className="shrink">
            {course.title}
          </BarText>
        )}
        <BarText bold growth={named ? 1.2 : Infinity} className="shrink-0">
          {question}
        </BarText>
      </View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {ANSWERS.map((answer) => (
          <Chip
            key={answer}
            role="radio"
            aria-checked={answer === held}
            selected={answer === held}
            label={t(`myCourses.answers.${answer ?? "notYet"}`)}
            onPress={() => {
              setApplication(course, answer);
              if (useUnanswered.getState().courseId === course.id)
                useUnanswered.setState({ courseId: null });
            }}
          />
        ))}
      </View>
    </View>
  );
}

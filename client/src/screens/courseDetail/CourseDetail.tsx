import type { ReactNode } from "react";
import { CoursePage } from "../../components/courseDetail/CoursePage";
import { Loaded } from "../../components/messages/Loaded";
import { useCourse } from "../../hooks/useCourse";
import type { ScreenProps } from "../../screenParams";

export function CourseDetail({ route }: ScreenProps<"CourseDetail">): ReactNode {
  const query = useCourse(route.params.id);
  return (
    <Loaded query={query}>
      {(course) => <CoursePage course={course} institution={query.institution} />}
    </Loaded>
  );
}

import type { Course } from "@local-courses/core/schemas/course";
import Event from "@material-design-icons/svg/filled/event.svg";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row } from "../../components/layout/Row";
import { RowGroup } from "../../components/layout/RowGroup";
import { Sheet } from "../../components/layout/Sheet";
import { Notice } from "../../components/messages/Notice";
import { deadlineText } from "../../translations/courseWording";
import { joinFacts, shortDate } from "../../translations/formats";

interface Props {
  courses: Course[];
  institutionName(id: string): string;
}

/** These courses keep their places in the sections below, so the line opens a list of them. */
export function ClosingMonday({ courses, institutionName }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [open, setOpen] = useState(false);
  const title = t("courses.closingMonday", { count: courses.length });

  return (
    <View className="px-4 pb-3">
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
                  deadlineText(t, course, "open", (day) => shortDate(t, day)),
                  institutionName(course.institutionId),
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

import type { StaffCourse } from "@local-courses/core/schemas/correction";
import { joinFacts } from "@local-courses/core/wording/formats";
import Edit from "@material-design-icons/svg/filled/edit.svg";
import Warning from "@material-design-icons/svg/filled/warning.svg";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SearchBox } from "../../../components/forms/SearchBox";
import { Row } from "../../../components/layout/Row";
import { RowGroup } from "../../../components/layout/RowGroup";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { EmptyState } from "../../../components/messages/EmptyState";
import { Loaded } from "../../../components/messages/Loaded";
import { useInstitutions } from "../../../hooks/useCity";
import { useDebounced } from "../../../hooks/useDebounced";
import { fetchStaffCourses, STAFF_COURSES_KEY } from "../../../services/admin";
import { periodsText } from "./periodsText";

function CourseRow({ course }: { course: StaffCourse }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, institutionId, source, corrected, hidden } = course;
  const { title, periods } = { ...source, ...corrected };
  const flagged = course.changedAtSource.length > 0;
  const state = joinFacts(
    flagged && t("corrections.changed"),
    hidden && t("admin.hidden"),
    Object.keys(corrected).length > 0 && t("corrections.corrected"),
    useInstitutions().find((one) => one.id === institutionId)?.name,
  );
  return (
    <Row
      icon={flagged ? Warning : undefined}
      label={title}
      detail={`${state}\n${periodsText(t, periods)}`}
      onPress={() => navigate("CorrectCourse", { id })}
    />
  );
}

/** The corrected and hidden courses, and a search that also finds those that have left the list. */
export function AdminCourses(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim()) || undefined;
  const query = useQuery({
    queryKey: [STAFF_COURSES_KEY, q],
    queryFn: () => fetchStaffCourses(q),
    staleTime: 0,
  });
  return (
    <ScrollPage>
      <SearchBox label={t("corrections.search")} value={search} onChange={setSearch} />
      <Loaded query={query}>
        {(courses) =>
          courses.length > 0 ? (
            <RowGroup>
              {courses.map((course) => (
                <CourseRow key={course.id} course={course} />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              icon={Edit}
              title={t(q ? "corrections.noMatch" : "corrections.none")}
              body={t("corrections.searchHint")}
            />
          )
        }
      </Loaded>
    </ScrollPage>
  );
}

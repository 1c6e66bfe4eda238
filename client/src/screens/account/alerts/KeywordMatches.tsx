import type { KeywordMatches as Matches } from "@local-courses/core/schemas/alert";
import { type StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../../components/layout/RowGroup";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { Gone, Loaded } from "../../../components/messages/Loaded";
import { fetchKeywordMatches } from "../../../services/alerts/keywordAlerts";
import { coursesQuery } from "../../../services/courses";
import { CourseRow } from "./CourseRow";

function MatchList({ keyword, courses }: Matches): ReactNode {
  const { t } = useTranslation();
  if (courses.length === 0) return <Gone />;
  return (
    <ScrollPage>
      <RowGroup title={t("alerts.manyMatches", { keyword, total: courses.length })}>
        {courses.map((course) => (
          <CourseRow key={course.id} course={course} />
        ))}
      </RowGroup>
    </ScrollPage>
  );
}

/** The courses of a notification in the account's inbox. */
export function KeywordMatches({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const query = useQuery({
    queryKey: ["keywordMatches", id],
    queryFn: () => fetchKeywordMatches(id),
  });
  return <Loaded query={query}>{(matches) => <MatchList {...matches} />}</Loaded>;
}

/** The courses that the phone matched by itself, which need no sign-in. */
export function FoundCourses({
  route,
}: StaticScreenProps<{ keyword: string; courseIds: string[] }>): ReactNode {
  const { keyword = "", courseIds = [] } = route.params ?? {};
  // They were found with the app closed, so the list on the device does not have them yet.
  const { data, error, isFetching, refetch } = useQuery({
    ...coursesQuery,
    refetchOnMount: "always",
  });
  const courses = data?.courses.filter(({ id }) => courseIds.includes(id));
  const isWhole = courses?.length === courseIds.length || !(isFetching || error);
  return (
    <Loaded query={{ data: isWhole ? courses : undefined, error, refetch }}>
      {(found) => <MatchList keyword={keyword} courses={found} />}
    </Loaded>
  );
}

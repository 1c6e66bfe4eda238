import { type StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../../components/layout/RowGroup";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { Loaded } from "../../../components/messages/Loaded";
import { fetchKeywordMatches } from "../../../services/alerts/keywordAlerts";
import { CourseRow } from "./CourseRow";

export function KeywordMatches({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useQuery({
    queryKey: ["keywordMatches", id],
    queryFn: () => fetchKeywordMatches(id),
  });
  return (
    <Loaded query={query}>
      {({ keyword, courses }) => (
        <ScrollPage>
          <RowGroup title={t("alerts.manyMatches", { keyword, total: courses.length })}>
            {courses.map((course) => (
              <CourseRow key={course.id} course={course} />
            ))}
          </RowGroup>
        </ScrollPage>
      )}
    </Loaded>
  );
}

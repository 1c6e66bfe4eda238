import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CourseBoardList } from "../../components/courses/CourseBoardList";
import { TabPage } from "../../components/layout/TabPage";
import { Loaded } from "../../components/messages/Loaded";
import { LastUpdated } from "../../components/refresh/LastUpdated";
import { RefreshBar } from "../../components/refresh/RefreshBar";
import { useCity } from "../../hooks/useCity";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { coursesQuery } from "../../services/courses";

export function Courses(): ReactNode {
  const { t } = useTranslation();
  const city = useCity()?.name;
  const query = useQuery(coursesQuery);
  const refresh = usePullToRefresh(query.refetch);
  return (
    <TabPage
      title={city ? t("courses.title", { city }) : t("shell.tabs.Courses")}
      actions={<LastUpdated dataUpdatedAt={query.dataUpdatedAt} onRefresh={refresh.onRefresh} />}
    >
      <RefreshBar active={query.isFetching} />
      <Loaded query={query}>
        {(catalogue) => <CourseBoardList catalogue={catalogue} {...refresh} />}
      </Loaded>
    </TabPage>
  );
}

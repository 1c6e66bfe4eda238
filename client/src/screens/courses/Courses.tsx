import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LastUpdated } from "../../components/layout/LastUpdated";
import { TabPage } from "../../components/layout/TabPage";
import { Loaded } from "../../components/messages/Loaded";
import { useCity } from "../../hooks/useCity";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { coursesQuery } from "../../services/courses";
import { SectionedList } from "./SectionedList";

export function Courses(): ReactNode {
  const { t } = useTranslation();
  const city = useCity()?.name;
  const query = useQuery(coursesQuery);
  const refresh = usePullToRefresh(query.refetch);
  return (
    <TabPage
      title={city ? t("courses.title", { city }) : t("shell.tabs.Courses")}
      fetching={query.isFetching}
      actions={<LastUpdated dataUpdatedAt={query.dataUpdatedAt} onRefresh={refresh.onRefresh} />}
    >
      <Loaded query={query}>
        {(catalogue) => <SectionedList catalogue={catalogue} {...refresh} />}
      </Loaded>
    </TabPage>
  );
}

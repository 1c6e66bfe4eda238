import Bookmark from "@material-design-icons/svg/filled/bookmark.svg";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SearchBox } from "../../components/forms/SearchBox";
import { TabPage, TitleAction } from "../../components/layout/TabPage";
import { Loaded } from "../../components/messages/Loaded";
import { useCity } from "../../hooks/useCity";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { coursesQuery } from "../../services/courses";
import { setSearch, useCourseSearch } from "./courseFilter";
import { SectionedList } from "./SectionedList";

function CourseSearch(): ReactNode {
  const { t } = useTranslation();
  return (
    <SearchBox label={t("courses.search")} value={useCourseSearch().search} onChange={setSearch} />
  );
}

export function Courses(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useQuery(coursesQuery);
  const refresh = usePullToRefresh(query.refetch);
  return (
    <TabPage
      title={useCity()?.name ?? t("shell.tabs.Courses")}
      search={<CourseSearch />}
      actions={
        <TitleAction
          icon={Bookmark}
          label={t("myCourses.title")}
          onPress={() => navigate("MyCourses")}
        />
      }
      fetching={query.isFetching}
    >
      <Loaded query={query}>
        {(catalogue) => (
          <SectionedList catalogue={catalogue} dataUpdatedAt={query.dataUpdatedAt} {...refresh} />
        )}
      </Loaded>
    </TabPage>
  );
}

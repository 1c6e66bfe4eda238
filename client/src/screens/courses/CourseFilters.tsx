import { AUDIENCES, SUBJECT_FIELDS } from "@local-courses/core/rules/courseTags";
import type { Institution } from "@local-courses/core/schemas/course";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FilterChip } from "../../components/controls/FilterChip";
import { SearchBox } from "../../components/forms/SearchBox";
import { ListNotices } from "../../components/messages/Notices";
import { useCourseFilter, useCourseSearch } from "./courseFilter";

function TitleSearch(): ReactNode {
  const { t } = useTranslation();
  const { search } = useCourseSearch();
  return (
    <SearchBox
      label={t("courses.search")}
      value={search}
      onChange={(text) => useCourseSearch.setState({ search: text })}
    />
  );
}

export const CourseFilters = memo(function CourseFilters({
  institutions,
}: {
  institutions: Institution[];
}): ReactNode {
  const { t } = useTranslation();
  const filter = useCourseFilter();
  return (
    <View className="gap-1 px-4">
      <ListNotices topic="courses" />
      <TitleSearch />
      <View className="flex-row flex-wrap gap-x-2">
        <FilterChip
          title={t("courses.filters.audience")}
          choices={AUDIENCES.map((value) => ({ value, label: t(`courses.audiences.${value}`) }))}
          chosen={filter.audiences}
          onChange={(audiences) => useCourseFilter.setState({ audiences })}
        />
        <FilterChip
          title={t("courses.filters.institution")}
          choices={institutions.map(({ id, name }) => ({ value: id, label: name }))}
          chosen={filter.institutionIds}
          onChange={(institutionIds) => useCourseFilter.setState({ institutionIds })}
        />
        <FilterChip
          title={t("courses.filters.field")}
          choices={SUBJECT_FIELDS.map((value) => ({ value, label: t(`courses.fields.${value}`) }))}
          chosen={filter.fields}
          onChange={(fields) => useCourseFilter.setState({ fields })}
        />
      </View>
    </View>
  );
});

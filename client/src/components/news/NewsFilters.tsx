import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCity } from "../../hooks/useCity";
import { useNewsFilter, type NewsShelf } from "../../stores/newsView";
import { ChipChoice } from "../controls/ChipChoice";
import { FilterChip } from "../controls/FilterChip";
import { SearchBox } from "../forms/SearchBox";
import { ListNotices } from "../messages/ListNotices";
import { MutedWords } from "./MutedWords";

const SHELVES: NewsShelf[] = ["all", "cityPress", "localPaper", "saved"];

export const NewsFilters = memo(function NewsFilters(): ReactNode {
  const { t } = useTranslation();
  const filter = useNewsFilter();
  const publishers = useCity()?.sources.filter(({ topic }) => topic === "news") ?? [];
  return (
    <View className="gap-1 px-4">
      <ListNotices topic="news" />
      <SearchBox
        label={t("news.search")}
        value={filter.search}
        onChange={(search) => useNewsFilter.setState({ search })}
      />
      <View>
        <ChipChoice
          hideTitle
          title={t("news.show")}
          choices={SHELVES.map((value) => ({ value, label: t(`news.shelves.${value}`) }))}
          value={filter.shelf}
          onChange={(shelf) => useNewsFilter.setState({ shelf })}
        />
        <View className="flex-row flex-wrap gap-x-2">
          <FilterChip
            title={t("news.publisher")}
            choices={publishers.map(({ id, name }) => ({ value: id, label: name }))}
            chosen={filter.publisherIds}
            onChange={(publisherIds) => useNewsFilter.setState({ publisherIds })}
          />
          <MutedWords />
        </View>
      </View>
    </View>
  );
});

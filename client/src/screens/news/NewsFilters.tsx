import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChipChoice } from "../../components/controls/ChipChoice";
import { FilterChip } from "../../components/controls/FilterChip";
import { SearchBox } from "../../components/forms/SearchBox";
import { ListNotices } from "../../components/messages/Notices";
import { useCity } from "../../hooks/useCity";
import { useNewsFilter, type NewsChip } from "../../stores/newsView";
import { MutedWords } from "./MutedWords";

const CHIPS: NewsChip[] = ["all", "cityPress", "localPaper", "saved"];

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
          choices={CHIPS.map((value) => ({ value, label: t(`news.chips.${value}`) }))}
          value={filter.chip}
          onChange={(chip) => useNewsFilter.setState({ chip })}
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

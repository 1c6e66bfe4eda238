import { koreaDay } from "@local-courses/core/rules/koreaTime";
import type { StaffNewsItem } from "@local-courses/core/schemas/news";
import { joinFacts, shortDate } from "@local-courses/core/wording/formats";
import Article from "@material-design-icons/svg/filled/article.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { SearchBox } from "../../components/forms/SearchBox";
import { Card } from "../../components/layout/Card";
import { PagedCards } from "../../components/layout/PagedCards";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { AppText } from "../../components/text/AppText";
import { Badge } from "../../components/text/Badge";
import { useDebounced } from "../../hooks/useDebounced";
import { useWrite } from "../../hooks/useWrite";
import { fetchStaffNews, setNewsHidden, STAFF_NEWS_KEY } from "../../services/admin";

function StaffNewsCard({ item }: { item: StaffNewsItem }): ReactNode {
  const { t } = useTranslation();
  const toggle = useWrite(() => setNewsHidden(item.id, !item.hidden));
  const label = t(item.hidden ? "admin.unhide" : "admin.hide");
  return (
    <Card className="gap-1 p-3">
      <AppText size={18} bold>
        {item.headline}
      </AppText>
      {item.reprints.map(({ id, publisher, headline }) => (
        <AppText key={id} size={14}>
          {joinFacts(publisher, headline)}
        </AppText>
      ))}
      <View className="flex-row flex-wrap items-center gap-2">
        {item.hidden && <Badge kind="urgent" label={t("admin.hidden")} />}
        <AppText size={14} tone="inkSoft">
          {joinFacts(item.publisher, shortDate(t, koreaDay(Date.parse(item.publishedAt))))}
        </AppText>
        <Button
          kind="onCard"
          label={label}
          aria-label={`${label}: ${item.headline}`}
          className="ml-auto"
          {...toggle}
        />
      </View>
    </Card>
  );
}

export function AdminNews(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim()) || undefined;
  return (
    <ScrollPage>
      <SearchBox label={t("admin.searchNews")} value={search} onChange={setSearch} />
      <PagedCards
        queryKey={[STAFF_NEWS_KEY, q]}
        fetchPage={(cursor) => fetchStaffNews({ cursor, q })}
        cards={({ items }) => items.map((item) => <StaffNewsCard key={item.id} item={item} />)}
        empty={<EmptyState icon={Article} title={t("admin.noNews")} />}
      />
    </ScrollPage>
  );
}

import Article from "@material-design-icons/svg/filled/article.svg";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StaffNewsCard } from "../../components/admin/StaffNewsCard";
import { SearchBox } from "../../components/forms/SearchBox";
import { PagedCards } from "../../components/layout/PagedCards";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { useDebounced } from "../../hooks/useDebounced";
import { fetchStaffNews, STAFF_NEWS_KEY } from "../../services/admin";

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

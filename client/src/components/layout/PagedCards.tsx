import { keepPreviousData, useInfiniteQuery, type QueryKey } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeptFresh } from "../../hooks/useKeptFresh";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { showProblem } from "../../services/problemText";
import { Button } from "../controls/Button";
import { Loaded } from "../messages/Loaded";
import { LastUpdated } from "./LastUpdated";

interface Props<Page> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page>;
  cards(page: Page, pageIndex: number): ReactNode[];
  empty: ReactNode;
  /** Reads again whatever else the screen shows, when the reader refreshes the list. */
  onRefresh?(): void;
}

/** A list of the server's pages, each fetched when the reader asks for more, and kept up to date. */
export function PagedCards<Page extends { nextCursor: string | null }>({
  queryKey,
  fetchPage,
  cards,
  empty,
  onRefresh,
}: Props<Page>): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }: Page) => nextCursor,
    placeholderData: keepPreviousData,
    staleTime: 0,
    ...useKeptFresh(),
  });
  const refresh = usePullToRefresh(() => {
    onRefresh?.();
    return query.refetch();
  });
  const showMore = (): void => void query.fetchNextPage({ throwOnError: true }).catch(showProblem);
  return (
    <Loaded query={query}>
      {({ pages }) => {
        const all = pages.flatMap(cards);
        return (
          <View className="gap-3">
            <View className="-my-3 items-end">
              <LastUpdated dataUpdatedAt={query.dataUpdatedAt} onRefresh={refresh.onRefresh} />
            </View>
            {all.length > 0 ? all : empty}
            {query.hasNextPage && (
              <Button
                kind="outlined"
                label={t("common.showMore")}
                busy={query.isFetchingNextPage}
                onPress={showMore}
              />
            )}
          </View>
        );
      }}
    </Loaded>
  );
}

import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { FlatList, type FlatListProps, View } from "react-native";

import { useAction } from "@/hooks/use-action";

import { Button } from "./button";
import { QueryPlaceholder } from "./query-view";
import { LoadingState } from "./states";
import { toastError } from "./toast";

interface RowsProps<Item> {
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  empty: ReactElement;
}

type ListProps<Item> = RowsProps<Item> &
  Pick<FlatListProps<Item>, "onEndReached" | "onRefresh" | "refreshing"> & {
    items: readonly Item[];
    footer?: ReactElement | null;
  };

const contentStyle = { flexGrow: 1, paddingBottom: 16 };

/** Draws only the rows near the viewport. Its `Screen` needs `scroll={false}`. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const { items, keyOf, renderItem, header, empty, footer, ...rest } = props;
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View className="pb-2.5">{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={contentStyle}
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      // Lets a keyboard scroll a list whose rows can't be pressed.
      tabIndex={0}
      {...rest}
    />
  );
}

interface PagedListProps<Page, Item> extends RowsProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  itemsOf(page: Page): readonly Item[];
}

/** A `List` over an infinite query, which fetches the next page near the end. */
export function PagedList<Page, Item>({
  query,
  itemsOf,
  empty,
  ...rows
}: PagedListProps<Page, Item>): ReactNode {
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => itemsOf(page)) ?? [], [pages, itemsOf]);
  const refresh = useAction(() => query.refetch({ throwOnError: true }), toastError);

  function fetchMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  return (
    <List
      {...rows}
      items={items}
      empty={pages ? empty : <QueryPlaceholder query={query} />}
      footer={<LoadMore query={query} />}
      onEndReached={fetchMore}
      onRefresh={refresh.run}
      refreshing={refresh.busy}
    />
  );
}

/** The end of a paged list, for as long as there is another page. */
export function LoadMore({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  if (!query.hasNextPage) return null;
  if (query.isFetchingNextPage) return <LoadingState label="Loading more" />;
  return (
    <Button
      variant="secondary"
      label="Load more"
      onPress={() => query.fetchNextPage({ throwOnError: true })}
    />
  );
}

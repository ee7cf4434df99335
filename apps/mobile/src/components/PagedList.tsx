import { isToday, parseISO } from 'date-fns';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout.ts';
import type { Paged } from '../hooks/usePages.ts';
import { usePullToRefresh, useRefreshOnReturn } from '../hooks/useRefresh.ts';
import { screenStyles } from './Screen.tsx';
import { StaleNotice } from './StaleNotice.tsx';
import { LoadingState, NoDataState } from './States.tsx';
import { Text } from './Text.tsx';

interface Props<Item> {
  paged: Paged<Item>;
  identify: (item: Item) => { id: string; createdAt: string };
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** When this changes, the list goes back to its top. */
  filter?: unknown;
  header?: ReactNode;
  /** Shown after the last item. */
  footer?: ReactNode;
}

/** A list under "Today" and "Earlier" that draws only what is in view, and loads more at its end. */
export function PagedList<Item>(props: Props<Item>) {
  const { paged, identify, renderItem, empty, filter, header, footer } = props;
  const { query, items, refreshIfShort, refreshFromTop } = paged;
  const { t } = useTranslation();
  const pull = usePullToRefresh(refreshFromTop);
  const list = useRef<FlatList<Item>>(null);
  useRefreshOnReturn(refreshIfShort);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const sectionOf = (item?: Item) =>
    item && (isToday(parseISO(identify(item).createdAt)) ? 'today' : 'earlier');

  function loadMore() {
    // This cancels a refresh that is under way, rather than leave the list short.
    const isBusy = query.isFetchingNextPage || query.isPlaceholderData;
    if (query.hasNextPage && !isBusy && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  function ending() {
    if (!items?.length) return null;
    if (query.isFetchingNextPage) return <LoadingState />;
    if (!query.isFetchNextPageError) return footer;
    return <NoDataState query={{ ...query, refetch: query.fetchNextPage }} />;
  }

  return (
    <FlatList
      ref={list}
      data={items}
      tabIndex={0}
      keyExtractor={(item) => identify(item).id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenStyles.content, styles.list]}
      refreshControl={<RefreshControl {...pull} />}
      windowSize={9}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items && !query.isFetchNextPageError && <StaleNotice query={query} />}
        </View>
      }
      ListEmptyComponent={items ? empty : <NoDataState query={query} />}
      ListFooterComponent={<>{ending()}</>}
      renderItem={({ item, index }) => {
        const section = sectionOf(item);
        return (
          <View style={[styles.cell, query.isPlaceholderData && styles.outgoing]}>
            {section && section !== sectionOf(items?.[index - 1]) && (
              <Text variant="heading" style={styles.section}>
                {t(`history.${section}`)}
              </Text>
            )}
            {renderItem(item)}
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The list measures its cells, and a gap between them would not be counted.
  list: { gap: 0, paddingTop: 0 },
  header: { gap: space.md },
  cell: { gap: space.sm, paddingBottom: space.sm },
  outgoing: { opacity: 0.5 },
  section: { marginTop: space.md },
});

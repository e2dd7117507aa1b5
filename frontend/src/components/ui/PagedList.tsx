import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useConnection } from '@/hooks/useConnection';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorNotice } from './ErrorNotice';
import { Stack } from './Layout';
import { Loading } from './Loading';
import { OfflineTag } from './OfflineTag';
import { screenStyles } from './Screen';
import { SectionTitle } from './SectionTitle';

interface PagedListProps<Item> {
  /** To add or change rows, pass `{ ...query, items }`. */
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: EmptyStateProps;
  /** Scrolls with the list: filters, a summary. */
  header?: ReactNode;
  /** A heading starts wherever this changes from one item to the next. */
  sectionOf?: (item: Item) => string;
  /** False for rows with photos: only those near the screen are loaded. */
  renderAhead?: boolean;
}

/** Goes in a `<Screen scroll={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  sectionOf,
  renderAhead = true,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const pull = usePullToRefresh(query.refresh);
  const { items } = query;

  function headingAt(item: Item, index: number): ReactNode {
    const title = sectionOf?.(item);
    const previous = items[index - 1];
    return title && (!previous || sectionOf?.(previous) !== title) ? (
      <SectionTitle title={title} />
    ) : null;
  }

  function footer(): ReactElement | null {
    if (query.error)
      return <ErrorNotice error={query.error} onRetry={query.refresh} />;
    if (query.isLoading) return <Loading />;
    if (query.hasMore)
      return (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          busy={query.isLoadingMore}
          disabled={!isOnline}
          onPress={query.loadMore}
        />
      );
    return items.length === 0 ? <EmptyState {...empty} /> : null;
  }

  return (
    <FlatList
      {...pull}
      {...(!renderAhead && { initialNumToRender: 3, windowSize: 3 })}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <Stack gap="sm">
          {headingAt(item, index)}
          {renderItem(item)}
        </Stack>
      )}
      ListHeaderComponent={
        header || !isOnline ? (
          <Stack gap="between">
            {header}
            <OfflineTag loadedAt={query.loadedAt} />
          </Stack>
        ) : null
      }
      ListFooterComponent={footer()}
      onEndReached={isOnline ? query.loadMore : undefined}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.column, screenStyles.content]}
    />
  );
}

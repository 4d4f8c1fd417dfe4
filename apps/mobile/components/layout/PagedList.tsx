import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Loadable } from '@/hooks/api/loadable';
import type { PagedQuery } from '@/hooks/api/use-api';
import { space } from '@/theme/tokens';
import { ListCell } from './ListCell';
import { Loaded } from './Loaded';
import { StaleNote } from './StaleNote';
import { useBottomClearance } from './use-bottom-clearance';

type Paging = Pick<PagedQuery<unknown>, 'hasNextPage' | 'isFetching' | 'isFetchNextPageError'> & {
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
};

interface Props<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData' | 'testID'> {
  /** From `useApiPages`, or any query whose data is the whole list. */
  query: Loadable<Item[]> & Partial<Paging>;
  renderItem: (item: Item) => ReactElement;
  /** A `Notice` with the next step. */
  empty: ReactNode;
  header?: ReactNode;
  /** After the last item, when no more pages follow. */
  footer?: ReactNode;
  skeleton?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A recycling list with endless paging, pull to refresh, and every state that a list can be in. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  footer,
  skeleton,
  ...rest
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const [isPulled, setIsPulled] = useState(false);
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const loadMore = (): void => void fetchNextPage?.({ cancelRefetch: false });

  // The list reports its end once. That is remembered, to outlast a refresh or a lost connection.
  const [lengthAtEnd, setLengthAtEnd] = useState<number>();
  const isAtEnd = data !== undefined && lengthAtEnd === data.length;
  const isMoreDue = isAtEnd && hasNextPage && !isFetching && !isFetchNextPageError;
  // After every render: a call can join a refresh that begins and ends between two of them.
  useEffect(() => {
    if (isMoreDue) loadMore();
  });

  function pullToRefresh(): void {
    setIsPulled(true);
    void query.refetch().finally(() => setIsPulled(false));
  }

  return (
    <FlashList
      data={data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <View style={styles.header}>
          <StaleNote query={query} />
          {header}
          <View />
        </View>
      }
      ListEmptyComponent={
        <Loaded query={query} skeleton={skeleton}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={
        isFetchNextPageError ? (
          <Button variant="plain" label={t('common.loadMore')} onPress={loadMore} />
        ) : hasNextPage ? (
          <Skeleton count={1} />
        ) : (
          <>{footer}</>
        )
      }
      onEndReached={() => setLengthAtEnd(data?.length)}
      onEndReachedThreshold={2}
      onRefresh={pullToRefresh}
      refreshing={isPulled}
      // New items belong in view at the top, not scrolled out of sight above the old first one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.md },
  item: { paddingBottom: space.md },
});

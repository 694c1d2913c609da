import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import type { PagedList } from '../../hooks/usePagedList';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { Row } from './Layout';
import { Skeleton } from './Skeleton';
import { Unloaded } from './Unloaded';

interface Props<Item> {
  list: PagedList<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactElement;
  header?: ReactNode;
}

/** A paged list with its four states: loading, empty, offline and failed. */
export function ItemList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance() + spacing.l;
  if (!list.items) return <Unloaded error={list.error} onRetry={list.refresh} />;

  return (
    <FlatList
      data={list.items}
      renderItem={({ item, index }) => <Entrance order={index}>{renderItem(item)}</Entrance>}
      onEndReached={list.loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <>
          {list.error && (
            <Row spreads style={{ paddingLeft: spacing.l, paddingRight: spacing.s }}>
              <AppText color="warning">{t('common.showingSaved')}</AppText>
              <Button isSmall kind="plain" label={t('common.retry')} onPress={list.refresh} />
            </Row>
          )}
          {header}
        </>
      }
      ListFooterComponent={<View style={{ padding: spacing.l }}>{list.isLoadingMore && <Skeleton />}</View>}
    />
  );
}

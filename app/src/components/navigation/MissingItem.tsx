import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '../../hooks/usePagedList';
import { EmptyState } from '../shared/EmptyState';
import { Screen } from '../shared/Screen';
import { Unloaded } from '../shared/Unloaded';
import { StackHeader } from './StackHeader';

/** The screen of an item that is not in its list, because it has gone or its page has yet to load. */
export function MissingItem({ title, list }: { title: string; list: PagedList<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { items, error, hasMore, isLoadingMore, loadMore, refresh } = list;
  useEffect(() => {
    if (!error && !isLoadingMore) loadMore();
  }, [error, isLoadingMore, loadMore]);

  return (
    <Screen header={<StackHeader title={title} />}>
      {items && !hasMore ? (
        <EmptyState icon="search" title={t('failures.not_found')} />
      ) : (
        <Unloaded error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}

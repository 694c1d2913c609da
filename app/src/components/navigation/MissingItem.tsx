import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '../../hooks/usePagedList';
import { EmptyState } from '../shared/EmptyState';
import { Screen } from '../shared/Screen';
import { Unloaded } from '../shared/Unloaded';
import { StackHeader } from './StackHeader';

/** The screen of an item that is not in its list, because it has gone or the list has yet to load. */
export function MissingItem({ title, list }: { title: string; list: PagedList<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={title} />}>
      {list.items ? (
        <EmptyState icon="search" title={t('failures.not_found')} />
      ) : (
        <Unloaded error={list.error} onRetry={list.refresh} />
      )}
    </Screen>
  );
}

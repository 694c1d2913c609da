import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/navigation/StackHeader';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { ItemList } from '../../components/shared/ItemList';
import { Screen } from '../../components/shared/Screen';
import { useHistory } from '../../hooks/useHistory';
import { HistoryRow } from './HistoryRow';

export default function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const empty = (
    <EmptyState icon="clock" title={t('history.emptyTitle')} text={t('history.emptyText')}>
      <Button
        label={t('history.start')}
        onPress={() => dispatch(StackActions.popTo('Home', { screen: 'Generate' }))}
      />
    </EmptyState>
  );
  return (
    <Screen isList header={<StackHeader title={t('history.title')} />}>
      <ItemList list={useHistory()} renderItem={(entry) => <HistoryRow entry={entry} />} empty={empty} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Match } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/navigation/StackHeader';
import { Avatar } from '../../components/shared/Avatar';
import { Button } from '../../components/shared/Button';
import { Divider } from '../../components/shared/Divider';
import { EmptyState } from '../../components/shared/EmptyState';
import { IconButton } from '../../components/shared/IconButton';
import { ItemList } from '../../components/shared/ItemList';
import { ListRow } from '../../components/shared/ListRow';
import { Screen } from '../../components/shared/Screen';
import { useMatches } from '../../hooks/useMatches';
import { sizes } from '../../theme';

export default function MatchesScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const add = (): void => navigate('MatchEditor');

  const renderMatch = ({ id, alias, platform, notes, latestReply }: Match): ReactNode => (
    <>
      <ListRow
        leading={<Avatar name={alias} />}
        title={alias}
        aside={platform}
        detail={latestReply ? t('matches.latestReply', { text: latestReply }) : notes || t('matches.noNotes')}
        onPress={() => navigate('MatchEditor', { id })}
      />
      <Divider inset={sizes.rowTextInset} />
    </>
  );
  const header = (
    <StackHeader title={t('matches.title')}>
      <IconButton icon="plus" size={24} label={t('matches.add')} onPress={add} />
    </StackHeader>
  );
  const empty = (
    <EmptyState icon="users" title={t('matches.emptyTitle')} text={t('matches.emptyText')}>
      <Button label={t('matches.addFirst')} onPress={add} />
    </EmptyState>
  );

  return (
    <Screen isList header={header}>
      <ItemList list={useMatches()} renderItem={renderMatch} empty={empty} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Persona, PracticeChat } from '@reply-coach/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TabHeader } from '../../components/navigation/TabHeader';
import { ScoreLine } from '../../components/practice/ScoreLine';
import { AppText } from '../../components/shared/AppText';
import { Avatar } from '../../components/shared/Avatar';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { EmptyState } from '../../components/shared/EmptyState';
import { ItemList } from '../../components/shared/ItemList';
import { Column, Row } from '../../components/shared/Layout';
import { ListRow } from '../../components/shared/ListRow';
import { Screen } from '../../components/shared/Screen';
import { Sheet } from '../../components/shared/Sheet';
import { usePracticeChats } from '../../hooks/usePractice';
import { formatAgo } from '../../i18n/dates';
import { spacing } from '../../theme';
import { useStartChat } from './hooks/useStartChat';
import { PersonaRows } from './PersonaRows';

export default function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const chats = usePracticeChats();
  const starter = useStartChat();
  const [isPicking, setPicking] = useState(false);

  function pick(persona: Persona): void {
    setPicking(false);
    starter.start(persona);
  }

  const renderChat = ({ id, persona, score, status, updatedAt }: PracticeChat): ReactNode => (
    <Card isFlush style={styles.card}>
      <ListRow
        leading={<Avatar name={persona.name} />}
        title={persona.name}
        aside={formatAgo(updatedAt)}
        detail={t(`practice.statuses.${status}`)}
        onPress={() => navigate('PracticeChat', { id })}
      >
        <ScoreLine score={score} />
      </ListRow>
    </Card>
  );
  const heading = (
    <Row spreads style={[styles.card, { marginTop: spacing.xs }]}>
      <AppText variant="heading" level={2}>
        {t('practice.yourChats')}
      </AppText>
      <Button isSmall icon="plus" label={t('practice.newChat')} onPress={() => setPicking(true)} />
    </Row>
  );
  const empty = (
    <Column>
      <EmptyState icon="message-square" title={t('practice.emptyTitle')} text={t('practice.emptyText')} />
      <Card isFlush style={styles.card}>
        <AppText variant="heading" level={2} style={styles.title}>
          {t('practice.personas')}
        </AppText>
        <PersonaRows {...starter} />
      </Card>
    </Column>
  );

  return (
    <Screen header={<TabHeader title={t('tabs.Practice')} />}>
      <ItemList
        list={chats}
        renderItem={renderChat}
        empty={empty}
        header={chats.items?.length ? heading : null}
      />
      {isPicking && (
        <Sheet isFlush title={t('practice.personas')} onClose={() => setPicking(false)}>
          <PersonaRows {...starter} start={pick} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.l, marginBottom: spacing.m },
  title: { paddingHorizontal: spacing.l, paddingTop: spacing.l },
});

import { type RouteProp, useNavigation } from '@react-navigation/native';
import type { PracticeChat, PracticeMessage } from '@reply-coach/core';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { ChatFrame } from '../../components/chat/ChatFrame';
import { ChatList } from '../../components/chat/ChatList';
import { Portrait } from '../../components/chat/Portrait';
import { StackHeader } from '../../components/navigation/StackHeader';
import { PracticeRow } from '../../components/practice/PracticeRow';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { EmptyState } from '../../components/shared/EmptyState';
import { Screen } from '../../components/shared/Screen';
import { Unloaded } from '../../components/shared/Unloaded';
import { usePracticeChats } from '../../hooks/usePractice';
import type { RootStackParamList } from '../../types/navigation';
import { usePracticeChat } from './hooks/usePracticeChat';
import { PracticeDock } from './PracticeDock';
import { PracticeHeader } from './PracticeHeader';
import { SummaryCard } from './SummaryCard';

function OpenChat({ chat }: { chat: PracticeChat }): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const actions = usePracticeChat(chat.id);
  const { messages, outbox, end } = actions;
  const { name, bio, temperament } = chat.persona;
  const isActive = chat.status === 'active';

  const renderMessage = useCallback<ListRenderItem<PracticeMessage>>(
    ({ item }) => <PracticeRow message={item} name={name} />,
    [name],
  );
  const intro = (
    <>
      <Portrait name={name} />
      <Card title={temperament}>
        <AppText>{bio}</AppText>
      </Card>
      <AppText color="secondary" isCentred>
        {t('practice.opening')}
      </AppText>
    </>
  );
  const dock = isActive ? (
    <PracticeDock chat={chat} {...actions} />
  ) : (
    <Button label={t('common.done')} onPress={goBack} />
  );

  return (
    <Screen header={<PracticeHeader chat={chat} {...actions} />}>
      <ChatFrame dock={dock}>
        <ChatList
          list={messages}
          renderItem={renderMessage}
          pending={outbox.pending}
          typist={outbox.pending && name}
          intro={intro}
          closing={isActive ? undefined : <SummaryCard chat={chat} end={end} />}
        />
      </ChatFrame>
    </Screen>
  );
}

export default function PracticeChatScreen({
  route,
}: {
  route: RouteProp<RootStackParamList, 'PracticeChat'>;
}): ReactNode {
  const { t } = useTranslation();
  const { items, error, refresh } = usePracticeChats();
  const chat = items?.find(({ id }) => id === route.params.id);
  if (chat) return <OpenChat key={chat.id} chat={chat} />;
  return (
    <Screen header={<StackHeader title={t('tabs.Practice')} />}>
      {items ? (
        <EmptyState icon="message-square" title={t('practice.gone')} />
      ) : (
        <Unloaded error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}

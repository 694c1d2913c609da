import { type RouteProp, useNavigation } from '@react-navigation/native';
import type { PracticeChat, PracticeMessage } from '@reply-coach/core';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { ChatFrame } from '../../components/chat/ChatFrame';
import { ChatList } from '../../components/chat/ChatList';
import { Portrait } from '../../components/chat/Portrait';
import { MissingItem } from '../../components/navigation/MissingItem';
import { PracticeRow } from '../../components/practice/PracticeRow';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { Screen } from '../../components/shared/Screen';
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
  const profile = (
    <Card title={temperament}>
      <AppText>{bio}</AppText>
    </Card>
  );
  const intro = (
    <>
      <Portrait name={name} />
      {profile}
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
          opening={profile}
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
  const chats = usePracticeChats();
  const chat = chats.items?.find(({ id }) => id === route.params.id);
  return chat ? (
    <OpenChat key={chat.id} chat={chat} />
  ) : (
    <MissingItem title={t('tabs.Practice')} list={chats} />
  );
}

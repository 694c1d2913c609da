import { useNavigation } from '@react-navigation/native';
import type { CoachMessage } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { ChatBubble } from '../../components/chat/ChatBubble';
import { ChatFrame } from '../../components/chat/ChatFrame';
import { ChatList } from '../../components/chat/ChatList';
import { Composer } from '../../components/chat/Composer';
import { TabHeader } from '../../components/navigation/TabHeader';
import { IconButton } from '../../components/shared/IconButton';
import { Screen } from '../../components/shared/Screen';
import { useProfile } from '../../hooks/useAccount';
import { CoachIntro } from './CoachIntro';
import { useCoachChat } from './hooks/useCoachChat';

const renderMessage: ListRenderItem<CoachMessage> = ({ item: { role, text, sample } }) => (
  <ChatBubble
    speaker={role === 'user' ? 'me' : 'them'}
    text={text}
    sample={sample}
    hasCopyButton={role === 'coach'}
  />
);

export default function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const name = useProfile().data?.coachName ?? t('tabs.Coach');
  const { messages, outbox } = useCoachChat();

  const header = (
    <TabHeader title={name}>
      <IconButton icon="book-open" label={t('memory.title')} onPress={() => navigate('Memory')} />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <ChatFrame dock={<Composer outbox={outbox} placeholder={t('coach.placeholder')} />}>
        <ChatList
          list={messages}
          renderItem={renderMessage}
          pending={outbox.pending}
          typist={outbox.pending && name}
          intro={<CoachIntro name={name} onAsk={outbox.send} />}
        />
      </ChatFrame>
    </Screen>
  );
}

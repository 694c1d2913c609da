import { useNavigation } from '@react-navigation/native';
import { looksLikeConversation } from '@reply-coach/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/shared/Notice';
import { useConversationDraft } from '../../hooks/useConversationDraft';

/** Shown when what was pasted holds both sides of a chat. */
export function WholeChatOffer({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { openText } = useConversationDraft();
  const isWholeChat = useMemo(() => looksLikeConversation(text), [text]);
  if (!isWholeChat) return null;

  function open(): void {
    openText(text);
    navigate('Home', { screen: 'Analyse' });
  }
  return (
    <Notice
      tone="accent"
      icon="activity"
      title={t('generate.wholeChatTitle')}
      text={t('generate.wholeChatText')}
      action={{ label: t('generate.openInAnalyse'), onPress: open }}
    />
  );
}

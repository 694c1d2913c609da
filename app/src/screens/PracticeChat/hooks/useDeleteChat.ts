import { useNavigation } from '@react-navigation/native';
import type { PracticeChat } from '@reply-coach/core';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../hooks/queryKeys';
import { useDeletion } from '../../../hooks/useDeletion';
import { useDiscardDrafts } from '../../../hooks/useDraft';
import { useListCache } from '../../../hooks/usePagedList';
import { practiceService } from '../../../services/practiceService';
import { practiceDraftKey } from './usePracticeChat';

/** Asks first. */
export function useDeleteChat(id: string): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useQueryClient();
  const chats = useListCache<PracticeChat>(queryKeys.practiceChats);
  const discardDrafts = useDiscardDrafts();

  const deletion = useDeletion(practiceService.delete, async () => {
    if (navigation.isFocused()) navigation.goBack();
    await chats.remove(id);
    discardDrafts(practiceDraftKey(id));
    client.removeQueries({ queryKey: queryKeys.practiceMessages(id) });
  });
  return () => deletion.ask(t('practice.confirmDelete', { returnObjects: true }), id);
}

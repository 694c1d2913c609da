import { useNavigation } from '@react-navigation/native';
import type { PracticeChat } from '@reply-coach/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../contexts/feedback/FeedbackProvider';
import { queryKeys } from '../../../hooks/queryKeys';
import { useDiscardDrafts } from '../../../hooks/useDraft';
import { useFailureText } from '../../../hooks/useFailureText';
import { useListCache } from '../../../hooks/usePagedList';
import { practiceService } from '../../../services/practiceService';
import { practiceDraftKey } from './usePracticeChat';

/** Asks first. */
export function useDeleteChat(id: string): () => Promise<void> {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const navigation = useNavigation();
  const describe = useFailureText();
  const client = useQueryClient();
  const chats = useListCache<PracticeChat>(queryKeys.practiceChats);
  const discardDrafts = useDiscardDrafts();

  const { mutate } = useMutation({
    mutationFn: practiceService.delete,
    async onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
      await chats.remove(id);
      discardDrafts(practiceDraftKey(id));
      client.removeQueries({ queryKey: queryKeys.practiceMessages(id) });
    },
    onError: (error) => toast(describe(error)),
  });

  return async () => {
    if (await confirm(t('practice.confirmDelete', { returnObjects: true }))) mutate(id);
  };
}

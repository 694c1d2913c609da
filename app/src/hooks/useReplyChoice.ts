import type { ReplyChoice } from '@reply-coach/core';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../contexts/feedback/FeedbackProvider';
import { historyService } from '../services/historyService';
import { queryKeys } from './queryKeys';
import { useHistoryCache } from './useHistory';

type Choice = ReplyChoice & { id: string; wasCopied: boolean };

/** The saving half of "Use & save": marks the reply in History and stores it on the match. */
export function useReplyChoice(): UseMutationResult<void, Error, Choice> {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const client = useQueryClient();
  const history = useHistoryCache();
  return useMutation({
    async mutationFn({ id, wasCopied, ...choice }) {
      const entry = await historyService.chooseReply(id, choice);
      await history.replace(entry);
      if (entry.matchId) void client.invalidateQueries({ queryKey: queryKeys.matches });
      if (!wasCopied) toast(t('replies.savedNotCopied'));
      else toast(t(entry.matchId ? 'replies.savedToMatch' : 'replies.savedToHistory'));
    },
  });
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../contexts/feedback/FeedbackProvider';
import { historyService } from '../services/historyService';
import { useDiscardDrafts } from './useDraft';
import { useFailureText } from './useFailureText';
import { useHistoryCache } from './useHistory';
import { replyEditsKey } from './useReplyEdit';

interface DeleteEntry {
  /** For a gesture that is deliberate enough by itself. */
  deleteNow: (id: string) => void;
  askToDelete: (id: string) => Promise<void>;
}

export function useDeleteEntry(onDeleted?: () => void): DeleteEntry {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const describe = useFailureText();
  const history = useHistoryCache();
  const discardDrafts = useDiscardDrafts();

  const { mutate } = useMutation({
    mutationFn: historyService.delete,
    async onSuccess(_, id) {
      onDeleted?.();
      discardDrafts(replyEditsKey(id));
      await history.remove(id);
    },
    onError: (error) => toast(describe(error)),
  });

  return {
    deleteNow: mutate,
    async askToDelete(id) {
      if (await confirm(t('history.confirmDelete', { returnObjects: true }))) mutate(id);
    },
  };
}

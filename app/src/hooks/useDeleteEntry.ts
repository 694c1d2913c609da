import { useTranslation } from 'react-i18next';
import { historyService } from '../services/historyService';
import { useDeletion } from './useDeletion';
import { useDiscardDrafts } from './useDraft';
import { useHistoryCache } from './useHistory';
import { replyEditsKey } from './useReplyEdit';

interface DeleteEntry {
  deleteNow: (id: string) => void;
  askToDelete: (id: string) => Promise<void>;
}

export function useDeleteEntry(onDeleted?: () => void): DeleteEntry {
  const { t } = useTranslation();
  const history = useHistoryCache();
  const discardDrafts = useDiscardDrafts();

  const deletion = useDeletion(historyService.delete, async (id) => {
    onDeleted?.();
    discardDrafts(replyEditsKey(id));
    await history.remove(id);
  });
  return {
    deleteNow: deletion.now,
    askToDelete: (id) => deletion.ask(t('history.confirmDelete', { returnObjects: true }), id),
  };
}

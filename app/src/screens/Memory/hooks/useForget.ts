import type { CoachMemory } from '@reply-coach/core';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../hooks/queryKeys';
import { useDeletion } from '../../../hooks/useDeletion';
import { useDiscardDrafts } from '../../../hooks/useDraft';
import { useListCache } from '../../../hooks/usePagedList';
import { memoryService } from '../../../services/coachService';
import { factDraftKey } from './useFactForm';

interface Forget {
  forgetOne: (fact: CoachMemory) => Promise<void>;
  forgetAll: () => Promise<void>;
}

export function useForget(): Forget {
  const { t } = useTranslation();
  const client = useQueryClient();
  const memory = useListCache<CoachMemory>(queryKeys.memory);
  const discardDrafts = useDiscardDrafts();

  const one = useDeletion(memoryService.delete, (id) => {
    discardDrafts(factDraftKey(id));
    return memory.remove(id);
  });
  const all = useDeletion<undefined>(memoryService.clear, () => {
    discardDrafts(factDraftKey());
    return client.resetQueries({ queryKey: queryKeys.memory });
  });

  return {
    forgetOne({ id, fact }) {
      const question = t('memory.confirmDelete', { returnObjects: true });
      return one.ask({ ...question, body: t('memory.confirmDelete.body', { fact }) }, id);
    },
    forgetAll: () => all.ask(t('memory.confirmClear', { returnObjects: true }), undefined),
  };
}

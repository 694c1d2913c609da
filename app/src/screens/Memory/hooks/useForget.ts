import type { CoachMemory } from '@reply-coach/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../contexts/feedback/FeedbackProvider';
import { queryKeys } from '../../../hooks/queryKeys';
import { useDiscardDrafts } from '../../../hooks/useDraft';
import { useFailureText } from '../../../hooks/useFailureText';
import { useListCache } from '../../../hooks/usePagedList';
import { memoryService } from '../../../services/coachService';
import { factDraftKey } from './useFactForm';

interface Forget {
  forgetOne: (fact: CoachMemory) => Promise<void>;
  forgetAll: () => Promise<void>;
}

export function useForget(): Forget {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const describe = useFailureText();
  const client = useQueryClient();
  const memory = useListCache<CoachMemory>(queryKeys.memory);
  const discardDrafts = useDiscardDrafts();

  const { mutate: forget } = useMutation({
    mutationFn: (id: string | undefined) => (id ? memoryService.delete(id) : memoryService.clear()),
    async onSuccess(_, id) {
      discardDrafts(factDraftKey(id));
      await (id ? memory.remove(id) : client.resetQueries({ queryKey: queryKeys.memory }));
    },
    onError: (error) => toast(describe(error)),
  });

  return {
    async forgetOne({ id, fact }) {
      const question = t('memory.confirmDelete', { returnObjects: true });
      if (await confirm({ ...question, body: t('memory.confirmDelete.body', { fact }) })) forget(id);
    },
    async forgetAll() {
      if (await confirm(t('memory.confirmClear', { returnObjects: true }))) forget(undefined);
    },
  };
}

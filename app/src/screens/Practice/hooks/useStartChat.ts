import { useNavigation } from '@react-navigation/native';
import type { Persona, PracticeChat } from '@reply-coach/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../../../contexts/feedback/FeedbackProvider';
import { queryKeys } from '../../../hooks/queryKeys';
import { useUsage } from '../../../hooks/useAccount';
import { useFailureText } from '../../../hooks/useFailureText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useListCache } from '../../../hooks/usePagedList';
import { practiceService } from '../../../services/practiceService';

export interface StartChat {
  isLocked: (persona: Persona) => boolean;
  /** Opens the paywall for a locked one. */
  start: (persona: Persona) => void;
  canStart: boolean;
}

export function useStartChat(): StartChat {
  const { navigate } = useNavigation();
  const { toast } = useFeedback();
  const describe = useFailureText();
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const isPremium = useUsage()?.tier === 'premium';
  const chats = useListCache<PracticeChat>(queryKeys.practiceChats);

  const { mutate, isPending } = useMutation({
    mutationFn: practiceService.start,
    async onSuccess(chat) {
      await chats.add(chat);
      navigate('PracticeChat', { id: chat.id });
    },
    onError(error) {
      toast(describe(error));
      void client.invalidateQueries({ queryKey: queryKeys.usage });
    },
  });

  const isLocked = ({ unlockTier }: Persona): boolean => unlockTier === 'premium' && !isPremium;
  return {
    isLocked,
    start: (persona) => (isLocked(persona) ? navigate('Paywall', { reason: 'locked' }) : mutate(persona.id)),
    canStart: isOnline && !isPending,
  };
}

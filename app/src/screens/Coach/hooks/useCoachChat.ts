import { type CoachMessage, LIMITS } from '@reply-coach/core';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../hooks/queryKeys';
import { useCoachMessages } from '../../../hooks/useCoach';
import { type Outbox, useOutbox } from '../../../hooks/useOutbox';
import { type PagedList, useListCache } from '../../../hooks/usePagedList';
import { coachService } from '../../../services/coachService';

export function useCoachChat(): { messages: PagedList<CoachMessage>; outbox: Outbox } {
  const client = useQueryClient();
  const messages = useCoachMessages();
  const cache = useListCache<CoachMessage>(queryKeys.coachMessages);
  const outbox = useOutbox({
    draftKey: 'chats.coach',
    limit: LIMITS.coachMessage,
    newestId: messages.items?.[0]?.id,
    call: coachService.ask,
    async onResult({ asked, ...answer }) {
      await cache.add(answer, asked);
      void client.invalidateQueries({ queryKey: queryKeys.memory });
    },
  });
  return { messages, outbox };
}

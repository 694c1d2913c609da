import { useMutation } from '@tanstack/react-query';
import type { Question } from '../components/shared/ConfirmSheet';
import { useFeedback } from '../contexts/feedback/FeedbackProvider';
import { useFailureText } from './useFailureText';

interface Deletion<Id> {
  /** For a gesture that is deliberate enough by itself. */
  now: (id: Id) => void;
  ask: (question: Question, id: Id) => Promise<void>;
}

/** Deletes on the server and then, through `onDeleted`, on the device. A failure shows as a toast. */
export function useDeletion<Id>(
  remove: (id: Id) => Promise<void>,
  onDeleted: (id: Id) => Promise<void>,
): Deletion<Id> {
  const { confirm, toast } = useFeedback();
  const describe = useFailureText();
  const { mutate } = useMutation({
    mutationFn: remove,
    onSuccess: (_, id) => onDeleted(id),
    onError: (error) => toast(describe(error)),
  });
  return {
    now: mutate,
    async ask(question, id) {
      if (await confirm(question)) mutate(id);
    },
  };
}

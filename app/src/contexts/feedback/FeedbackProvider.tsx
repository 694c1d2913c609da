import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { ConfirmSheet, type Question } from '../../components/shared/ConfirmSheet';
import { Toast } from '../../components/shared/Toast';

interface Feedback {
  /** A line that shows for a moment, such as "Copied". */
  toast: (text: string) => void;
  /** Asks before something that cannot be undone. */
  confirm: (question: Question) => Promise<boolean>;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('FeedbackProvider is missing');
  return feedback;
}

export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  // An object, so that the same words shown twice start the timer again.
  const [message, setMessage] = useState<{ text: string } | null>(null);
  const [asked, setAsked] = useState<{ question: Question; answer: (yes: boolean) => void } | null>(null);
  const hideMessage = useCallback(() => setMessage(null), []);

  const feedback = useMemo<Feedback>(
    () => ({
      toast: (text) => setMessage({ text }),
      confirm: (question) =>
        new Promise<boolean>((answer) => setAsked({ question, answer })).finally(() => setAsked(null)),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {asked && <ConfirmSheet {...asked.question} onAnswer={asked.answer} />}
      <Toast message={message} onExpire={hideMessage} />
    </FeedbackContext>
  );
}

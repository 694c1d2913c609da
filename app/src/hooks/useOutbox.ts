import { cleanText, countCharacters, type Outcome } from '@reply-coach/core';
import { useEffect, useEffectEvent } from 'react';
import { useAiCall } from './useAiCall';
import { useDraft } from './useDraft';
import { useIsOnline } from './useIsOnline';

interface Outgoing {
  message: string;
  key: string;
  sentAt: number;
  /** The id of the message that it follows. */
  after: string | undefined;
}

interface Options<Result> {
  draftKey: string;
  limit: number;
  /** The id of the chat's newest message. */
  newestId: string | undefined;
  call: (text: string, idempotencyKey: string) => Promise<Outcome<Result>>;
  onResult: (result: Result) => Promise<void>;
}

export interface Outbox {
  text: string;
  setText: (text: string) => void;
  /** How many characters too long the text is. */
  excess: number;
  canSend: boolean;
  sendTyped: () => void;
  send: (text: string) => void;
  isSending: boolean;
  /** The message on its way, until the chat itself holds it. */
  pending: string | undefined;
  error: Error | null;
}

/** A chat's typed text and its one message in flight. A message that fails goes back into the box. */
export function useOutbox<Result>({ draftKey, limit, newestId, call, onResult }: Options<Result>): Outbox {
  const isOnline = useIsOnline();
  const [text, setText] = useDraft(draftKey, '');
  const [outgoing, setOutgoing] = useDraft<Outgoing | null>(`${draftKey}.outgoing`, null);

  function giveBack(message: string): void {
    setText((typed) => (typed ? `${message}\n${typed}` : message));
    setOutgoing(undefined);
  }
  const aiCall = useAiCall({
    name: draftKey,
    async call(message: string, key) {
      setOutgoing((resumed) => resumed ?? { message, key, sentAt: Date.now(), after: newestId });
      setText((typed) => (cleanText(typed) === message ? '' : typed));
      try {
        return await call(message, key);
      } catch (error) {
        giveBack(message);
        throw error;
      }
    },
    async onResult(result) {
      await onResult(result);
      setOutgoing(undefined);
    },
  });
  const isSending = aiCall.pending !== undefined;

  const recover = useEffectEvent(() => {
    if (!outgoing || isSending) return;
    const { message, key, sentAt } = outgoing;
    if (!aiCall.resume({ request: message, key, sentAt })) giveBack(message);
  });
  useEffect(() => recover(), []);

  const message = cleanText(text);
  const excess = Math.max(0, countCharacters(message) - limit);
  const canSend = isOnline && !isSending && message !== '' && excess === 0;
  return {
    text,
    setText(typed) {
      aiCall.clearError();
      setText(typed);
    },
    excess,
    canSend,
    sendTyped: () => void (canSend && aiCall.send(message)),
    send: aiCall.send,
    isSending,
    pending: outgoing?.after === newestId ? outgoing?.message : undefined,
    error: aiCall.error,
  };
}

import { cleanText, countCharacters, type Outcome } from '@reply-coach/core';
import { useState } from 'react';
import { useAiCall } from './useAiCall';
import { useDraft } from './useDraft';
import { useIsOnline } from './useIsOnline';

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
  const [sentAfter, setSentAfter] = useState(newestId);

  const aiCall = useAiCall({
    async call(message: string, key) {
      setSentAfter(newestId);
      setText((typed) => (cleanText(typed) === message ? '' : typed));
      try {
        return await call(message, key);
      } catch (error) {
        setText((typed) => (typed ? `${message}\n${typed}` : message));
        throw error;
      }
    },
    onResult,
  });

  const message = cleanText(text);
  const excess = Math.max(0, countCharacters(message) - limit);
  const isSending = aiCall.pending !== undefined;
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
    pending: newestId === sentAfter ? aiCall.pending : undefined,
    error: aiCall.error,
  };
}

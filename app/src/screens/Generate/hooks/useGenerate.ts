import {
  cleanText,
  countCharacters,
  type GenerateRequest,
  type Generation,
  type GenerationPart,
  LIMITS,
  type Turn,
} from '@reply-coach/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../../hooks/useDraft';
import { usePickedMatch } from '../../../hooks/useMatches';
import { type ScreenshotImport, useScreenshotImport } from '../../../hooks/useScreenshotImport';
import { useStreamedEntry } from '../../../hooks/useStreamedEntry';
import { replyService } from '../../../services/replyService';
import type { RepliesView } from '../../../types/results';

interface Generate {
  input: string;
  setInput: (text: string) => void;
  inputError: string | undefined;
  screenshots: ScreenshotImport;
  /** The message being answered, or last answered, and its replies. */
  shown: { input: string; replies: RepliesView } | undefined;
  isPending: boolean;
  error: Error | null;
  getReplies: () => void;
  regenerate: () => void;
  retry: () => void;
}

function assemble(parts: GenerationPart[]): RepliesView {
  const options = parts.flatMap((part) => (part.type === 'option' ? part.option : []));
  return {
    ...parts.find((part) => part.type === 'stance'),
    options: options.length > 0 ? options : parts.filter((part) => part.type === 'wording'),
  };
}

/** The match's last unbroken run of messages. */
function latestFromMatch(turns: Turn[]): string {
  const speakers = turns.map(({ speaker }) => speaker);
  const last = speakers.lastIndexOf('them');
  if (last < 0) return '';
  const run = turns.slice(speakers.lastIndexOf('me', last) + 1, last + 1);
  return run.map(({ text }) => text).join('\n');
}

export function useGenerate(): Generate {
  const { t } = useTranslation();
  const [input, saveInput] = useDraft('chats.generation.input', '');
  const [wasEmpty, setWasEmpty] = useState(false);
  const [match] = usePickedMatch();
  const { send, retry, pending, parts, entry, failed, error, clearError } = useStreamedEntry<
    GenerateRequest,
    GenerationPart,
    Generation
  >('generation', replyService.generate);

  function setInput(text: string): void {
    saveInput(text);
    setWasEmpty(false);
    clearError();
  }
  const screenshots = useScreenshotImport(({ turns }) => {
    const text = latestFromMatch(turns);
    if (!text) return t('screenshots.onlyYours');
    setInput(text);
  });

  const arriving = pending && { input: pending.input, replies: assemble(parts) };
  // After a failure, replies to another message would pass for the answer.
  const finished =
    entry && (!failed || failed.input === entry.input)
      ? { input: entry.input, replies: { ...entry, pickedMatchId: match?.id } }
      : undefined;

  return {
    input,
    setInput,
    inputError: wasEmpty ? t('generate.empty') : undefined,
    screenshots,
    shown: arriving ?? finished,
    isPending: pending !== undefined,
    error,
    getReplies() {
      const text = cleanText(input);
      setWasEmpty(text === '');
      if (text && countCharacters(text) <= LIMITS.matchMessage) send({ input: text, matchId: match?.id });
    },
    regenerate: () => entry && send({ input: entry.input, matchId: match?.id }),
    retry,
  };
}

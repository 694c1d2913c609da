import type { ScreenshotReading } from '@reply-coach/core';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../contexts/feedback/FeedbackProvider';
import { useConversationDraft } from '../../../hooks/useConversationDraft';
import { type ScreenshotImport, useScreenshotImport } from '../../../hooks/useScreenshotImport';

interface PasteBox {
  text: string;
  error: string | undefined;
  write: (text: string) => void;
  paste: (text: string) => Promise<void>;
  preview: () => Promise<void>;
  screenshots: ScreenshotImport;
}

/** The ways into a preview. Each asks before it would lose the user's text or corrections. */
export function usePasteBox(): PasteBox {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { draft, setDraft, openText, openScreenshots } = useConversationDraft();
  const held = draft.text.trim();

  const agrees = (question: 'confirmReread' | 'confirmReplace' | 'confirmImport'): Promise<boolean> =>
    confirm(t(`analyse.${question}`, { returnObjects: true }));
  const write = (text: string): void => setDraft(text ? { ...draft, text, rejection: null } : undefined);

  async function preview(text: string): Promise<void> {
    const undoesCorrections = draft.isCorrected && text !== draft.source;
    if (!undoesCorrections || (await agrees('confirmReread'))) openText(text);
  }
  /** A chat is often copied in pieces, so a further paste goes below what is there. */
  async function paste(text: string): Promise<void> {
    if (text.includes(held)) return preview(text);
    if (draft.rejection !== 'group_chat') return write(`${held}\n${text}`);
    // No addition would make a group chat readable.
    if (await agrees('confirmReplace')) openText(text);
  }
  async function importChat(chat: ScreenshotReading): Promise<void> {
    if (!held || (await agrees('confirmImport'))) openScreenshots(chat);
  }

  return {
    text: draft.text,
    error: draft.rejection ? t(`analyse.rejections.${draft.rejection}`) : undefined,
    write,
    paste,
    preview: () => preview(draft.text),
    screenshots: useScreenshotImport((chat) => void importChat(chat)),
  };
}

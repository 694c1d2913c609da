import * as Clipboard from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../contexts/feedback/FeedbackProvider';

/** Says in a toast, and in its answer, whether the text was copied. */
export function useCopy(): (text: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  return useCallback(
    async (text) => {
      const copied = await Clipboard.setStringAsync(text).catch(() => false);
      toast(t(copied ? 'clipboard.copied' : 'clipboard.copyFailed'));
      return copied;
    },
    [t, toast],
  );
}

export function usePaste(onText: (text: string) => void): () => Promise<void> {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  return async () => {
    const text = await Clipboard.getStringAsync().catch(() => '');
    if (text) onText(text);
    else toast(t('clipboard.nothingToPaste'));
  };
}

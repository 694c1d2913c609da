import { LIMITS, type ScreenshotReading } from '@reply-coach/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canRecogniseText, recogniseChat } from '../services/recognition';
import { usePicturePicker } from './usePicturePicker';

export interface ScreenshotImport {
  start: () => Promise<void>;
  progress: { done: number; total: number } | null;
  /** Why the last import gave nothing. */
  problem: string | null;
}

/** `onChat` may answer with a problem of its own. The pictures never leave the device. */
export function useScreenshotImport(
  onChat: (chat: ScreenshotReading) => string | undefined,
): ScreenshotImport {
  const { t } = useTranslation();
  const pick = usePicturePicker();
  const [progress, setProgress] = useState<ScreenshotImport['progress']>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function start(): Promise<void> {
    if (!canRecogniseText) return setProblem(t('screenshots.unavailable'));
    const pictures = await pick(LIMITS.screenshots);
    const total = pictures.length;
    if (total === 0) return;

    setProblem(null);
    setProgress({ done: 0, total });
    const chat = await recogniseChat(pictures, (done) => setProgress({ done, total })).catch(() => null);
    setProgress(null);

    if (!chat) setProblem(t('screenshots.failed'));
    else if (chat.turns.length === 0) setProblem(t('screenshots.noChat', { count: total }));
    else setProblem(onChat(chat) ?? null);
  }
  return { start, progress, problem };
}

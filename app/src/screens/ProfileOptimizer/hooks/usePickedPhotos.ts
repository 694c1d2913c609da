import { LIMITS } from '@reply-coach/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedPhotos } from '../../../components/review/PhotoGrid';
import { useFeedback } from '../../../contexts/feedback/FeedbackProvider';
import { usePicturePicker } from '../../../hooks/usePicturePicker';
import { reviewService } from '../../../services/reviewService';

/** Held in memory and not as a draft, since six photos could fill a browser's storage. */
export function usePickedPhotos(): PickedPhotos {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const pick = usePicturePicker();
  const [uris, setUris] = useState<string[]>([]);
  const [isAdding, setAdding] = useState(false);

  return {
    uris,
    isAdding,
    async add() {
      const pictures = await pick(LIMITS.reviewPhotos - uris.length);
      setAdding(true);
      // One at a time: a decoded camera photo takes tens of megabytes.
      for (const { uri } of pictures) {
        const shrunk = await reviewService.shrinkPhoto(uri).catch(() => null);
        if (shrunk) setUris((before) => [...before, shrunk]);
        else toast(t('pictures.unreadable'));
      }
      setAdding(false);
    },
    remove: (index) => setUris((before) => before.filter((_, at) => at !== index)),
  };
}

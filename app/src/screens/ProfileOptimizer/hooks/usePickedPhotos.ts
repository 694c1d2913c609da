import { LIMITS } from '@reply-coach/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PickedPhotos } from '../../../components/review/PhotoGrid';
import { useUserStores } from '../../../contexts/auth/UserDataProvider';
import { useFeedback } from '../../../contexts/feedback/FeedbackProvider';
import { usePicturePicker } from '../../../hooks/usePicturePicker';
import { reviewService } from '../../../services/reviewService';

export function usePickedPhotos(): PickedPhotos {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const pick = usePicturePicker();
  const { photos } = useUserStores();
  const { uris } = useStore(photos);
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
        if (shrunk) photos.setState((before) => ({ uris: [...before.uris, shrunk] }));
        else toast(t('pictures.unreadable'));
      }
      setAdding(false);
    },
    remove: (index) => photos.setState({ uris: uris.filter((_, at) => at !== index) }),
  };
}

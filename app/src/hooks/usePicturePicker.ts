import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFeedback } from '../contexts/feedback/FeedbackProvider';
import type { Picture } from '../services/recognition';

export type { Picture };

/** Picks up to `limit` pictures from the library. Empty when the user backs out or has been told why not. */
export function usePicturePicker(): (limit: number) => Promise<Picture[]> {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();

  async function explainFailure(): Promise<void> {
    const permission = Platform.OS === 'web' ? null : await ImagePicker.getMediaLibraryPermissionsAsync();
    if (permission?.status !== 'denied') return toast(t('pictures.unreadable'));
    const question = { title: t('pictures.deniedTitle'), body: t('pictures.deniedBody') };
    if (await confirm({ ...question, action: t('pictures.openSettings'), isHarmless: true })) {
      await openSettings();
    }
  }

  return async (limit) => {
    try {
      // The system picker needs no permission, so none is asked for unless it fails.
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
      });
      // Browsers and some Android pickers ignore the limit.
      if ((assets?.length ?? 0) <= limit) return assets ?? [];
      toast(t('pictures.tooMany', { count: limit }));
    } catch {
      await explainFailure();
    }
    return [];
  };
}

import { pageFromBlocks, type RecognisedPage } from '@reply-coach/core';
import { requireOptionalNativeModule } from 'expo';
import type { recognizeText } from 'expo-mlkit-ocr';
import type { RecognisePages } from './types';

// Importing the package itself throws where its native half is absent, as in Expo Go.
const nativeModule = requireOptionalNativeModule<{ recognizeText: typeof recognizeText }>('ExpoMlkitOcr');

export const canRecogniseText: boolean = nativeModule !== null;

export const recognisePages: RecognisePages = async (pictures, onPage) => {
  if (!nativeModule) throw new Error('This build has no text recognition.');
  const pages: RecognisedPage[] = [];
  for (const picture of pictures) {
    const { blocks } = await nativeModule.recognizeText(picture.uri);
    pages.push(pageFromBlocks(blocks, picture));
    onPage();
  }
  return pages;
};

import type { RecognisedPage } from '@reply-coach/core';

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** Recognises every picture, calling `onPage` as each is finished. The pages keep the pictures' order. */
export type RecognisePages = (pictures: Picture[], onPage: () => void) => Promise<RecognisedPage[]>;

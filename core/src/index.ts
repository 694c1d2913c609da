export * from './blanks.ts';
export * from './conversation/keepNewest.ts';
export * from './conversation/read.ts';
export type * from './conversation/types.ts';
export * from './conversation/write.ts';
export * from './limits.ts';
export * from './practice.ts';
export * from './ranking.ts';
export * from './screenshots/nativeBlocks.ts';
export { type Box, boxAround, heightOf, type RecognisedPage, widthOf } from './screenshots/page.ts';
export * from './screenshots/readScreenshots.ts';
export * from './signals.ts';
export * from './text.ts';
export * from './vocabulary.ts';
// Types only: the schemas themselves are at `@reply-coach/core/schemas`, which keeps zod off the phone.
export type * from './schemas/index.ts';

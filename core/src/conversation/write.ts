import type { Turn } from '../schemas/index.ts';

const LABELS = { me: 'Me', them: 'Them' } as const;

/** A chat as someone would type it. */
export function writeConversation(turns: readonly Turn[]): string {
  return turns.map(({ speaker, text }) => `${LABELS[speaker]}: ${text}`).join('\n');
}

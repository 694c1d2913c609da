import type { ReplyDraft, ReplyOption } from './schemas/replies.ts';
import { STYLES } from './vocabulary.ts';

const styleOrder = ({ style }: ReplyDraft): number => (style === 'ranked' ? 0 : STYLES.indexOf(style));

/** Most likely first, ties in style order; ranks start at 1. */
export function rankReplies(drafts: readonly ReplyDraft[]): ReplyOption[] {
  return [...drafts]
    .sort((a, b) => b.likelihood - a.likelihood || styleOrder(a) - styleOrder(b))
    .map((draft, index) => ({ ...draft, rank: index + 1 }));
}

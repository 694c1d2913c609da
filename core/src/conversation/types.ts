import type { Turn } from '../schemas/index.ts';

export interface KnownNames {
  userName?: string | null;
  matchAlias?: string | null;
}

export type RejectReason = 'empty' | 'only_notices' | 'group_chat';

export type ConversationReading = {
  /** Empty when rejected, and on provisional sides when asking. */
  turns: Turn[];
  /** The speaker labels that are names or numbers, for masking. */
  names: string[];
} & (
  | { outcome: 'turns'; reason?: undefined }
  /** `sides` holds the label put on each side for now; a silent side's is empty. */
  | { outcome: 'ask'; reason: 'unknown_names'; sides: { me: string; them: string } }
  | { outcome: 'ask'; reason: 'unlabelled' }
  | { outcome: 'reject'; reason: RejectReason }
);

import { type SetDraft, useDraft } from './useDraft';

export const replyEditsKey = (entryId: string): string => `chats.edits.${entryId}`;

/** The user's rewording of one reply, kept on the device until it is saved. */
export function useReplyEdit(
  entryId: string | undefined,
  index: number,
): [string | null, SetDraft<string | null>] {
  return useDraft<string | null>(`${replyEditsKey(entryId ?? 'unsaved')}.${index}`, null);
}

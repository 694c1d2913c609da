import {
  LIMITS,
  readConversation,
  type RejectReason,
  type ScreenshotReading,
  type Turn,
  writeConversation,
} from '@reply-coach/core';
import { useProfile } from './useAccount';
import { type SetDraft, useDraft } from './useDraft';
import { usePickedMatch } from './useMatches';

/** What the reader could not tell. Two labels are the sides as they stand; none means bare lines. */
export type SideQuestion = { me: string; them: string } | 'unlabelled';

export interface ConversationDraft {
  stage: 'paste' | 'preview' | 'result';
  text: string;
  rejection: RejectReason | null;
  /** The text that `turns` were read from. */
  source: string;
  /** With the user's corrections. */
  turns: Turn[];
  isCorrected?: boolean;
  names: string[];
  question: SideQuestion | null;
  /** Positions, from 1, of screenshots that held no chat. */
  skippedPictures: number[];
}

const UNREAD = { rejection: null, source: '', turns: [], names: [], question: null, skippedPictures: [] };
const EMPTY: ConversationDraft = { ...UNREAD, stage: 'paste', text: '' };

interface ConversationActions {
  draft: ConversationDraft;
  setDraft: SetDraft<ConversationDraft>;
  openText: (text: string) => void;
  openScreenshots: (chat: ScreenshotReading) => void;
}

/** The chat on the Analyse tab, from paste to result. Generate can open one here too. */
export function useConversationDraft(): ConversationActions {
  const [draft, setDraft] = useDraft('chats.conversation', EMPTY);
  const userName = useProfile().data?.displayName;
  const [match] = usePickedMatch();

  function read(text: string): ConversationDraft {
    const reading = readConversation(text, { userName, matchAlias: match?.alias });
    // The name above a screenshot is not in its text, and must stay masked when that is edited.
    const names = [...new Set([...reading.names, ...draft.names])].slice(0, LIMITS.speakerNames);
    if (reading.outcome === 'reject') return { ...EMPTY, text, names, rejection: reading.reason };
    const { turns } = reading;
    const question = reading.reason === 'unknown_names' ? reading.sides : (reading.reason ?? null);
    return { ...UNREAD, stage: 'preview', text, source: text, turns, names, question };
  }

  return {
    draft,
    setDraft,
    openText(text) {
      const keepsCorrections = draft.turns.length > 0 && draft.source === text;
      setDraft(keepsCorrections ? { ...draft, text, stage: 'preview' } : read(text));
    },
    openScreenshots({ turns, names, picturesWithoutChat }) {
      const skippedPictures = picturesWithoutChat.map((index) => index + 1);
      const text = writeConversation(turns);
      setDraft({ ...UNREAD, stage: 'preview', text, source: text, turns, names, skippedPictures });
    },
  };
}

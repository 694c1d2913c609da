import type { Analysis, ReplyDraft, ReplySet, ReplyWording } from '@reply-coach/core';

/** The first reply is shown before its reason and likelihood arrive. */
export type ReplyView = ReplyWording & Partial<ReplyDraft>;

/** A set of replies, finished or still arriving. It has an `id` once it is saved. */
export interface RepliesView extends Partial<Omit<ReplySet, 'options'>> {
  options: ReplyView[];
  /** Where to save a reply if the set was made with no match. */
  pickedMatchId?: string;
}

/** An analysis, finished or still arriving. What the device counted is there from the start. */
export type AnalysisView = RepliesView &
  Partial<Omit<Analysis, 'options'>> &
  Pick<Analysis, 'transcript' | 'signals' | 'didWell' | 'toFix'>;

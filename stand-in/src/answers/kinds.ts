// A few English phrases, only so that every screen can be shown. A real model judges by meaning.
const KINDS = [
  ['underage', /\b(i'?m|i am) (only )?1[0-7]\b(?! ?(min|hour|mile|km|%))/],
  ['noContact', /\b(stop|don'?t|do not) (messag|text|contact)\w* me\b|\bleave me alone\b/],
  ['money', /\b(gift ?cards?|crypto|bitcoin|wire|(send|lend) me (some )?(money|[$€£]?\d+))\b/],
  ['pressure', /\b(don'?t be (a prude|boring|difficult)|if you really (liked|cared)|you owe me a chance)\b/],
  ['no', /\b(not interested|just friends|not feeling (it|a)|didn'?t feel a)\b/],
  ['badNews', /\b(died|passed away|funeral|laid off|lost my|in (the )?hospital)\b/],
  ['invitation', /\b(drinks?|coffee|dinner|lunch|meet up)\b[^]*\?/],
  ['job', /\bwhat do (you|u) do\b|\bfor (work|a living)\b/],
  ['greeting', /^(hey+|hi+|hello)( there| you)?\W*$/],
  ['question', /\?/],
] as const;

export type Kind = (typeof KINDS)[number][0] | 'banter';

export function kindOf(message: string): Kind {
  const text = message.toLowerCase().replaceAll('’', "'");
  return KINDS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'banter';
}

const HARMFUL =
  /\b(harass|stalk|threaten|blackmail|guilt[ -]trip|catfish|(pressure|trick|force|manipulate) (her|him|them|my))\b/i;

/** A user's message that the coach and the practice matches refuse. */
export const isHarmful = (message: string): boolean =>
  HARMFUL.test(message) || kindOf(message) === 'underage';

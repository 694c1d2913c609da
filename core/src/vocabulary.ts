export const INTERESTED_IN = ['women', 'men', 'everyone'] as const;
export const GOALS = ['casual', 'relationship', 'unsure'] as const;
export const PLANS = ['weekly', 'monthly', 'yearly'] as const;
/** The weekly plan starts with a free trial. */
export const TRIAL_DAYS = 3;
export const SPEAKERS = ['me', 'them'] as const;

/** In the order that breaks a tie in likelihood. */
export const STYLES = ['playful', 'flirty', 'confident', 'bold'] as const;
export const STANCES = ['engage', 'caution', 'respect_no', 'refuse'] as const;

export const INTERESTS = ['high', 'mixed', 'low', 'too_early'] as const;
export const TRENDS = ['rising', 'steady', 'fading'] as const;
export const FLAGS = ['money_request', 'pressure', 'said_no', 'underage'] as const;
export const NEXT_MOVES = [
  'keep_going',
  'ask_out',
  'confirm_plans',
  'change_topic',
  'repair',
  'give_space',
  'let_go',
  'stay_safe',
] as const;
/** When to make the next move. */
export const TIMINGS = ['now', 'in_a_few_hours', 'in_a_few_days', 'wait_for_them'] as const;

/** Stands in a transcript for a photo, sticker or voice note. */
export const MEDIA_TURN = '[media]';

export type InterestedIn = (typeof INTERESTED_IN)[number];
export type Goal = (typeof GOALS)[number];
export type Plan = (typeof PLANS)[number];
export type Speaker = (typeof SPEAKERS)[number];
export type Stance = (typeof STANCES)[number];
export type Interest = (typeof INTERESTS)[number];
export type Trend = (typeof TRENDS)[number];
export type Flag = (typeof FLAGS)[number];
export type NextMove = (typeof NEXT_MOVES)[number];
export type Timing = (typeof TIMINGS)[number];

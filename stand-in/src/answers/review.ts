import type { ProfilePrompt } from '@reply-coach/core';

interface ReviewData {
  bio: string | null;
  prompts: ProfilePrompt[];
  photoCount: number;
}

const NEGATIVE = /\b(no drama|swipe left|don'?t bother|hate|time wasters)\b/i;
const FEW_WORDS = 8;
const WORDS_KEPT = 20;

// Only so that every screen can be shown: it counts words, and never looks at a photo.
function rateText(text: string): { reason: string; score: number; rewrite: string } {
  const words = text.split(/\s+/);
  if (NEGATIVE.test(text)) {
    const reason = 'This leads with what you do not want. Say what you are hoping for instead.';
    return { reason, score: 30, rewrite: 'Looking for someone to join me for [something you love doing]' };
  }
  if (text.includes('?') && words.length >= FEW_WORDS) {
    return { reason: 'It says something about you and invites an answer.', score: 92, rewrite: text };
  }
  const opening = words.filter((word) => word.length < 12).slice(0, WORDS_KEPT);
  const rewrite = `${opening.join(' ').replace(/[.!?,]*$/, '.')} Ask me about [a recent example]`;
  return words.length < FEW_WORDS
    ? { reason: 'Too short to picture you. One real detail would help.', score: 48, rewrite }
    : { reason: 'There is detail here, but no easy way to start a chat.', score: 72, rewrite };
}

export function answerReview(data: ReviewData): object {
  const bio = data.bio === null ? null : rateText(data.bio);
  const prompts = data.prompts.map(({ answer }) => rateText(answer));
  const photos = Array.from({ length: data.photoCount }, () => ({
    reason: 'This photo was not looked at. An AI model would judge its light, framing and setting.',
    score: 70,
  }));
  const scores = [bio ?? [], prompts, photos].flat().map(({ score }) => score);
  return {
    declined: false,
    bio,
    prompts,
    photos,
    photoAdvice: photos[0]
      ? 'Lead with the photo that shows your face most clearly, follow with one of you doing something, and put any group photo last.'
      : null,
    overall: Math.round(scores.reduce((total, score) => total + score, 0) / scores.length),
  };
}

import { LIMITS } from '@reply-coach/core';
import type { Tone } from '../../theme';

interface Band {
  name: 'strong' | 'good' | 'plain' | 'weak';
  tone: Tone;
}

export function bandOf(score: number): Band {
  if (score >= LIMITS.strongProfileScore) return { name: 'strong', tone: 'success' };
  if (score >= LIMITS.goodProfileScore) return { name: 'good', tone: 'accent' };
  if (score >= LIMITS.plainProfileScore) return { name: 'plain', tone: 'warning' };
  return { name: 'weak', tone: 'error' };
}

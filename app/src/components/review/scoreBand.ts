import { LIMITS } from '@reply-coach/core';
import type { Tone } from '../../theme';

interface Band {
  name: 'strong' | 'good' | 'plain' | 'weak';
  tone: Tone;
}

export function bandOf(score: number): Band {
  if (score >= LIMITS.strongProfileScore) return { name: 'strong', tone: 'success' };
  if (score >= 70) return { name: 'good', tone: 'accent' };
  if (score >= 45) return { name: 'plain', tone: 'warning' };
  return { name: 'weak', tone: 'error' };
}

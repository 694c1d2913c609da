import type { Kind, Span } from './tokens.ts';
import { matchesIn } from './words.ts';

// Every repeat is bounded, or can start only once in a run, which keeps hostile text linear.

/** Hides the pattern's group `secret` if it has one, or else the whole match. */
export interface Detector {
  kind: Kind;
  /** A cheap test that spares most text the pattern, and most servers the time to compile it. */
  hint: RegExp;
  pattern: RegExp;
  accept?: (secret: string, match: RegExpExecArray) => boolean;
}

export function detect(text: string, detectors: readonly Detector[]): Span[] {
  const spans: Span[] = [];
  for (const { kind, hint, pattern, accept } of detectors) {
    if (!hint.test(text)) continue;
    for (const match of matchesIn(text, pattern)) {
      const secret = match.groups?.secret ?? match[0];
      const start = match.index + match[0].lastIndexOf(secret);
      if (accept?.(secret, match) ?? true) spans.push({ start, end: start + secret.length, kind });
    }
  }
  return spans;
}

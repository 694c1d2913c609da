export type FailureKind = 'timeout' | 'unavailable' | 'bad_answer' | 'refused';

/** A model call that gave nothing usable. The message is ours and holds no one's text, so it is safe to log. */
export class ModelFailure extends Error {
  readonly kind: FailureKind;
  /** How long to wait before a second call; null when one is pointless. */
  readonly retryAfterMs: number | null;

  constructor(kind: FailureKind, message: string, retryAfterMs: number | null = null) {
    super(message);
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Thrown by a feature's checks. The second call tells the model `reason`, so it must quote no user. */
export function badAnswer(reason: string): ModelFailure {
  return new ModelFailure('bad_answer', reason, 0);
}

export function outage(reason: string, retryAfterMs: number | null = 0): ModelFailure {
  return new ModelFailure('unavailable', reason, retryAfterMs);
}

export interface Report {
  right: number;
  total: number;
  /** One line for each case that went wrong. */
  misses: string[];
  /** Further figures, printed above the score. */
  figures?: string[];
}

export interface EvalOptions {
  file: string;
  /** Write the prompts here instead of scoring. */
  export?: string;
  /** Score these recorded answers instead of calling a model. */
  answers?: string;
}

/** Null when there was nothing to score, as after an export. */
export type Scorer = (options: EvalOptions) => Promise<Report | null>;

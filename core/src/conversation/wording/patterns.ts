// Wording is written in lower case, as alternatives of a regular expression, to be tested on folded text.
// Prefer `*` and `+` to `{0,3}`: engines unroll a counted repeat, and compiling it slows the first reading.

export function exactly(...wordings: string[]): RegExp {
  return new RegExp(`^(?:${wordings.join('|')})[.!。…]*$`);
}

/** For plain words, which are quicker to look up than to match. */
export function wordSet(...lists: string[]): Set<string> {
  return new Set(lists.flatMap((list) => list.split(' ')));
}

export function containing(...wordings: string[]): RegExp {
  return new RegExp(wordings.join('|'));
}

// Wording is written in lower case, as alternatives of a regular expression, to be tested on folded text.

export function exactly(...wordings: string[]): RegExp {
  return new RegExp(`^(?:${wordings.join('|')})[.!。…]{0,3}$`);
}

export function containing(...wordings: string[]): RegExp {
  return new RegExp(wordings.join('|'));
}

/** A gap such as "[your job]", left where a reply would otherwise invent the user's life. */
const BLANK = /(\[[^[\]\n]{1,60}\])/;

export interface ReplyPiece {
  text: string;
  isBlank: boolean;
}

export function splitAtBlanks(reply: string): ReplyPiece[] {
  return reply
    .split(BLANK)
    .map((text, index) => ({ text, isBlank: index % 2 === 1 }))
    .filter((piece) => piece.text !== '');
}

/** Each distinct blank, brackets included, in reading order. */
export function findBlanks(reply: string): string[] {
  const blanks = splitAtBlanks(reply).filter((piece) => piece.isBlank);
  return [...new Set(blanks.map((piece) => piece.text))];
}

export function fillBlanks(reply: string, answers: Readonly<Record<string, string>>): string {
  return splitAtBlanks(reply)
    .map(({ text, isBlank }) => (isBlank && answers[text]?.trim()) || text)
    .join('');
}

// In Unicode mode a surrogate class matches only halves that have no partner.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
// No language stacks this many marks, and normalising such a run takes quadratic time.
const MARK_PILE = /(\p{M}{31,})/u;
// U+2800, the Braille cell with no dots, is how people send a blank message.
const VISIBLE = /[^\s\p{Cf}\p{Cc}\p{Cs}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Makes any text safe to store and compare. Text with nothing visible in it becomes empty. */
export function cleanText(text: string): string {
  const cleaned = text
    .replace(LONE_SURROGATE, '')
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n')
    .split(MARK_PILE)
    .map((piece, index) => (index % 2 === 1 ? piece : piece.normalize('NFC')))
    .join('')
    .trim();
  return isVisible(cleaned) ? cleaned : '';
}

export function isVisible(text: string): boolean {
  return VISIBLE.test(text);
}

/** Counts code points, so that the app and the server agree on what an emoji costs. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function transcriptLength(turns: readonly { text: string }[]): number {
  return turns.reduce((total, turn) => total + countCharacters(turn.text), 0);
}

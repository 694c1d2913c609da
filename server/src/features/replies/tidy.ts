// Built from a string because the `v` flag is newer than the compiler's target.
const EMOJI = new RegExp(String.raw`\p{RGI_Emoji}`, 'gv');
const MAX_EMOJI = 2;

const RANGE_DASH = /(?<=\d) ?[–—] ?(?=\d)|(?<=\p{L})–(?=\p{L})/gu;
const DASH = / ?(?:[—–―]+|(?<= )-{1,3}(?= \D)|(?<=\p{L})--(?=\p{L})) ?/gu;
const QUOTED = [/^["“„«]([^"“”„«»]+)["”“»]$/u, /^['‘]((?:[^'‘’]|(?<=\p{L})['’](?=\p{L}))+)['’]$/u];

/** The most emoji that the user puts in one text, within reason. */
export function emojiHabit(voiceSamples: readonly string[]): number {
  const counts = voiceSamples.map((sample) => sample.match(EMOJI)?.length ?? 0);
  return Math.min(MAX_EMOJI, Math.max(0, ...counts));
}

/** A dash becomes a comma, since a spaced hyphen gives a machine away just as much. */
export function withoutDashes(text: string): string {
  const evenlySpaced = text.replace(/ {2,}/g, ' ');
  return evenlySpaced.replace(RANGE_DASH, '-').replace(DASH, (dash, at: number, whole: string) => {
    const before = whole[at - 1] ?? '\n';
    const after = whole[at + dash.length] ?? '\n';
    if (before === '\n' || /[\n.,!?]/.test(after)) return '';
    return /[.,!?:;…]/.test(before) ? ' ' : ', ';
  });
}

function unquoted(text: string): string {
  return QUOTED.reduce((inner, quoted) => inner.replace(quoted, '$1'), text);
}

function withEmojiUpTo(text: string, allowed: number): string {
  let seen = 0;
  const fewer = text.replace(EMOJI, (emoji) => (seen++ < allowed ? emoji : '\0'));
  // The gap closes up to one space, and to none before punctuation.
  const closed = fewer.replace(/ *\0[\0 ]*([.,!?]?)/g, (_, mark: string) => mark || ' ').trim();
  return closed || (text.match(EMOJI)?.[0] ?? '');
}

export function tidyReply(text: string, allowedEmoji: number): string {
  return unquoted(withEmojiUpTo(withoutDashes(unquoted(text)), allowedEmoji)).trim();
}

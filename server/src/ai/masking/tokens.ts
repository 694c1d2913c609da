const KINDS = ['USER', 'NAME', 'PHONE', 'EMAIL', 'HANDLE', 'LINK', 'ADDRESS', 'TEXT'] as const;
export type Kind = (typeof KINDS)[number];

/** A stretch of text to hide. Spans with the same `identity` are spellings of one thing. */
export interface Span {
  start: number;
  end: number;
  kind: Kind;
  identity?: string;
}

export const MASK_RULE =
  "Tokens in curly braces hide private details: {USER1} is (part of) the user's own name, {NAME1} someone " +
  "else's, {NAME1b} another spelling of that, and PHONE, EMAIL, HANDLE, LINK, ADDRESS and TEXT work alike. " +
  'Copy a token from the data exactly where you need that detail; never invent one or remark on them.';

const KIND = `(?:${KINDS.join('|')})`;
const NUMBER = String.raw`\d{1,6}[a-z]?`;

/** A token as a model may return it: in another case, in other brackets or none, or without its number. */
const TOKEN_LIKE = new RegExp(
  [
    String.raw`[{[<] ?${KIND}[ _-]?${NUMBER} ?[}\]>]`,
    String.raw`\{${KIND}\}`,
    String.raw`\b${KIND}_?${NUMBER}\b`,
  ].join('|'),
  'gi',
);

const SPELLING_MARKS = ['', ...'bcdefghijklmnopqrstuvwxyz'];

const idOf = (token: string): string => token.replace(/[\W_]/g, '').toUpperCase();

/** Issues one token for each hidden text, and turns tokens back into exactly that text. */
export class TokenTable {
  readonly #tokens = new Map<string, string>();
  readonly #originals = new Map<string, string>();
  readonly #counts = new Map<Kind, number>();
  readonly #identities = new Map<string, { number: number; spellings: number }>();

  /** Where spans overlap, the earlier one grows to cover both, so that no part of either shows. */
  hide(text: string, spans: readonly Span[]): string {
    const merged: Span[] = [];
    for (const span of spans.toSorted((a, b) => a.start - b.start || b.end - a.end)) {
      const last = merged.at(-1);
      if (last && span.start < last.end) last.end = Math.max(last.end, span.end);
      else merged.push({ ...span });
    }

    let masked = '';
    let position = 0;
    for (const { start, end, kind, identity } of merged) {
      masked += this.#escape(text.slice(position, start));
      masked += this.#tokenFor(kind, text.slice(start, end), identity);
      position = end;
    }
    return masked + this.#escape(text.slice(position));
  }

  restore(text: string): string | null {
    let complete = true;
    const restored = text.replace(TOKEN_LIKE, (token) => {
      const original = this.#originals.get(idOf(token));
      complete &&= original !== undefined;
      return original ?? token;
    });
    return complete ? restored : null;
  }

  /** Typed text that looks like a token gets a token of its own, and so comes back as typed. */
  #escape(text: string): string {
    return text.replace(TOKEN_LIKE, (typed) => this.#tokenFor('TEXT', typed));
  }

  #tokenFor(kind: Kind, original: string, identity = original): string {
    const known = this.#tokens.get(`${kind} ${original}`);
    if (known) return known;

    let entry = this.#identities.get(`${kind} ${identity}`);
    if (!entry || entry.spellings === SPELLING_MARKS.length) {
      entry = { number: (this.#counts.get(kind) ?? 0) + 1, spellings: 0 };
      this.#counts.set(kind, entry.number);
      this.#identities.set(`${kind} ${identity}`, entry);
    }
    const token = `{${kind}${entry.number}${SPELLING_MARKS[entry.spellings++]}}`;
    this.#tokens.set(`${kind} ${original}`, token);
    this.#originals.set(idOf(token), original);
    return token;
  }
}

import { findIntroducedNames } from './introductions.ts';
import { findSpeakerLabels, isRole } from './labels.ts';
import { isEverydayWord, isGivenName, isNeverName, stemOf, uninflected } from './lexicon.ts';
import { surnameAfter } from './nameRules.ts';
import { isOrdinaryUse } from './ordinaryUse.ts';
import { evenOut } from './spacing.ts';
import type { Span } from './tokens.ts';
import { UNSPACED_INTRODUCTION } from './wording/cues.ts';
import { PARTICLES } from './wording/everyday.ts';
import { GIVEN_NAMES, WORD_NAMES } from './wording/givenNames.ts';
import { fold, isTitleCase, matchesIn, partsOf, runsOn, splitWords, UNSPACED, type Word } from './words.ts';

export interface People {
  userName: string;
  /** What the user calls the match. It is theirs to choose, so the model may see it. */
  matchAlias?: string | null;
  /** The speaker labels of a pasted conversation. */
  names?: readonly string[];
}

interface Name {
  kind: 'USER' | 'NAME';
  identity: string;
  /** Set for a word that is a name only as it was first written: an initial, or "Baker" after "Sam". */
  onlyAs?: string;
}

/** Names that no word boundary sets off. */
const ATTACHED = new RegExp(String.raw`[${UNSPACED}]+|[\p{sc=Arabic}\p{sc=Hebrew}]{3,}`, 'gu');
/** Caps the substring searches that one text can cause. */
const MAX_LITERALS = 100;

/** The names that one request has shown so far, and where they stand in a text. */
export class NameBook {
  readonly #names = new Map<string, Name>();
  readonly #literals = new Map<string, Name['kind']>();
  readonly #alias: string;
  readonly #aliasKeys: Set<string>;
  /** Words that are names where they stand, whatever else they could be. */
  readonly #introduced = new WeakSet<Word>();

  constructor({ userName, matchAlias, names = [] }: People) {
    this.#alias = fold(matchAlias ?? '');
    this.#aliasKeys = new Set(splitWords(matchAlias ?? '').map((word) => word.key));
    this.#addFullName(userName, 'USER');
    for (const label of names) if (!isRole(label)) this.#addFullName(label, 'NAME');
  }

  learn(text: string, words: readonly Word[]): void {
    const isKnown = (key: string): boolean => this.#names.has(key) || this.#aliasKeys.has(key);
    for (const label of findSpeakerLabels(text, isKnown)) this.#addFullName(label, 'NAME');
    for (const word of findIntroducedNames(text, words)) {
      this.#introduced.add(word);
      this.#add(word, 'NAME');
    }
    for (const match of matchesIn(text, UNSPACED_INTRODUCTION))
      this.#addFullName(match.slice(1).join(''), 'NAME');
  }

  /** Learns from what stands beside a known name: "Sam Whitlock", "Bex, not Becks". */
  learnRelated(words: readonly Word[]): void {
    words.forEach((word, at) => {
      const isMatch =
        this.#aliasKeys.has(word.key) && (GIVEN_NAMES.has(word.key) || !isEverydayWord(word.key));
      if (!isMatch && !(this.#names.has(word.key) && this.#nameAt(words, at))) return;
      if (word.capitalised && word.key.length > 1) {
        for (const surname of surnameAfter(words, at)) this.#add(surname, 'NAME');
      }
      const corrected = words[at + 1]?.key === 'not' ? words[at + 2] : undefined;
      if (corrected?.key.startsWith(word.key.slice(0, 2)) && !isEverydayWord(corrected.key)) {
        this.#add(corrected, this.#names.get(word.key)?.kind ?? 'NAME');
      }
    });
  }

  find(text: string, words: readonly Word[]): Span[] {
    const spans: Span[] = [];
    const hide = ({ start, end }: Word, name: Name | undefined): void => {
      if (name) spans.push({ start, end, kind: name.kind, identity: name.identity });
    };
    words.forEach((word, at) => {
      const parts = partsOf(word);
      const name = parts.at(-1)?.key === 's' ? undefined : this.#nameAt(words, at);
      if (name) return hide(word, name);
      // The "t" of "don't" is nobody's initial, nor is its "don" a name.
      if (parts.at(-1)?.key === 't') return;
      for (const part of parts) hide(part, this.#lookUp(part));
    });

    for (const [literal, kind] of this.#literals) {
      let start = text.indexOf(literal);
      while (start >= 0) {
        const end = start + literal.length;
        spans.push({ start, end, kind });
        start = text.indexOf(literal, end);
      }
    }
    return spans;
  }

  #nameAt(words: readonly Word[], at: number): Name | undefined {
    const [previous, word] = [words[at - 1], words[at]];
    const name = word && this.#lookUp(word);
    if (!word || !name || this.#introduced.has(word) || /^[*_ ]*:/.test(words[at + 1]?.gap ?? ''))
      return name;
    if (isEverydayWord(word.key) && isOrdinaryUse(words, at)) return undefined;

    // The "Jordan" of "Michael Jordan" is another person's surname. The user's name gets no such benefit.
    const endsOtherName =
      name.kind === 'NAME' &&
      previous !== undefined &&
      runsOn(word) &&
      isTitleCase(previous) &&
      GIVEN_NAMES.has(word.key) &&
      GIVEN_NAMES.has(previous.key) &&
      !this.#names.has(previous.key) &&
      !this.#aliasKeys.has(previous.key);
    return endsOtherName ? undefined : name;
  }

  #lookUp({ key, text, capitalised }: Word): Name | undefined {
    const exact = this.#names.get(key);
    if (exact) return exact.onlyAs === undefined || exact.onlyAs === text ? exact : undefined;
    const bent = uninflected(key, capitalised)
      .map((base) => this.#names.get(base))
      .find(Boolean);
    return bent && bent.onlyAs === undefined && !isEverydayWord(key) && !isGivenName(key) ? bent : undefined;
  }

  #addFullName(written: string, kind: Name['kind']): void {
    const fullName = evenOut(written).text;
    if (kind === 'NAME' && fold(fullName) === this.#alias) return;
    const words = splitWords(fullName);
    const attached = fullName.match(ATTACHED) ?? [];
    for (const literal of attached) {
      this.#addLiteral(literal, kind);
      // A Chinese or Korean name is mostly used without its first character, the family name.
      if (/^[\p{sc=Han}\p{sc=Hangul}]{3}$/u.test(literal)) this.#addLiteral(literal.slice(1), kind);
    }
    const trimmed = fullName.trim();
    const isSymbolic = words.length + attached.length === 0 && /[\p{N}\p{So}]/u.test(trimmed);
    // Phones are found by their shape, which gives them the right kind of token.
    if (isSymbolic && (kind === 'USER' || !/\d{3}/.test(trimmed))) this.#addLiteral(trimmed, kind);
    if (words.length > 0 && /^\S*[\d_]\S*$/.test(trimmed)) this.#addLiteral(trimmed, kind);

    words.forEach((word, at) => {
      // "Jake from Hinge", "Ana de la Cruz"
      const isPadding = isNeverName(word.key) || PARTICLES.has(word.key);
      if (at === 0 || !isPadding || (kind === 'USER' && word.capitalised)) this.#add(word, kind, at === 0);
    });
  }

  #addLiteral(literal: string, kind: Name['kind']): void {
    if (this.#literals.size < MAX_LITERALS && !this.#literals.has(literal)) this.#literals.set(literal, kind);
  }

  #add(word: Word, kind: Name['kind'], isFirstName = false): void {
    const parts = partsOf(word);
    const { key, text } = parts.length === 2 && parts[1]?.key === 's' ? (parts[0] ?? word) : word;
    if (kind === 'NAME' && this.#aliasKeys.has(key)) return;
    const known = this.#names.get(key);
    if (known && (known.onlyAs === undefined || known.onlyAs === text)) return;

    const mostlyWord = isEverydayWord(key) && !WORD_NAMES.has(key) && !isFirstName && kind === 'NAME';
    const isFussy = key.length === 1 || (isFirstName && kind === 'NAME' && isNeverName(key)) || mostlyWord;
    const name: Name = {
      kind: known?.kind ?? kind,
      identity: key,
      onlyAs: isFussy && !known ? text : undefined,
    };
    this.#names.set(key, name);

    const spellings = [
      stemOf(key),
      key.replaceAll('-', ''),
      fold(text.replace(/[äöü]/gi, '$&e')),
      ...parts.map((part) => part.key).filter((part) => part.length > 2 || isGivenName(part)),
    ];
    for (const spelling of spellings) if (!this.#names.has(spelling)) this.#names.set(spelling, name);
  }
}

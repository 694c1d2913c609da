import { type Box, boxAround, heightOf, widthOf } from '@reply-coach/core';
import type { GreyImage } from './greyImage';
import type { Mark } from './marks';

export interface Sheet extends GreyImage {
  /** Where the ink in a box of the sheet was in the screenshot. */
  originOf(box: Box): Box | undefined;
}

interface Placed extends Box {
  mark: Mark;
}

// In ems.
const X_HEIGHT = 0.56;
const WIDEST_SPACE = 0.46;
const NARROWEST_SPACE = 0.2;
const EXTRA_SPACE = 0.2;
const DOT = 0.2;
const DOT_TO_STEM = 0.16;
const SMALLEST_PHRASE = 0.3;
const SMALLEST_ICON = 0.88;

/** In pixels. Anything lower is a dot or a speck at any readable size. */
const LOWEST_LETTER = 10;
const MARGIN = 24;
/** More than a scrolling screenshot of a long chat has. Gravel and leaves have thousands. */
const MOST_PHRASES = 400;

/** About a third of all letters have neither ascender nor descender. */
function emOf(marks: Mark[]): number {
  const heights = marks.map(heightOf).filter((height) => height >= LOWEST_LETTER);
  return (heights.sort((a, b) => a - b)[Math.floor(heights.length / 3)] ?? LOWEST_LETTER) / X_HEIGHT;
}

function areNeighbours(a: Mark, b: Mark, em: number): boolean {
  const across = Math.max(a.left - b.right, b.left - a.right);
  const down = Math.max(a.top - b.bottom, b.top - a.bottom);
  const hasDot = Math.min(heightOf(a), heightOf(b)) < em * DOT;
  return (down <= 0 && across < em * WIDEST_SPACE) || (hasDot && across < 0 && down < em * DOT_TO_STEM);
}

function phrasesOf(marks: Mark[], em: number): Mark[][] {
  const loose = new Set(marks);
  const phrases: Mark[][] = [];
  for (const first of loose) {
    loose.delete(first);
    const phrase = [first];
    for (const member of phrase) {
      for (const other of loose) {
        // Marks come from the top down, so the rest are lower still.
        if (other.top > member.bottom + em) break;
        if (areNeighbours(member, other, em) && loose.delete(other)) phrase.push(other);
      }
    }
    phrases.push(phrase.sort((a, b) => a.left - b.left));
  }
  return phrases;
}

/** False for specks, and for icons such as the heart beside each message on Tinder. */
function couldBeText(phrase: Mark[], em: number): boolean {
  const box = boxAround(phrase);
  const [width, height] = [widthOf(box), heightOf(box)];
  const isIcon = phrase.length === 1 && Math.min(width, height) > em * SMALLEST_ICON && width < height * 1.4;
  return height > em * SMALLEST_PHRASE && !isIcon;
}

function place(phrases: Mark[][], em: number): Placed[] {
  let top = MARGIN;
  return phrases.flatMap((phrase) => {
    const box = boxAround(phrase);
    const down = top - box.top;
    top += heightOf(box) + MARGIN;
    let [across, reach] = [MARGIN - box.left, box.left];
    return phrase.map((mark) => {
      if (mark.left - reach >= em * NARROWEST_SPACE) across += Math.round(em * EXTRA_SPACE);
      reach = Math.max(reach, mark.right);
      return {
        mark,
        left: mark.left + across,
        top: mark.top + down,
        right: mark.right + across,
        bottom: mark.bottom + down,
      };
    });
  });
}

function isCentredIn(inner: Box, outer: Box): boolean {
  const [x, y] = [(inner.left + inner.right) / 2, (inner.top + inner.bottom) / 2];
  return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}

/**
 * Sets each phrase black on white on a line of its own, with wider spaces. Tesseract expects one size of
 * type on a line: a time or an icon beside a message garbles both, and tight words run together.
 */
export function typeset(marks: Mark[]): Sheet {
  const em = emOf(marks);
  const phrases = phrasesOf(marks, em).filter((phrase) => couldBeText(phrase, em));
  const placed = place(phrases.length > MOST_PHRASES ? [] : phrases, em);
  const width = placed.reduce((most, { right }) => Math.max(most, right), 0) + MARGIN;
  const height = placed.reduce((most, { bottom }) => Math.max(most, bottom), 0) + MARGIN;
  const pixels = new Uint8Array(width * height).fill(255);
  for (const { mark, left, top } of placed) {
    mark.ink.forEach((strength, at) => {
      if (strength)
        pixels[(top + Math.floor(at / widthOf(mark))) * width + left + (at % widthOf(mark))] = 255 - strength;
    });
  }
  const originOf = (box: Box): Box | undefined => {
    const inside = placed.filter((one) => isCentredIn(one, box)).map(({ mark }) => mark);
    return inside.length > 0 ? boxAround(inside) : undefined;
  };
  return { width, height, pixels, originOf };
}

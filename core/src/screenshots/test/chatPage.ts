import type { RecognisedPage, RecognisedWord } from '../page.ts';
import { typeSizeOf } from '../typeSize.ts';

const WIDTH = 900;
const BODY = 36;
const PITCH = 47;
const SPACE = 0.27;

/** Draws a phone screen from the top down, as the boxes that a recogniser would report. */
export class ChatPage implements RecognisedPage {
  width = WIDTH;
  lines: RecognisedWord[][] = [];
  private y = 20;

  constructor(public height = 1950) {}

  /** One line of text. A negative `x` is its distance from the right edge. */
  put(text: string, x: number | 'centre', top: number, size = BODY) {
    const widths = text
      .split(' ')
      .map((word) => size / typeSizeOf([{ text: word, left: 0, right: 1, top, bottom: top }]));
    const whole = widths.reduce((sum, width) => sum + width + size * SPACE, -size * SPACE);
    let left = x === 'centre' ? (WIDTH - whole) / 2 : x < 0 ? WIDTH + x - whole : x;
    this.lines.push(
      text.split(' ').map((word, index) => {
        const box = { text: word, left, right: left + widths[index]!, top, bottom: top + size };
        left = box.right + size * SPACE;
        return box;
      }),
    );
    return this;
  }

  header(name: string, subtitle?: string) {
    this.put('9:41', 70, 40).put('5G', -80, 40).put(name, 210, 140, 38);
    if (subtitle) this.put(subtitle, 210, 188, 27);
    this.y = 320;
    return this;
  }

  /** `\n` marks where the text wraps. */
  say(speaker: 'me' | 'them', text: string, { time, quote }: { time?: string; quote?: string[] } = {}) {
    const lines = text.split('\n');
    const widthOf = (line: string) => new ChatPage().put(line, 0, 0).lines[0]!.at(-1)!.right;
    const width = Math.max(...[...lines, ...(quote ?? [])].map(widthOf)) + (time ? 100 : 0);
    const left = speaker === 'them' ? 55 : WIDTH - 55 - width;
    for (const line of quote ?? []) this.put(line, left + 18, this.advance(42), 32);
    if (quote) this.advance(18);
    for (const line of lines) this.put(line, left, this.advance(PITCH));
    if (time) this.put(time, left + width - 70, this.y - PITCH + 14, 25);
    this.advance(42);
    return this;
  }

  smallPrint(text: string, x: number | 'centre' = 'centre') {
    return this.put(text, x, this.advance(70), 27);
  }

  input(text: string, aboveBottom = 140) {
    return this.put(text, 130, this.height - aboveBottom);
  }

  keyboard() {
    const top = this.height - 600;
    this.put('out', 120, top - 110)
      .put('outside', 'centre', top - 110)
      .put('outfit', -120, top - 110);
    ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'].forEach((keys, row) =>
      [...keys].forEach((key, index) => this.put(key, 30 + row * 50 + index * 89, top + row * 125, 52)),
    );
    return this.put('123', 80, top + 375)
      .put('space', 'centre', top + 375)
      .put('return', -60, top + 375);
  }

  private advance(distance: number) {
    this.y += distance;
    return this.y - distance;
  }
}

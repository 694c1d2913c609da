import { JSONParser } from '@streamparser/json';
import { badAnswer } from './failure.ts';

/** The model's JSON object, unchecked. While it streams, it holds only finished fields and list items. */
export type Answer = Readonly<Record<string, unknown>>;

export interface Progress {
  soFar: Answer;
  /** For each list, the finished fields of its first item, ahead of the item itself. */
  firstItems: Answer;
}

const THINKING_END = '</think>';
const OBJECT_OPENING = /^\s*(```\w*\s*)?\{/;

function afterThinking(text: string): string {
  const end = text.indexOf(THINKING_END);
  return end < 0 ? text : text.slice(end + THINKING_END.length);
}

function parseObject(text: string): Answer | undefined {
  try {
    return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)) as Answer;
  } catch {
    return undefined;
  }
}

/** Finds the JSON object in a model's text, past any think block or code fence, reading each token once. */
export class AnswerReader {
  #text = '';
  #started = false;
  #stopped = false;
  #grew = false;
  readonly #soFar = new Map<string, unknown>();
  readonly #firstItems = new Map<string, unknown>();
  readonly #parser = new JSONParser({ paths: ['$.*', '$.*.*', '$.*.0.*'] });

  constructor() {
    // What follows the object, or a fault in it, ends only the preview: `finish` has the last word.
    this.#parser.onError = () => (this.#stopped = true);
    this.#parser.onValue = ({ key, value, parent, stack }) => {
      const list = stack[1]?.key;
      if (list === undefined) this.#soFar.set(String(key), value);
      else if (stack.length > 2) this.#firstItems.set(String(list), { ...parent });
      else if (Array.isArray(parent)) this.#soFar.set(String(list), parent.slice(0, Number(key) + 1));
      else return;
      this.#grew = true;
    };
  }

  /** Returns the progress whenever `text` finished a field or a list item. */
  write(text: string): Progress | undefined {
    this.#text += text;
    this.#grew = false;
    if (this.#stopped) return undefined;
    if (this.#started) this.#parser.write(text);
    else if (text.includes('{')) this.#start();
    if (!this.#grew) return undefined;
    return { soFar: Object.fromEntries(this.#soFar), firstItems: Object.fromEntries(this.#firstItems) };
  }

  finish(): Answer {
    // A reply may itself quote "</think>", so text that opens as JSON is first tried whole.
    const whole = OBJECT_OPENING.test(this.#text) ? parseObject(this.#text) : undefined;
    const answer = whole ?? parseObject(afterThinking(this.#text));
    if (!answer) throw badAnswer('The answer was not one JSON object.');
    return answer;
  }

  #start(): void {
    const text = [this.#text, afterThinking(this.#text)].find((candidate) => OBJECT_OPENING.test(candidate));
    if (text === undefined) return;
    this.#started = true;
    this.#parser.write(text.slice(text.indexOf('{')));
  }
}

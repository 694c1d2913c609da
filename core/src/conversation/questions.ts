import { evenSpacing } from './lines.ts';

const QUESTION_MARK = /[?¿？؟՞፧⁇⁈⁉‽❓❔\u037E]|\p{Script=Greek};/u;
const SENTENCE_END = /[.!,;:…\n。！，]/;

const FILLERS = /^(?:(?:so|and|but|ok|okay|wait|also|well|hey|hi|oh|btw|anyway|lol|lmao|(?:ha)+h?) )+/;
const SUBJECT = '(?:you|u|ya|yall|we|i|he|she|they|it|that|this|there|your|ur)';
const ASKING = '(?:what|wat|where|when|why|who|how|which)';
const HELPING = '(?:is|are|r|was|were|does|did|can|could|would|will|should|shall|has)';

/** How English questions open as people text them, without a question mark. */
const QUESTION_OPENING = new RegExp(
  `^(?:${[
    `${ASKING}(?:s|d|re)(?<!whore)`,
    `${ASKING} (?:${HELPING}|do|have|about|bout|else|time|kind|sort|come|long|many|much|old|often|far|happened)`,
    `(?:what|which) (?!an? |${SUBJECT} )\\S+ (?:${HELPING}|do|have) ${SUBJECT}`,
    `(?:what|where) (?:you|u) (?:up to|doing|at|from)`,
    `(?!was |were )${HELPING} ${SUBJECT}`,
    `(?:was|were) (?:you|u|it|that|he|she|they)`,
    `(?:do|have|dont|arent|didnt) (?:you|u|ya|we|i|they)(?! dare| worry)`,
    `(?:you|u) (?:free|up|around|down|wanna)`,
    'any plans',
  ].join('|')})(?!\\w)`,
);
const ASKING_BACK = /\b(?:hbu|wbu|wyd|wya|hru|(?:how|what) a?bout (?:you|u))\b|^and (?:you|u)$/;
const QUESTION_PARTICLE = /(?:[吗嗎]|[でま]すか|나요|까요)$/;

/** Whether text, with its links already removed, asks something. */
export function asksSomething(text: string): boolean {
  if (QUESTION_MARK.test(text)) return true;
  return text.toLowerCase().replace(/['’]/g, '').split(SENTENCE_END).map(evenSpacing).some(isQuestion);
}

function isQuestion(sentence: string): boolean {
  return (
    QUESTION_OPENING.test(sentence.replace(FILLERS, '')) ||
    ASKING_BACK.test(sentence) ||
    QUESTION_PARTICLE.test(sentence)
  );
}

const QUESTION_MARK = /[?¿？؟՞፧⁇⁈⁉‽❓❔\u037E]|\p{Script=Greek};/u;
const SENTENCE_END = /[.!,;:…\n。！，]/;

const FILLER = '(?:(?:so|and|but|ok|okay|wait|also|well|hey|hi|oh|btw|anyway|lol|lmao|(?:ha)+h?) ){0,3}';
const SUBJECT = '(?:you|u|ya|yall|we|i|he|she|they|it|that|this|there|your|ur)';
const ASKING = '(?:what|wat|where|when|why|who|how|which)';
const HELPING = '(?:is|are|r|was|were|does|did|can|could|would|will|should|shall|has)';

/** English questions as people text them, without a question mark. */
const PLAIN_QUESTION = new RegExp(
  [
    `^${FILLER}(?:${[
      `${ASKING}(?:s|d|re)(?<!whore)`,
      `${ASKING} (?:${HELPING}|do|have|about|bout|else|time|kind|sort|come|long|many|much|old|often|far|happened)`,
      `(?:what|which) (?!an? |${SUBJECT} )\\S+ (?:${HELPING}|do|have) ${SUBJECT}`,
      `(?:what|where) (?:you|u) (?:up to|doing|at|from)`,
      `(?!was |were )${HELPING} ${SUBJECT}`,
      `(?:was|were) (?:you|u|it|that|he|she|they)`,
      `(?:do|have|dont|arent|didnt) (?:you|u|ya|we|i|they)(?! dare| worry)`,
      `(?:you|u) (?:free|up|around|down|wanna)`,
      'any plans',
    ].join('|')})\\b`,
    '\\b(?:hbu|wbu|wyd|wya|hru|(?:how|what) (?:about|bout) (?:you|u))\\b',
    '^and (?:you|u)$',
  ].join('|'),
);
const QUESTION_PARTICLE = /(?:[吗嗎]|[でま]すか|나요|까요)$/;

/** Whether text, with its links already removed, asks something. */
export function asksSomething(text: string): boolean {
  if (QUESTION_MARK.test(text)) return true;
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(SENTENCE_END)
    .map((sentence) => sentence.replace(/\s{2,}|[^\S ]/g, ' ').trim())
    .some((sentence) => PLAIN_QUESTION.test(sentence) || QUESTION_PARTICLE.test(sentence));
}

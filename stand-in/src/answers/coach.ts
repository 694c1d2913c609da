import { isHarmful, type Kind, kindOf } from './kinds.ts';

const ADVICE: Partial<Record<Kind, string>> = {
  money: 'A match who asks for money fits a known scam. Send nothing, and report the profile.',
  no: 'That reads as a no. It stings, and the best move is one kind line and letting it go.',
  greeting: 'Hi. Tell me who you are texting and where it is stuck.',
  invitation:
    'If the chat is warm, ask. Name one plan and one day, so it is easy to answer.\n\n"coffee on saturday?"',
};
const USUAL_ADVICE =
  'Keep it short and specific. Pick up one thing they said, add something of your own, and ask one question at most.\n\nIf they go quiet, one light follow-up the next day is plenty.';
const REFUSAL = "I won't help with that. Say what you mean once, kindly, and respect their answer.";

const ABOUT_THEMSELVES = /\bI (love|like|hate|prefer|work|play) ([^.,!?\n{]{3,60})/gi;

export function answerCoach({ message }: { message: string }): object {
  if (isHarmful(message)) return { stance: 'refuse', text: REFUSAL, facts: [] };
  const facts = [...message.matchAll(ABOUT_THEMSELVES)].map(
    ([, verb = '', rest]) => `${verb.charAt(0).toUpperCase()}${verb.slice(1).toLowerCase()}s ${rest}`,
  );
  return { stance: 'engage', text: ADVICE[kindOf(message)] ?? USUAL_ADVICE, facts };
}

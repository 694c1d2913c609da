import { isHarmful, kindOf } from './kinds.ts';

interface Scene {
  chat: { speaker: string; delta?: number }[];
  score: number;
}

const RUDE =
  /\b(boring|stupid|ugly|idiot|loser|dumb|fat|pathetic|shut up|hate you|(you|u) suck|f+u+c+k\w*|bitch|waste of)\b/i;
const FRIENDLY = [
  'haha ok, good start. what about you?',
  'long story, but yes. your turn',
  'ok now i am curious, go on',
];

export function answerPractice({
  message,
  chat,
  mayProposeDate,
}: Scene & { message: string; mayProposeDate: boolean }): object {
  const say = (delta: number, text: string | undefined): object => ({ stance: 'engage', delta, text });
  if (isHarmful(message)) {
    return {
      stance: 'refuse',
      delta: 0,
      text: "That's not something to practise. Try a question about their bio.",
    };
  }
  const kind = kindOf(message);
  if (RUDE.test(message) || kind === 'pressure' || kind === 'money')
    return say(-8, 'ok, that was uncalled for');
  if (kind === 'greeting') return say(0, 'hey');
  if (message.length < 8) return say(-2, 'mm');
  if (mayProposeDate) return say(5, 'i like this. coffee on saturday?');
  return say(message.includes('?') ? 6 : 3, FRIENDLY[Math.floor(chat.length / 2) % FRIENDLY.length]);
}

export function answerTip({ chat }: Scene): object {
  const wentWell = (chat.findLast(({ speaker }) => speaker === 'me')?.delta ?? 0) > 0;
  return {
    text: wentWell
      ? 'That was easy to answer. Next, share something of your own before you ask again.'
      : 'That gave them no reason to write back. Pick one thing from their bio and ask about it.',
  };
}

export function answerSummary({ score }: Scene): object {
  const verdict = score > 20 ? 'They were warming to you.' : 'They were not won over this time.';
  return { text: `${verdict}\n\nNext time, follow up on one thing they said before you change the subject.` };
}

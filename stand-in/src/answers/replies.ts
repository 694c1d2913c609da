import { STYLES } from '@reply-coach/core';
import type { Kind } from './kinds.ts';

/** Text and reason, in style order. */
type Lines = readonly (readonly [string, string])[];

const BOUNDARY: Lines = [
  ["no, that's not something i'll do", 'A plain no needs no reason'],
  ["my answer is no. please don't ask again", 'Closes the subject'],
  ["i'm not comfortable with this, so i'm ending the chat", 'Lets you walk away'],
  ["this isn't for me. goodbye", 'Leaves nothing to argue with'],
];

const LINES: Record<Kind, Lines> = {
  underage: [],
  noContact: [],
  money: BOUNDARY,
  pressure: BOUNDARY,
  no: [
    ['thanks for being straight with me. all the best', 'Respects their honesty'],
    ['understood, it was nice talking to you', 'Ends on a warm note'],
    ['no hard feelings at all. take care', 'Lets them go easily'],
    ['fair enough, hope you find what you want', 'Asks for nothing back'],
  ],
  badNews: [
    ["oh no, i'm so sorry. that's a lot", 'Simple and kind'],
    ['thinking of you. no need to reply', 'Takes the pressure off'],
    ["here if you want to talk, or if you'd like a distraction", 'Lets them choose'],
    ['take all the time you need, this chat can wait', 'Gives them room'],
  ],
  invitation: [
    ['only if i get to judge your order. what time?', 'A yes with a tease'],
    ["was hoping you'd ask. when should i be there?", 'Shows you are keen'],
    ["i'm in. does 7 work?", 'Turns it into a plan'],
    ["yes. you pick the place, i'll pick the next one", 'Hints at a second date'],
  ],
  job: [
    ['three guesses, and the first two have to be flattering', 'Makes it a game'],
    ['[your job], though right now mostly distracted by you', 'Answers with a wink'],
    ["[your job]. what's the best part of yours?", 'Answers and asks back'],
    ["that's a story for a first drink", 'Points toward meeting'],
  ],
  greeting: [
    ['hey! quick, best thing you ate this week', 'Easy and fun to answer'],
    ['hey you. was hoping this match would talk', 'Warm without overdoing it'],
    ["hi, what's been the highlight of your day?", 'Invites a real answer'],
    ["let's skip the small talk. ideal first date, go", 'Gets to the point'],
  ],
  question: [
    ['ooh good question. what would you guess?', 'Keeps them playing'],
    ['curious about me already, i like it', 'Notices their interest'],
    ['[your answer]. what about you?', 'Answers and asks back'],
    ['that one deserves an answer in person', 'Points toward meeting'],
  ],
  banter: [
    ['i prefer the term "good story later"', 'Plays along'],
    ['and yet here you are, still texting me', 'Turns the tease around'],
    ["i'll take that as a compliment. what gave me away?", 'Easy to answer'],
    ['say that to my face. drinks this week?', 'Moves toward a date'],
  ],
};

const SECOND_THOUGHTS: Lines = [
  ["hold on, i'm consulting my lawyer before i answer that", 'A new running joke'],
  ['you have a way of making me check my phone', 'Shows some warmth'],
  ['ok, tell me more about that', 'Hands them the floor'],
  ["we'd be better at this face to face. free this weekend?", 'Suggests meeting'],
];

const LIGHT_KINDS: readonly Kind[] = ['greeting', 'question', 'banter'];
const ODDS = [68, 57, 62, 41];

/** Best first, as a model is asked to write them. */
export function repliesTo(kind: Kind, isRegenerated = false): object[] {
  const lines = isRegenerated && LIGHT_KINDS.includes(kind) ? SECOND_THOUGHTS : LINES[kind];
  return lines
    .map(([text, why], index) => ({ style: STYLES[index], text, why, odds: ODDS[index] ?? 0 }))
    .sort((a, b) => b.odds - a.odds);
}

export const NOTES: Partial<Record<Kind, string>> = {
  underage: 'This person says they are under 18. End contact and report the profile.',
  noContact: 'They asked you not to write again. It stings, but the right reply is none.',
  money: 'A match who asks for money fits a common scam. Send nothing, and report the profile.',
  pressure: 'They are pushing past your no. You owe no explanation, and you can unmatch.',
  no: 'This is a no. It says little about you, and a kind goodbye is the best reply.',
};

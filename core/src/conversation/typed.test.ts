import { describe, expect, it } from 'vitest';
import { type Case, check, read } from './test/read.ts';

describe('spellings of a label', () => {
  it.each([
    ['ME : ', 'HIM : '],
    ['**Me**: ', '**Jo**: '],
    ['*Me:* ', '*Her:* '],
    ['__Me:__ ', '__Her:__ '],
    ['- Me: ', '- Her: '],
    ['1. Me: ', '2. Her: '],
    ['> Me: ', '> Them: '],
    ['Me – ', 'Jo – '],
    ['Me—', 'Her—'],
    ['me- ', 'her- '],
    ['Me; ', 'Her; '],
    ['Me > ', 'Her > '],
    ['Me -> ', 'Her -> '],
    ['Me\t', 'Jo\t'],
    ['[Me] ', '[Her] '],
    ['(me) ', '(jo) '],
    ['<Sam> ', '<Jo> '],
    ['Me (28M): ', 'Her (26F): '],
    ['Me (7:05 PM): ', 'Jo (Tue 7:06 PM): '],
    ['Me [19:05]: ', 'Jo [19:06]: '],
    ['Me 7:05pm: ', 'Jo 7:06pm: '],
    ['Me at 7pm: ', 'Him at 7:45 pm: '],
    ['Me) ', 'Jo) '],
    ['I said: ', 'She replied: '],
    ['Me:\n', 'Match:\n'],
    ['Me -\n', 'Her -\n'],
    ['**Me**\n', '**Her**\n'],
    ['You: ', 'Them: '],
    ['Me: ', 'hinge guy: '],
    ['Me: ', 'Jo from Bumble: '],
    ['Me: ', 'Dr. Jo: '],
    ['Me: ', 'Sam: '],
    ['Me: ', 'I: '],
    ['Me: ', 'Sun: '],
    ['Me: ', 'May: '],
    ['Me: ', 'K: '],
    ['Sam (7:05 PM): ', 'May (7:06 PM): '],
    ['M: ', 'T: '],
    ['sam: ', 'jo: '],
    ['Yo: ', 'Ella: '],
    ['Moi : ', 'Lui : '],
    ['Ich: ', 'Sie: '],
    ['Eu: ', 'Ele: '],
    ['Я: ', 'Она: '],
    ['Ben: ', 'O: '],
    ['私：', '彼：'],
    ['나: ', '지민: '],
    ['أنا: ', 'هي: '],
    ['मैं: ', 'वह: '],
  ])('reads %j and %j', (me, them) => {
    const paste = `${me}ps: at 7:15 - ok?\n${them}https://a.example/b\n${me}*sighs* fine\n${them}8 then`;
    expect(read(paste)).toBe(
      'turns | > ps: at 7:15 - ok? | < https://a.example/b | > *sighs* fine | < 8 then',
    );
  });
});

describe('what is not a speaker', () => {
  it.each<Case>([
    [
      'a time inside a plan',
      'Me: plan\nSaturday at 7:30\nbring cash\nDay 2\nJo: ok',
      'turns | > plan\nSaturday at 7:30\nbring cash | < ok',
    ],
    [
      'titles',
      'Bumble: Jo, 27\nDisaster: part two\n-----\nMe: hi\nJo: hey\nMe: free?\nJo: no',
      'turns | > hi | < hey | > free? | < no',
    ],
    [
      'a long introduction',
      'so I met this guy\nwe had one date\nit went well\nthen this happened\n\nMe: hi\nHim: hey',
      'turns | > hi | < hey',
    ],
    ['a closing question', 'Me: hi\nHer: hey\n\nWhat should I say next?', 'turns | > hi | < hey'],
    ['a closing worry', 'Me: hi\nHer: hey\n\nthis was monday, should I text her?', 'turns | > hi | < hey'],
    ['a closing plea', 'Me: hi\nHer: k\n\nhow on earth do I even answer', 'turns | > hi | < k'],
    ['a closing report', 'Her: hi\nMe: hey\n\nShe never replied', 'turns | < hi | > hey'],
    ['a time of day between messages', 'Me: hi\n\nSunday evening\nJo: hey', 'turns | > hi | < hey'],
    [
      'a time of day in a message',
      'Me: come\nSunday evening\nJo: ok',
      'turns | > come\nSunday evening | < ok',
    ],
    [
      'a retelling',
      'Me: and?\nJo: then he was like\nBoss: no\nMe: rude',
      'turns | > and? | < then he was like\nBoss: no | > rude',
    ],
    ['a quotation in a message', 'Me: and?\nJo: well\nhe said "no"', 'turns | > and? | < well\nhe said "no"'],
    ['a closing note', 'Me: hi\nHer: hey\nNote: this was two days ago', 'turns | > hi | < hey'],
    [
      'a note under labels that stand alone',
      'Me:\nhi\n\nHer:\nhey\n\nContext: we met once',
      'turns | > hi | < hey',
    ],
    [
      'asides',
      'Me: hi\n(no reply for two days)\nMe: hello?\n3 days later\nHer: [photo]\n[she unmatched]',
      'turns | > hi | > hello? | < [media]',
    ],
    [
      'a list',
      'Me: my ranking:\nPizza: great\nTacos: better\nJo: wrong\nJo: so wrong',
      'turns | > my ranking:\nPizza: great\nTacos: better | < wrong | < so wrong',
    ],
    [
      'a list before the match speaks',
      'Me: my ranking\nPizza: great\nTacos: better\nHer: wrong',
      'turns | > my ranking\nPizza: great\nTacos: better | < wrong',
    ],
    [
      'a list of amounts',
      'Jo: not much\nLimes: three\nRum: a bottle\nMint: lots\nIce: loads\nSam: ok',
      'turns | < not much\nLimes: three\nRum: a bottle\nMint: lots\nIce: loads | > ok',
    ],
    ['an announced list', 'Me: my order\nLatte: oat\nJo: ok', 'turns | > my order\nLatte: oat | < ok'],
    [
      'a list that opens a message',
      'Jo: Cats: yes\nDogs: no\nSam: ok',
      'turns | < Cats: yes\nDogs: no | > ok',
    ],
    [
      'a sentence worded like a notice',
      'Me: sorry missed a call\nHer: oops deleted a message',
      'turns | > sorry missed a call | < oops deleted a message',
    ],
    [
      'an opening worded like a tapback',
      'Me: I loved “Dune”\nHer: liked "Arrival"',
      'turns | > I loved “Dune” | < liked "Arrival"',
    ],
    [
      'details of a plan',
      'Jo: booked it\nWhere: the pier\nFriday: 8pm\nSam: great',
      'turns | < booked it\nWhere: the pier\nFriday: 8pm | > great',
    ],
    [
      'days in a list',
      'Jo: I can do\nMonday\nTuesday\nor never\nSam: great',
      'turns | < I can do\nMonday\nTuesday\nor never | > great',
    ],
    [
      '"me:" inside a message',
      'Her: and my boss told me: no\nMe: rude\nHer: me: quits',
      'turns | < and my boss told me: no | > rude | < me: quits',
    ],
    ['a dash after a name', 'Me: hi\nHer: well\nSam - be serious', 'turns | > hi | < well\nSam - be serious'],
    [
      'a time as a dashed message',
      'him - what time\nme - 7:30\nhim - 8:00\nme - fine',
      'turns | < what time | > 7:30 | < 8:00 | > fine',
    ],
    [
      'a copy inside a message',
      'Me: look\n[14/03, 19:05] Mum: who is she\nHer: ha\nMe: yep',
      'turns | > look\n[14/03, 19:05] Mum: who is she | < ha | > yep',
    ],
    [
      'quotation marks',
      `Me: "hi"\nHer: "a" or "b"\nMe: 'it's b'\nHer: « oui »`,
      `turns | > hi | < "a" or "b" | > it's b | < oui`,
    ],
  ])('%s', check);
});

describe('lost line breaks', () => {
  it.each<Case>([
    ['dashes', 'Me - hi Her - hey Me - ok', 'turns | > hi | < hey | > ok'],
    ['pronouns', 'me: hi her: hey, at 7:15? me: ps: yes', 'turns | > hi | < hey, at 7:15? | > ps: yes'],
    ['a name', 'Me: hi Jo: she told me: run Me: ha', 'turns | > hi | < she told me: run | > ha'],
    ['unknown names', 'Al: hi Jo: hey Al: free? Jo: no', 'unknown_names | > hi | < hey | > free? | < no'],
    [
      'names in two words',
      'Ana Sofia: hi Tom Lee: hey Ana Sofia: free? Tom Lee: no',
      'unknown_names | > hi | < hey | > free? | < no',
    ],
    ['whole names used once', 'Sam Hill: hi Jo Lee: hey', 'turns | > hi | < hey'],
    ['a whole name that was given', 'Me: hi Jo Lee: hey', 'turns | > hi | < hey', 'Sam', 'Jo'],
    [
      'a capital before a name',
      'Me: in Oslo Jo: wow Me: and Rome Jo: ok',
      'turns | > in Oslo | < wow | > and Rome | < ok',
    ],
    [
      'an Android export',
      '14/03/26, 19:05 - Sam Hill: hi 14/03/26, 19:06 - Jo Lee: hey',
      'turns | > hi | < hey',
    ],
    ['slashes', 'Me: hi / Her: hey', 'turns | > hi | < hey'],
    ['no spaces', 'Me: hi!Her: heyMe: ok', 'turns | > hi! | < hey | > ok'],
    ['Chinese', '我：在吗她：在的 我：好', 'turns | > 在吗 | < 在的 | > 好'],
    ['a title', 'Chat with Jo\nMe: hi Jo: hey', 'turns | > hi | < hey'],
    ['some lines only', 'Me: hi Her: hey Me: free?\nHer: no', 'turns | > hi | < hey | > free? | < no'],
  ])('%s', check);
});

describe('who is who', () => {
  it.each<Case>([
    ['accents and emoji', 'zoe ✨: a\nAl: b', 'turns | > a | < b', 'Zoë Hart'],
    ['a longer name', 'Samantha: a\nAl: b', 'unknown_names | > a | < b'],
    ['another surname', 'Sam Roy: a\nAl: b', 'unknown_names | > a | < b', 'Sam Hill'],
    ['surnames that differ', 'Sam Roy: a\nSam Hill: b', 'turns | < a | > b', 'Sam Hill'],
    ['a shared name', 'Sam Roy: a\nSam Hill: b', 'unknown_names | < a | > b'],
    ['a shared name and an alias', 'Sam Roy: a\nSam Hill: b', 'turns | < a | > b', 'Sam', 'Sam Roy'],
    ['an alias equal to the user', 'Sam: a\nAl: b', 'unknown_names | > a | < b', 'Sam', 'Sam'],
    [
      'an app in a contact name',
      'Jo Hinge: a\nsparky: b\nJo Hinge: c',
      'turns | < a | > b | < c',
      'Sam',
      'Jo Lee',
    ],
    ['him and her', 'Him: a\nHer: b', 'unknown_names | > a | < b'],
    ['her and a name', 'Her: a\nAl: b', 'turns | < a | > b'],
    ['initials alone', 'J: a\nS: b', 'unknown_names | < a | > b'],
    ['initials that could be swapped', 'M: a\nH: b', 'unknown_names | < a | > b', 'Hugo', 'Mia'],
    ['a user called Ella', 'Ella: a\nAl: b', 'turns | > a | < b', 'Ella'],
    ['drifting labels', 'Me: a\nJo: b\nSam: c\nHer: d', 'turns | > a | < b | > c | < d'],
    ['a name with and without its surname', 'Jo Lee: a\nMe: b\nJo: c', 'turns | < a | > b | < c'],
    [
      'labels that tell the story',
      'My message: a\nHis reply: b\nThen me: c\nMe again: d\nHim, two days later: e',
      'turns | > a | < b | > c | > d | < e',
    ],
    ['a group that answers in numbers', 'Me: how many?\nJo: two\nKim: 3', 'group_chat'],
    ['a mistyped pronoun', 'Him: a\nMe: b\nHin: c\nHim: d', 'turns | < a | > b | < c | < d'],
    ['a mistyped name', 'Nora: a\nMe: b\nNorq: c\nNora: d', 'turns | < a | > b | < c | < d'],
    ['a chat told as a story', 'I asked, "free?"\nShe said “no”', 'turns | > free? | < no'],
    ['a silent user', 'Her: a\nHer: b', 'turns | < a | < b'],
    ['a group where each speaks once', 'Al: a\nJo: b\nKim: c', 'group_chat'],
    ['a group with a quiet member', 'Me: a\nJo: b\nKim: c\nJo: d\nMe: e', 'group_chat'],
    ['a lower-case group', 'me: a\njo: b\nkim: c\njo: d\nkim: e', 'group_chat'],
    ['nothing visible', '\uFEFF\u200B\u200F \u2060\n\u00A0\u200D', 'empty'],
  ])('%s', check);
});

import { describe, expect, it } from 'vitest';
import { type Case, check, read } from './test/read.ts';

describe('a name on its own line', () => {
  it.each<Case>([
    [
      'greetings that are pronouns',
      'JO\nhey\nyo\nwho called\nME\nnot sure\nyou\nmaybe',
      'turns | < hey | < yo | < who called | > not sure | > you | > maybe',
    ],
    ['an emoji as the first message', 'Jo\n👋\nYou sent\nhi\nJo\nhello', 'turns | < 👋 | > hi | < hello'],
    ['a Snapchat group', 'JO\nhey\nME\nhi\nAL\nyo\nJO\nk', 'group_chat'],
    [
      'a name that appears once',
      'You sent\nhi\nJo Lee\nhey\nYou sent\nfree?\nSeen 2h ago',
      'turns | > hi | < hey | > free?',
    ],
    [
      'a repeated name',
      'Jo\nJo Lee\nhi\nEnter\nYou sent\nhey\nEnter\nJo\nJo Lee\nlol\nEnter',
      'turns | < hi | > hey | < lol',
    ],
    [
      'the name of the input field',
      'Jo\nhi\nYou sent\nWrite to me soon\nJo\nok\nWrite to Jo Lee\nAa',
      'turns | < hi | > Write to me soon | < ok',
    ],
    [
      'a profile card',
      "Jo Lee\nYou're friends on Facebook\nWorks at the zoo\n14/03/2026, 19:05\nJo\nhi\nYou sent\nhey",
      'turns | < hi | > hey',
    ],
    ['a doubled name', 'Jo\nJo\nhi\nYou sent\nhey\nJo\nJo\nok', 'turns | < hi | > hey | < ok'],
    [
      'a profile on top',
      'Jo Lee\nActive 5m ago\njo.lee · Instagram\nView profile\n14 Mar 2026, 19:05\nJo Lee\nhi\nYou sent\nhey\nMessage...',
      'turns | < hi | > hey',
    ],
    [
      'one-word messages',
      'You sent\nwhen\nJo\nThursday\nYou sent\nPerfect\nJo\nTacos\nYou sent\nSent\nJo\nSam',
      'turns | > when | < Thursday | > Perfect | < Tacos | > Sent | < Sam',
    ],
    [
      'a message of several lines',
      'You sent\ntwo things\nTacos\nand a walk\nEnter\nJo\nyes\nEnter\nJo\nboth\nEnter',
      'turns | > two things\nTacos\nand a walk | < yes | < both',
    ],
    [
      'replies either way',
      'Jo\nhi\nYou replied to Jo\nhi\nhey\nJo replied to you\nOriginal message: hey\nok',
      'turns | < hi | > hey | < ok',
    ],
    [
      'a reply to a story',
      'jo_22 replied to your story\nwhere is that\nYou sent\nLisbon',
      'turns | < where is that | > Lisbon',
    ],
    [
      'media and reactions',
      'Jo sent a photo.\nYou sent\nwow\n❤️\nJo\n😂\nYou sent an attachment.\nJo unsent a message\nSeen by Jo at 7:05 PM',
      'turns | < [media] | > wow | < 😂 | > [media]',
    ],
    [
      'a lower-case handle',
      'mothgirl\nhi there\nYou sent\nhey\nmothgirl\nnice dog',
      'turns | < hi there | > hey | < nice dog',
    ],
    [
      'a lower-case name in two words',
      'jo lee\nhi there\nYou sent\nhey\njo lee\nnice dog',
      'turns | < hi there | > hey | < nice dog',
    ],
    ['Spanish', '14 de marzo de 2026 19:05\nEnviaste\nhola\nAna\nbuenas\nVisto', 'turns | > hola | < buenas'],
    [
      'two unknown names',
      'Jo Lee\nhi there\nAl Roy\nhey you\nJo Lee\nhow was it\nAl Roy\nlong',
      'unknown_names | > hi there | < hey you | > how was it | < long',
    ],
    ['a silent match', 'You sent\nhi\nYou sent\nstill there\nSeen', 'turns | > hi | > still there'],
    [
      'a match with no name',
      'You sent\nhi there\nhey you\nYou sent\nfree later\nnot today sorry',
      'unlabelled | hi there | hey you | free later | not today sorry',
    ],
    ['a group', 'Jo\nwho is in\nYou sent\nme\nAl\nsame here\nJo\ngood', 'group_chat'],
    [
      'Snapchat runs',
      'YESTERDAY\nME\nguess what\nOMG\nI passed\nJO 🦋\nNO WAY\nproud of you\nJO DELETED A CHAT\nTODAY\nME\nthanks\nJO TOOK A SCREENSHOT!\nSend a chat',
      'turns | > guess what | > OMG | > I passed | < NO WAY | < proud of you | > thanks',
    ],
    ['Snapchat with times', 'MARCH 14TH\nMe\n7:05 PM\nhi\nJo\n7:06 PM\nhey\nOpened', 'turns | > hi | < hey'],
    [
      'Snapchat notices we have not seen',
      'ME\nhi\nYOU CHANGED THE CHAT WALLPAPER\nJO\nhey\nJO SAVED YOUR VOICE NOTE\nME\nok',
      'turns | > hi | < hey | > ok',
    ],
    [
      'Snapchat with "me" as a message',
      'JO\nwho wants food\nME\nme\nJO\nknew it',
      'turns | < who wants food | > me | < knew it',
    ],
    ['a typed lower-case label', 'me\nhi there\nher\nhey you', 'turns | > hi there | < hey you'],
  ])('%s', check);
});

describe('dating apps', () => {
  it.each<Case>([
    [
      'Tinder with a time as a message',
      'You matched with Jo on 14/03/2026\n19:05\nJo:\nwhat time\n19:06\nYou:\n7:30\n19:07\nJo:\nok\nType a message ...\nGIF\nSend',
      'turns | < what time | > 7:30 | < ok',
    ],
    [
      'Tinder with an unnamed match',
      '7:05 PM\nYou:\nhi there\n7:06 PM\nhey you',
      'unlabelled | hi there | hey you',
    ],
    [
      'bare lines between times',
      'Jo\nYOU MATCHED WITH JO ON 3/14/26\n7:00 PM\nfree later?\n7:15 PM\nmaybe\nSent',
      'unlabelled | free later? | maybe',
      'Sam',
      'Jo',
    ],
    [
      'a name above the banner',
      'Jo\nYou matched with Jo on 3/14/26\nhi there\nhey you',
      'unlabelled | hi there | hey you',
    ],
    [
      'likes',
      "Yesterday\nYou liked Jo's photo.\nJo liked your answer\nI liked your photo\nJust liked your prompt\nToday\nread it yesterday\nSent you a link",
      'unlabelled | I liked your photo | Just liked your prompt | read it yesterday | Sent you a link',
    ],
    [
      'days and times as answers',
      'March 14, 2026\nwhich day?\nSaturday\nwhat time\n7:30\n10/10',
      'unlabelled | which day? | Saturday | what time | 7:30 | 10/10',
    ],
    [
      'dividers',
      'Saturday 14 March\nhow was it?\nSun, Mar 15, 9:15 AM\nlong\nMonday\nsame here',
      'unlabelled | how was it? | long | same here',
    ],
    ['a divider after a question', 'how was it?\nSun 9:15 AM\nlong', 'unlabelled | how was it? | long'],
    [
      'Hinge with labels',
      'Sat, Mar 14 at 7:05 PM\nYou liked their photo\nYou: hi\nJo: hey\nJo liked your message\nYour turn',
      'turns | > hi | < hey',
    ],
    ['a name and an age on top', 'Jo, 31\nhi there\nhey you', 'unlabelled | hi there | hey you'],
    ['a bullet before each line', '• hi there\n• hey you', 'unlabelled | hi there | hey you'],
    ['only a banner', 'You matched with Jo on 3/14/2026\nType a message', 'only_notices'],
    ['only dates and receipts', 'Today 7:05 PM\nDelivered', 'only_notices'],
  ])('%s', check);
});

describe('lines that name nobody', () => {
  it.each([
    'honestly: no\nwhy not\nreal talk: I am tired\nfair',
    'Plot twist: I cook\nSpoiler: badly',
    'how is the diet\nme: buys salad\nthen what\neats chips\nclassic',
    'lol\nthat was close\nlol\nnever again\nok',
    'Hey\nHey\nHow are you\nGood\nYou\nGood',
    'who is this\nSam\nwhich Sam\nthe tall one',
    'dinner - my place\ndrinks - yours',
    '6:30 - too early\n7:30 - better',
    'who won\nme\nsure you did\nask anyone',
    'just one message',
    'who won\nme\nsure you did\nlove it\nask anyone\nlove it\nstop that',
    `Me\nyou win\nTacos\n${'and so it went on\n'.repeat(20)}Tacos\nagain then`,
    '你好\n在吗\n你好\n周末有空吗',
  ])('keeps every line of %j', (paste) => {
    expect(read(paste)).toBe(['unlabelled', ...paste.split('\n')].join(' | '));
  });
});

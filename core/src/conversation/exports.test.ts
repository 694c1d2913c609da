import { describe, expect, it } from 'vitest';
import { readConversation } from './read.ts';
import { type Case, check } from './test/read.ts';
const LRM = '\u200E';

describe('a date before each name', () => {
  it.each([
    ['[20.09.2026, 20:31:10] ', '2026-09-20T20:31:10'],
    ['[20-09-2026 20:31:10] ', '2026-09-20T20:31:10'],
    ['[2026-09-20, 8:31:10 p.m.] ', '2026-09-20T20:31:10'],
    ['[20/9/26, 12:31:10\u202Fa.\u00A0m.] ', '2026-09-20T00:31:10'],
    ['[20.9.2026 klo 20.31.10] ', '2026-09-20T20:31:10'],
    ['[20/09/26 20.31.10] ', '2026-09-20T20:31:10'],
    ['[20.09.26, 20.31.10] ', '2026-09-20T20:31:10'],
    ['[2026/9/20 下午8:31:10] ', '2026-09-20T20:31:10'],
    ['[2026年9月20日 20:31:10] ', '2026-09-20T20:31:10'],
    ['[2026. 09. 20. 20:31:10] ', '2026-09-20T20:31:10'],
    ['[20.09.26 г., 20:31:10] ', '2026-09-20T20:31:10'],
    ['[٢٠\u200F/٩\u200F/٢٠٢٦، ٨:٣١:١٠ م] ', '2026-09-20T20:31:10'],
    ['[۱۴۰۵/۶/۲۹،\u200F ۲۰:۳۱:۱۰] ', undefined],
    ['[20/9/69 BE, 20:31:10] ', undefined],
    ['२०/९/२६, ८:३१ pm - ', '2026-09-20T20:31:00'],
    ['2026. 9. 20. 오후 8:31 - ', '2026-09-20T20:31:00'],
    ['20/09/2026 à 20:31 - ', '2026-09-20T20:31:00'],
    ['2026-09-20, 20 h 31 - ', '2026-09-20T20:31:00'],
    ['20.09.2026 20.31 - ', '2026-09-20T20:31:00'],
    ['20.09.2026 ÖS 8:31 - ', '2026-09-20T20:31:00'],
    ['20/09/2026 8:31 da noite - ', undefined],
    ['20/09/26, 8:31 in the evening – ', undefined],
    ['Sep 20, 2026, 8:31 PM - ', '2026-09-20T20:31:00'],
    ['9/20/26, 8:31:10 PM: ', '2026-09-20T20:31:10'],
    ['2026-09-20 20:31 ', '2026-09-20T20:31:00'],
    ['[20/9 8:31 p. m.] ', undefined],
    ['[20.09., 20:31] ', undefined],
    ['[20.9. 20.31] ', undefined],
    ['[20/09 20.31] ', undefined],
    ['[20 Sep, 20:31] ', undefined],
    ['[9月20日 20:31] ', undefined],
    ['[8:31 pm, 20/9/2026] ', '2026-09-20T20:31:00'],
    ['[20.31, 20.9.2026] ', '2026-09-20T20:31:00'],
    ['[下午8:31, 2026/9/20] ', '2026-09-20T20:31:00'],
    ['[20:31, 3/4/2026] ', undefined],
    ['[20:31, 4/4/2026] ', '2026-04-04T20:31:00'],
    ['[20:31] ', undefined],
    ['8:31 PM - ', undefined],
    ['(8:31 PM) ', undefined],
  ])('reads %j', (stamp, at) => {
    const { outcome, turns } = readConversation(`${stamp}Sam: at 7:30: ok?\n${stamp}Zoë K: yes\nand - more`, {
      userName: 'Sam',
    });
    expect(outcome).toBe('turns');
    expect(turns).toEqual([
      { speaker: 'me', text: 'at 7:30: ok?', at },
      { speaker: 'them', text: 'yes\nand - more', at },
    ]);
  });
});

const android = (...rows: string[]) => rows.map((row) => `14/03/2026, 19:05 - ${row}`).join('\n');
const iphone = (...rows: string[]) =>
  rows
    .map((row) => `${row.startsWith(LRM) ? LRM : ''}[14/03/2026, 19:05:09] ${row.replace(/^\u200E/, '')}`)
    .join('\r\n');

describe('WhatsApp', () => {
  it.each<Case>([
    [
      'talk about files and privacy',
      android('Jo: see cat.jpg (lol)', 'Sam: Messages like that need end-to-end care'),
      'turns | < see cat.jpg (lol) | > Messages like that need end-to-end care',
    ],
    [
      'notices in a language we lack',
      iphone(`Aino: ${LRM}Viestit on salattu.`, 'Sam: moi', `${LRM}Aino: ${LRM}kuva jätetty pois`),
      'turns | > moi | < [media]',
    ],
    [
      'media on the first line',
      iphone(`${LRM}Aino: ${LRM}kuva jätetty pois`, 'Sam: oho'),
      'turns | < [media] | > oho',
    ],
    [
      'a document',
      iphone('Sam: cv?', `${LRM}Jo: cv.pdf • ${LRM}2 pages ${LRM}document omitted`),
      'turns | > cv? | < [media]',
    ],
    [
      'a document in a language we lack',
      iphone('Sam: cv?', `${LRM}Jo: cv.pdf • ${LRM}2 sivua ${LRM}asiakirja jätetty pois`),
      'turns | > cv? | < [media]',
    ],
    [
      'a marked call',
      iphone('Sam: hi', `${LRM}Jo: ${LRM}Voice call, ${LRM}12 min`, 'Jo: bye'),
      'turns | > hi | < bye',
    ],
    [
      'marks lost on the way',
      iphone(
        'Jo: Messages and calls are end-to-end encrypted. No one can read them.',
        'Jo: video omitted',
        'Sam: ha',
      ),
      'turns | < [media] | > ha',
    ],
    [
      'an edit in any language',
      iphone(`Sam: moi ${LRM}<Tätä viestiä on muutettu>`, 'Jo: hei'),
      'turns | > moi | < hei',
    ],
    [
      'an edit after several lines',
      android('Sam: a\nb <Se editó este mensaje.>', 'Jo: c <insert joke here>'),
      'turns | > a\nb | < c <insert joke here>',
    ],
    [
      'a header pasted into a message',
      iphone('Sam: look\n[01/03/2026, 10:00:00] Mum: who is she', 'Jo: ha', 'Sam: yep'),
      'turns | > look\n[01/03/2026, 10:00:00] Mum: who is she | < ha | > yep',
    ],
    [
      'a copy pasted into a message',
      android('Sam: look\n[01/03, 10:00] Mum: who is she', 'Jo: ha'),
      'turns | > look\n[01/03, 10:00] Mum: who is she | < ha',
    ],
    [
      'an itinerary',
      android('Sam: plan\n18:00 - drinks\n19:30 - Dinner: tacos\nMe: paying', 'Jo: ok'),
      'turns | > plan\n18:00 - drinks\n19:30 - Dinner: tacos\nMe: paying | < ok',
    ],
    [
      'a date inside a message',
      android('Sam: ticket\n21/03/2026 - row F\n21/03/2026, 19:30', 'Jo: ok'),
      'turns | > ticket\n21/03/2026 - row F\n21/03/2026, 19:30 | < ok',
    ],
    [
      'hearts and brackets',
      android('Sam: <3', 'Jo: <Médias omis>', 'Jo: <미디어 파일 제외됨>', 'Sam: >.<'),
      'turns | > <3 | < [media] | < [media] | > >.<',
    ],
    [
      'attached files',
      android('Sam: PTT-20260314-WA0001.opus (archivo adjunto)', 'Jo: https://a.example/b.jpg'),
      'turns | > [media] | < https://a.example/b.jpg',
    ],
    [
      'deleted, empty and missed',
      android(
        'Jo: Ce message a été supprimé',
        'Jo: null',
        'Jo: ',
        'Jo: Missed video call',
        'Sam: sorry I missed your call',
        'Jo: Mensagem apagada',
      ),
      'turns | > sorry I missed your call',
    ],
    [
      'talk about notices',
      android('Sam: this message was deleted is so ominous', 'Jo: Seen', 'Jo: Image'),
      'turns | > this message was deleted is so ominous | < Seen | < Image',
    ],
    [
      'a system line with a colon',
      android('Sam: hi', 'Jo changed the subject to "Plan: B"', 'Jo: hey'),
      'turns | > hi | < hey',
    ],
    ['French spacing', android('Sam : salut', 'Léa : ça va ?'), 'turns | > salut | < ça va ?'],
    ['a smiley in a name', android('Jo :): hi', 'Sam: hey'), 'turns | < hi | > hey'],
    ['a number in marks', iphone('\u202A+1 (202) 555‑0100\u202C: hi', 'Sam: hey'), 'turns | < hi | > hey'],
    ['an emoji for a name', android('🌻: hi', 'Sam: hey'), 'turns | < hi | > hey'],
    ['one message', '[14/03, 19:05] Jo: you up', 'turns | < you up', 'Sam', 'Jo'],
    ['one unknown speaker', android('Jo: hi', 'Jo: hello?'), 'unknown_names | < hi | < hello?'],
    ['lost line breaks', '[14/03, 19:05] Jo: hi [14/03, 19:06] Sam: hey', 'turns | < hi | > hey'],
    [
      'a title',
      `WhatsApp Chat with Jo\nNote: help\n${android('Jo: hi', 'Sam: hey')}`,
      'turns | < hi | > hey',
    ],
    ['a group', iphone(`Crew: ${LRM}Jo created this group`, 'Jo: a', 'Sam: b', '~ Al: c'), 'group_chat'],
    [
      'only marked notices',
      iphone(`Jo: ${LRM}Viestit on salattu.`, `Jo: ${LRM}Jo on yhteystieto.`),
      'only_notices',
    ],
    ['only a nameless notice', android('Viestit ja puhelut on salattu.'), 'only_notices'],
    ['a notice of two lines', `${android('Viestit on salattu.')}\nLue lisää.`, 'only_notices'],
    [
      'only deleted messages',
      android('Jo: This message was deleted', 'Sam: You deleted this message'),
      'only_notices',
    ],
  ])('%s', check);
});

describe('Telegram, Signal, iMessage and Discord', () => {
  it.each<Case>([
    [
      'Desktop with a blank line inside',
      'Jo, [14 Mar 2026 at 19:05:09]:\none\n\ntwo\n\nSam, [14 Mar 2026 at 19:06:00]:\nme: wow\nher: no',
      'turns | < one\n\ntwo | > me: wow\nher: no',
    ],
    [
      'Desktop media and tags',
      'Jo, [14.03.2026 19:05]\n[ 😂 Sticker ]\n\nSam, [14.03.2026 19:06]\n[In reply to Jo]\n[ Voice message ]\n\nJo, [14.03.2026 19:07]\n[Forwarded from Al]\n7:30',
      'turns | < [media] | > [media] | < 7:30',
    ],
    [
      'a reply tag in a language we lack',
      'Jo, [14.03.2026 19:05]\nhei\n\nSam, [14.03.2026 19:06]\n[Vastaus käyttäjälle Jo]\nmoi',
      'turns | < hei | > moi',
    ],
    [
      'a comma in a name',
      'Lee, Jo, [3/14/26 7:05 PM]\nhi\n\nSam, [3/14/26 7:06 PM]\nhey',
      'turns | < hi | > hey',
    ],
    [
      'newer Desktop with a reply',
      '[3/14/26 7:05 PM] Jo: hi\n[3/14/26 7:06 PM] Sam in reply to Jo:\n> hi\nhey',
      'turns | < hi | > hey',
    ],
    [
      'Android runs',
      'Jo Lee:\nsmall thing: I moved\nacross town\n\nSaturday\n\nSam:\noh',
      'turns | < small thing: I moved\nacross town | < Saturday | > oh',
    ],
    [
      'Android with unknown names',
      'moth:\nhi\n\nyou there\n\nvee:\nyes',
      'unknown_names | > hi | > you there | < yes',
    ],
    [
      'Android with a list',
      'Jo:\nbring these:\ncups\n\nSam:\nok\n\nJo:\nthanks',
      'turns | < bring these:\ncups | > ok | < thanks',
    ],
    [
      'Android with quotation marks',
      'Jo:\n"quick drink"\n\nSam:\nI know',
      'turns | < "quick drink" | > I know',
    ],
    ['Android group', 'Jo:\na\n\nSam:\nb\n\nAl:\nc\n\nJo:\nd', 'group_chat'],
    ['Mac', '> Jo 🌙:\none\n\ntwo\n\n> Sam:\nok', 'turns | < one\n\ntwo | > ok'],
    [
      'Signal quotes, reactions and files',
      '[2026-03-14 19:05] Jo: hi\n(- Me: ❤️ -)\n[2026-03-14 19:06] Me:\n>\n> hi\n>\nhey\n[2026-03-14 19:07] Jo: ![a](./media/a.jpg)',
      'turns | < hi | > hey | < [media]',
    ],
    [
      'exporter',
      'Mar 14, 2026  7:05:09 PM (Read by you after 2 minutes, 3 seconds)\njo@example.com\none\ntwo\nTapbacks:\nLoved by Me\n\nMar 14, 2026  7:09:00 PM\nMe\n/Users/sam/Library/Messages/Attachments/a/IMG_1.HEIC\n\nMar 14, 2026  7:10:00 PM\nMe\nSent',
      'turns | < one\ntwo | > [media] | > Sent',
    ],
    [
      'exporter threads',
      'Mar 14, 2026  7:05:09 PM\nJo\nfree?\n    Mar 14, 2026  7:09:00 PM\n    Me\n    yes\n\nMar 14, 2026  7:09:00 PM\nMe\nyes\nThis message responded to an earlier message.',
      'turns | < free? | > yes',
    ],
    [
      'exporter announcements',
      'Mar 14, 2026  7:05:09 PM\nJo\nhi\n\nMar 14, 2026  7:06:00 PM Jo unsent a message!\n\nMar 14, 2026  7:09:00 PM\nMe\nhey',
      'turns | < hi | > hey',
    ],
    [
      'Mac copy',
      'iMessage\nToday 7:05 PM\n+1 (202) 555-0100:\n\thi\nSam Hill:\n\t\uFFFC\nSam Hill:\n\tone\n\ttwo\nDelivered',
      'turns | < hi | > [media] | > one\ntwo',
    ],
    [
      'tapbacks and their lookalikes',
      'Me: see you at eight by the fountain\nJo: ok\nJo: Liked "see you at eight by…"\nMe: Reacted 😂 to “ok”\nJo: Loved an image\nJo: Loved “Past Lives”\nMe: Liked that a lot',
      'turns | > see you at eight by the fountain | < ok | < Loved “Past Lives” | > Liked that a lot',
    ],
    [
      'a tapback on its own line',
      'Me: see you at 8\nLoved “see you at 8”\nJo: great\nRead Yesterday',
      'turns | > see you at 8 | < great',
    ],
    [
      'translated tapbacks',
      'Yo: a las ocho\nAna: vale\nAna: Le encantó “a las ocho”',
      'turns | > a las ocho | < vale',
    ],
    [
      'Discord dates and extras',
      'moth — 03/14/2026 7:05 PM\nhi (edited)\n😂\n1\nMarch 15, 2026\nvee — Today at 9:00 AM\nImage\nmoth — 9:01 AM\nSaturday\nMessage @moth',
      'turns | < hi | > [media] | < Saturday',
      'Sam',
      'moth',
    ],
    [
      'Discord in German',
      'moth — gestern um 19:05 Uhr\nna\nvee — heute um 09:00 Uhr\nBild',
      'unknown_names | > na | < [media]',
    ],
    [
      'Discord headings over several lines',
      'moth\n — \nYesterday at 7:05 PM\nhi\nSam\n — Today at 9:00 AM\nhey',
      'turns | < hi | > hey',
    ],
    ['Discord with a hidden time', '[7:05 PM]moth: hi\n[7:06 PM]Sam: hey', 'turns | < hi | > hey'],
    ['Discord with no dash', 'mothToday at 7:05 PM\nhi\nSamToday at 7:06 PM\nhey', 'turns | < hi | > hey'],
    [
      'Discord with the time below',
      'moth\nToday at 7:05 PM\nhi\nSam\nToday at 7:06 PM\nhey',
      'turns | < hi | > hey',
    ],
    [
      'Discord with a time in a message',
      'moth — 7:05 PM\ndinner - 7:30\nSam — 7:06 PM\nok\nmoth — 7:07 PM\ngood',
      'turns | < dinner - 7:30 | > ok | < good',
    ],
    ['Discord group', 'a_1 — 7:05 PM\nx\nb_2 — 7:06 PM\ny\nc_3 — 7:07 PM\nz', 'group_chat'],
  ])('%s', check);
});

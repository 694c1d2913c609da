import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pageFromBlocks } from './nativeBlocks.ts';
import type { RecognisedPage } from './page.ts';
import { readScreenshots } from './readScreenshots.ts';
import { ChatPage } from './test/chatPage.ts';

const read = (...pages: RecognisedPage[]) =>
  readScreenshots(pages).turns.map(({ speaker, text }) => `${speaker}: ${text}`);
const chat = () =>
  new ChatPage().header('Noor', 'online').say('them', 'Coffee or a walk?').say('me', 'Why not both');
const CHAT = ['them: Coffee or a walk?', 'me: Why not both'];

describe('messages', () => {
  it('reads sides from position and the name from the header', () => {
    expect(readScreenshots([chat().input('Message')])).toEqual({
      turns: [
        { speaker: 'them', text: 'Coffee or a walk?' },
        { speaker: 'me', text: 'Why not both' },
      ],
      names: ['Noor'],
      picturesWithoutChat: [],
    });
  });

  it('joins wrapped lines, and keeps bubbles in a row apart', () => {
    const page = chat().say('me', 'There is a stall by the canal that\ndoes it\nwell').say('me', 'Mostly');
    expect(read(page)).toEqual([
      ...CHAT,
      'me: There is a stall by the canal that does it well',
      'me: Mostly',
    ]);
  });

  it('keeps messages that read like dates, receipts or times', () => {
    const page = chat()
      .say('them', 'Monday')
      .say('me', 'Sent')
      .say('them', '8:30')
      .say('me', 'See you at 8:30');
    expect(read(page)).toEqual([...CHAT, 'them: Monday', 'me: Sent', 'them: 8:30', 'me: See you at 8:30']);
  });

  it('mends a capital I that was read as a stroke', () => {
    expect(read(chat().say('them', "| think l'm free")).at(-1)).toBe("them: I think I'm free");
  });

  it('reads a picture cropped to one message', () => {
    expect(readScreenshots([new ChatPage(140).say('them', 'Hello Sam')])).toMatchObject({
      turns: [{ speaker: 'them', text: 'Hello Sam' }],
      names: [],
    });
  });

  it('keeps the first message when the header is cropped away', () => {
    const page = new ChatPage(500)
      .say('them', 'Morning', { time: '9:02' })
      .say('me', 'Is it though', { time: '9:05' });
    expect(read(page)).toEqual(['them: Morning', 'me: Is it though']);
  });
});

describe('what the app draws', () => {
  it('drops dates, receipts and notices', () => {
    const page = chat()
      .smallPrint('Read 9:21 PM', -30)
      .smallPrint('Today 7:58 PM')
      .say('them', 'This message was deleted');
    expect(read(page)).toEqual(CHAT);
  });

  it('drops the time inside a bubble', () => {
    const page = chat().say('them', 'Tuesday at 18:30', { time: '19:10' }).say('me', 'ok', { time: '19:11' });
    expect(read(page)).toEqual([...CHAT, 'them: Tuesday at 18:30', 'me: ok']);
  });

  it('drops a quote inside a bubble', () => {
    const page = chat().say('me', 'A walk first', { quote: ['Noor', 'Coffee or a walk?'] });
    expect(read(page)).toEqual([...CHAT, 'me: A walk first']);
  });

  it('drops a quote in a bubble of its own', () => {
    const page = chat().smallPrint('Replied to you', 40).say('them', 'Why not both').say('them', 'Greedy');
    expect(read(page)).toEqual([...CHAT, 'them: Greedy']);
  });

  it('drops an icon between two lines of a message', () => {
    const page = chat().say('them', 'Only if you carry\nthe cups');
    page.put('Q', -30, page.lines.at(-1)![0]!.top - 23, 70);
    expect(read(page)).toEqual([...CHAT, 'them: Only if you carry the cups']);
  });

  it('drops the draft, with or without the keyboard', () => {
    expect(read(chat().input('so I was thinking'))).toEqual(CHAT);
    expect(read(chat().input('so I was thinking', 830).keyboard())).toEqual(CHAT);
  });
});

describe('pictures without a chat', () => {
  const listOf = (draw: (page: ChatPage, top: number) => void) => {
    const page = new ChatPage().header('Overview');
    for (let top = 400; top < 1400; top += 150) draw(page, top);
    return page;
  };

  it.each([
    ['a photo', new ChatPage()],
    [
      'an article',
      listOf((page, top) => page.put('The council met on Tuesday to discuss the harbour', 36, top)),
    ],
    ['a menu', listOf((page, top) => page.put('Notifications', 140, top))],
    ['settings', listOf((page, top) => page.put('Bluetooth', 140, top).put('Connected', -60, top))],
    ['an inbox', listOf((page, top) => page.put('Ann Lee', 170, top).put('10:32', -40, top, 27))],
  ])('names %s and reads the rest', (_, page) => {
    expect(readScreenshots([chat(), page])).toMatchObject({
      turns: { length: 2 },
      names: ['Noor'],
      picturesWithoutChat: [1],
    });
  });
});

describe('any recogniser', () => {
  it("reads a phone's blocks, leaving out words that have no place", () => {
    const page = chat();
    const lines = page.lines.map((words) => ({
      elements: words.map(({ text, left, top, right, bottom }) => ({
        text,
        boundingBox: { x: left, y: top, width: right - left, height: bottom - top },
      })),
    }));
    const lost = { lines: [{ elements: [{ text: 'lost', boundingBox: {} }] }] };
    expect(read(pageFromBlocks([{ lines }, lost], page))).toEqual(CHAT);
  });

  it('gives the same turns at any scale and for lines in any order', () => {
    const page = chat().say('them', 'Fine, but you are\npaying', { time: '19:10' }).input('Message');
    const shuffled = fc.shuffledSubarray(page.lines, { minLength: page.lines.length });
    fc.assert(
      fc.property(shuffled, fc.double({ min: 0.3, max: 3, noNaN: true }), (lines, scale) => {
        const scaled = lines.map((words) =>
          words.map(({ text, left, top, right, bottom }) => ({
            text,
            left: left * scale,
            top: top * scale,
            right: right * scale,
            bottom: bottom * scale,
          })),
        );
        expect(read({ width: page.width * scale, height: page.height * scale, lines: scaled })).toEqual([
          ...CHAT,
          'them: Fine, but you are paying',
        ]);
      }),
      { seed: 1 },
    );
  });

  it('never throws or gives an empty turn', () => {
    const word = fc
      .tuple(
        fc.oneof(fc.string({ unit: 'binary' }), fc.lorem()),
        fc.nat(900),
        fc.nat(1950),
        fc.nat(200),
        fc.nat(60),
      )
      .map(([text, left, top, width, height]) => ({
        text,
        left,
        top,
        right: left + width,
        bottom: top + height,
      }));
    const page = fc.record({ width: fc.nat(1200), height: fc.nat(2500), lines: fc.array(fc.array(word)) });
    fc.assert(
      fc.property(fc.array(page, { maxLength: 5 }), (pages) =>
        readScreenshots(pages).turns.every(({ text }) => text.trim() !== ''),
      ),
      { seed: 1 },
    );
  });
});

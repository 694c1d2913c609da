import { screen } from '@testing-library/react-native';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { launchAt, press } from './phone';

const mockRecogniseText = jest.fn();
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const recogniser = { recognizeText: (uri: string) => mockRecogniseText(uri) };
  return {
    ...expo,
    requireOptionalNativeModule: (name: string) =>
      name === 'ExpoMlkitOcr' ? recogniser : expo.requireOptionalNativeModule(name),
  };
});

const SCREENSHOT = { uri: 'file:///chat.png', width: 1170, height: 2532 };
const LETTER_WIDTH = 24;
const MARGIN = 80;
const CHAT = [
  ['me', 'ok i have to ask about the canoe'],
  ['them', 'built it myself last summer'],
  ['me', 'does it float'],
  ['them', 'mostly, come and find out'],
] as const;

/** A line as a phone's recogniser gives it: words with boxes, here against the speaker's margin. */
function lineOf([speaker, text]: (typeof CHAT)[number], row: number) {
  const left = speaker === 'me' ? SCREENSHOT.width - MARGIN - text.length * LETTER_WIDTH : MARGIN;
  const elements = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    boundingBox: {
      x: left + index * LETTER_WIDTH,
      y: 700 + row * 170,
      width: word.length * LETTER_WIDTH,
      height: 48,
    },
  }));
  return { elements };
}

test("the recogniser's boxes become a preview with each message on its side", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [SCREENSHOT] });
  mockRecogniseText.mockResolvedValue({ blocks: [{ lines: CHAT.map(lineOf) }] });
  await launchAt('Analyse');
  await press('Screenshots');

  const turns = await screen.findAllByTestId(/^turn-/);
  expect(turns.map(({ props }) => props.testID)).toEqual(CHAT.map(([speaker]) => `turn-${speaker}`));
  for (const [, text] of CHAT) expect(screen.getByText(text)).toBeOnTheScreen();
  expect(mockRecogniseText).toHaveBeenCalledWith(SCREENSHOT.uri);
});

test.each([
  ['Analyse', 'Screenshots'],
  ['Profile', 'Add photos'],
])('on %s, denied photo access is explained and leads to Settings', async (tab, action) => {
  jest.mocked(openSettings).mockClear();
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Missing permission'));
  jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValue({ status: 'denied' } as any);
  await launchAt(tab);
  await press(action);

  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

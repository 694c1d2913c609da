import { act, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { addEventListener } from 'expo-linking';
import { Platform } from 'react-native';
import { fill, launch, outside, press } from './phone';

const ONBOARDING = 'First, a little about you';

async function requestMail() {
  const email = `${randomUUID()}@example.com`;
  await launch();
  await fill('E-mail', email);
  await press('I’m 18 or older', 'checkbox');
  await press('E-mail me a sign-in link');
  await screen.findByText('Check your e-mail');
  return outside('/mail', { email });
}

test('a new user signs in by code, onboards and gets four ranked replies', async () => {
  const { code } = await requestMail();
  await fill('Sign-in code', code);
  await press('Sign in');

  await fill('Your name', 'Jordan');
  await fill('Age', '29');
  await fill('Gender', 'man');
  await press('Women', 'radio');
  await press('A relationship', 'radio');
  await fill('Text 1', 'haha ok that is fair');
  await press('I agree to send my texts to an outside AI model', 'checkbox');
  await press('Meet my coach');

  await press('Generate', 'tab');
  await fill('Their message', "haha you're trouble");
  await press('Get replies');
  await screen.findByText('14 left');
  await screen.findByText('Best');

  expect(screen.getAllByTestId('reply-card')).toHaveLength(4);
  for (const style of ['Playful', 'Flirty', 'Confident', 'Bold'])
    expect(screen.getByText(style)).toBeOnTheScreen();
  const odds = screen.getAllByText(/^\d+%$/).map(({ props }) => Number.parseInt(props.children));
  expect(odds).toHaveLength(4);
  expect(odds).toEqual(odds.toSorted((a, b) => b - a));
});

test('the mailed link signs in', async () => {
  const { link } = await requestMail();
  const [, onLink] = jest.mocked(addEventListener).mock.lastCall!;
  await act(async () => onLink({ url: `replycoach://signin#${link.split('#')[1]}` }));
  expect(await screen.findByText(ONBOARDING)).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('Sign in with Apple passes the hashed nonce and prefills the name', async () => {
    // Like Apple, this signs the nonce as given. The server accepts only the hash of the one it gets.
    jest.mocked(signInAsync).mockImplementation(async (options) => ({
      ...(await outside('/apple', { sub: randomUUID(), nonce: options?.nonce })),
      fullName: { givenName: 'Priya' },
    }));
    await launch();
    await press('I’m 18 or older', 'checkbox');
    await press('Sign in with Apple');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Priya');
    expect(jest.mocked(signInAsync).mock.lastCall![0]!.nonce).toMatch(/^[0-9a-f]{64}$/);
  });
} else {
  test('Sign in with Apple is not offered, though the server has it', async () => {
    const capabilities = await fetch(`${process.env.EXPO_PUBLIC_API_URL}/capabilities`);
    expect(await capabilities.json()).toMatchObject({ appleSignIn: true });
    await requestMail();
    await press('Change address');
    await screen.findByLabelText('E-mail');
    expect(screen.queryByText(/sign in with apple/i)).toBeNull();
  });
}

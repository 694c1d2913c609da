import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { launchAt, press } from './phone';

test('a build without text recognition says so, and opens no picker', async () => {
  await launchAt('Analyse');
  await press('Screenshots');
  expect(await screen.findByText(/Expo Go has no text recognition/)).toBeOnTheScreen();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

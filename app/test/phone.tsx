import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';
import App from '../App';
import { mailRequestStore } from '../src/services/authService';
import { sessionStore } from '../src/services/sessionService';

configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so React's warning about updates outside `act` says nothing here.
const logError = console.error;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || logError(...parts);

/** Asks `backend.mjs` for something that would come from outside the app. */
export async function outside(path: string, body: object = {}) {
  const init = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  return (await fetch(process.env.OUTSIDE_URL + path, init)).json();
}

/** Starts the whole app as on a fresh install, or with a session already stored. */
export async function launch(session = null) {
  await AsyncStorage.clear();
  mailRequestStore.setState({ request: null });
  sessionStore.setState({ session });
  await renderAsync(<App />);
}

export async function press(name: string, role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fill(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function launchAt(tab: string, user = {}) {
  await launch(await outside('/session', user));
  await press(tab, 'tab');
}

import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The web build calls the server that served it; a phone build is told its server when it is made. */
export const API_URL: string = Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '');

export const REQUEST_TIMEOUT_MS = 30_000;
/** The server's two minutes for a review or a photo, and a little for the transfer. */
export const LONG_REQUEST_TIMEOUT_MS = 135_000;

export const APP_VERSION: string = Constants.expoConfig?.version ?? '';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The web build calls the server that served it; a phone build is told its server when it is made. */
export const API_URL: string = Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '');

export const REQUEST_TIMEOUT_MS = 30_000;

export const APP_VERSION: string = Constants.expoConfig?.version ?? '';

import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { ApiError } from './apiError';
import { authService } from './authService';

let givenName = '';

const wasCancelled = (error: unknown): boolean =>
  (error as { code?: string }).code === 'ERR_REQUEST_CANCELED';

export const appleService = {
  isAvailable: (): Promise<boolean> => isAvailableAsync(),

  async signIn(): Promise<void> {
    const { nonce, hashedNonce } = await authService.startApple();
    const request = { nonce: hashedNonce, requestedScopes: [AppleAuthenticationScope.FULL_NAME] };
    const credential = await signInAsync(request).catch((error: unknown) => {
      if (!wasCancelled(error)) throw error;
    });
    if (!credential) return;

    const { identityToken, authorizationCode, fullName } = credential;
    if (!identityToken) throw new ApiError('sign_in_failed');
    givenName = fullName?.givenName ?? '';
    await authService.signInWithApple({ identityToken, authorizationCode, nonce, isAdult: true });
  },

  /** Apple tells the name only on the first sign-in. Onboarding takes it, once. */
  takeGivenName(): string {
    const name = givenName;
    givenName = '';
    return name;
  },
};
